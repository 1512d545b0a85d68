import { type ReactElement, type ReactNode, useEffect } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { BrandBackground, SheetOverlayContext } from '@/components/ui';
import { useAutoLock } from '@/hooks/lock/useAutoLock';
import { CoveredContext } from '@/hooks/useIsCovered';
import { useAppSelector } from '@/store/store';

interface LockGateProps {
  lockScreen: ReactNode;
  children: ReactNode;
}

/** Covers `children` while the app is locked. They stay mounted, so typed text and links survive. */
export function LockGate({ lockScreen, children }: LockGateProps): ReactElement {
  const isInBackground = useAutoLock();
  const isLocked = useAppSelector((state) => state.lock.isLocked);
  const backgroundCover = isInBackground && <BrandBackground />;

  useEffect(() => {
    if (!isLocked) return undefined;
    Keyboard.dismiss();
    // Otherwise Android's back button would pop the hidden screens.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.hidden]}
      >
        <CoveredContext value={isLocked}>
          <SheetOverlayContext value={backgroundCover}>{children}</SheetOverlayContext>
        </CoveredContext>
      </View>
      {backgroundCover}
      {isLocked && <View style={StyleSheet.absoluteFill}>{lockScreen}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
