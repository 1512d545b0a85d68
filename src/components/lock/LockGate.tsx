import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { BrandBackground, SheetOverlayContext } from '@/components/ui';
import { useAutoLock } from '@/hooks/lock/useAutoLock';
import { CoveredContext } from '@/hooks/useIsCovered';
import { useAppSelector } from '@/store/store';
import { brandColors } from '@/theme';

interface LockGateProps {
  lockScreen: ReactNode;
  children: ReactNode;
}

/** Covers `children` while the app is locked. They stay mounted, so typed text and links survive. */
export function LockGate({ lockScreen, children }: LockGateProps): ReactElement {
  const { t } = useTranslation();
  const { isInactive, isVerifying } = useAutoLock();
  const isLocked = useAppSelector((state) => state.lock.isLocked);
  const isHidden = isLocked || isVerifying;
  const inactiveCover = isInactive && <BrandBackground />;

  useEffect(() => {
    if (!isHidden) return undefined;
    Keyboard.dismiss();
    // Otherwise Android's back button would pop the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isHidden]);

  return (
    <>
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={[styles.content, isHidden && styles.hidden]}
      >
        <CoveredContext value={isHidden}>
          <SheetOverlayContext value={inactiveCover}>{children}</SheetOverlayContext>
        </CoveredContext>
      </View>
      {inactiveCover}
      {isVerifying && !isLocked && (
        <View
          accessible
          aria-busy
          aria-label={t('common.loading')}
          style={[StyleSheet.absoluteFill, styles.progress]}
        >
          <BrandBackground />
          <ActivityIndicator size="large" color={brandColors.gold} />
        </View>
      )}
      {isLocked && <View style={StyleSheet.absoluteFill}>{lockScreen}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
  progress: { justifyContent: 'center' },
});
