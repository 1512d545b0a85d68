import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';

import type { Payment } from '@/api/generated/types.gen';
import { Amount, Header, Icon, Stack, Text } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsSmallScreen } from '@/hooks/useIsSmallScreen';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { brandColors, spacing } from '@/theme';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

/** `unopened` is an initiated payment for which the provider opened no checkout. */
export type ResultState = 'waiting' | 'unopened' | 'confirmed' | 'failed' | 'expired';

export function getResultState({ status, checkoutUrl }: Payment): ResultState {
  if (status !== 'initiated') return status;
  return checkoutUrl ? 'waiting' : 'unopened';
}

const MARKS = {
  confirmed: { icon: 'checkmark', color: 'onWhite', backgroundColor: brandColors.white },
  failed: { icon: 'close', color: 'onBrand', backgroundColor: brandColors.red },
  expired: { icon: 'time-outline', color: 'onGold', backgroundColor: brandColors.gold },
  unopened: { icon: 'alert', color: 'onGold', backgroundColor: brandColors.gold },
} as const;

const MARK_SIZE = 76;
const SMALL_MARK_SIZE = 48;

function OutcomeMark({ state, size }: { state: keyof typeof MARKS; size: number }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(0.6));
  const { icon, color, backgroundColor } = MARKS[state];

  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, bounciness: 12, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  // Not undefined: React Native throws in development when a transform changes to that.
  const transform = [{ scale: isMotionReduced ? 1 : scale }];
  return (
    <Animated.View
      style={[styles.circle, { width: size, height: size, backgroundColor, transform }]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </Animated.View>
  );
}

export function ResultHeader({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const state = getResultState(payment);
  const markSize = useIsSmallScreen() ? SMALL_MARK_SIZE : MARK_SIZE;
  const haloSize = markSize * 1.25;
  const title = t(`pay.result.${state}.title`);
  const amount = payment.capturedAmount ?? payment.amount;
  useAnnouncement(joinDetails(title, formatMoney(t, amount)));

  return (
    <Header>
      <Stack gap="xs" align="center" style={styles.content}>
        <View style={[styles.circle, styles.halo, { width: haloSize, height: haloSize }]}>
          {state === 'waiting' ? (
            <ActivityIndicator size="large" color={brandColors.gold} />
          ) : (
            <OutcomeMark key={state} state={state} size={markSize} />
          )}
        </View>
        <Text role="heading" variant="heading" color="onBrand" align="center">
          {title}
        </Text>
        <Amount santim={amount} variant="display" color="onBrand" align="center" />
      </Stack>
    </Header>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: MARK_SIZE },
  halo: { marginBottom: spacing.sm, backgroundColor: brandColors.raised },
});
