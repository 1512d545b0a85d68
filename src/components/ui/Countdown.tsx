import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServerClock } from '@/hooks/useServerClock';
import { formatCountdown } from '@/utils/dates';

import { Text, type TextProps } from './Text';

interface CountdownProps extends Omit<TextProps, 'children'> {
  /** The RFC 3339 instant to count down to. */
  target: string;
  /** Replaces `00:00` once `target` has passed. */
  elapsedLabel?: string;
}

/** Counts down on the server's clock. Only this text re-renders, and only when it changes. */
export function Countdown({
  target,
  elapsedLabel,
  variant = 'heading',
  style,
  ...textProps
}: CountdownProps): ReactElement {
  const { t } = useTranslation();
  const text = useServerClock((serverTime) => {
    const remainingSeconds = Math.max(0, Math.ceil((Date.parse(target) - serverTime) / 1000));
    return remainingSeconds === 0 && elapsedLabel
      ? elapsedLabel
      : formatCountdown(t, remainingSeconds);
  });

  return (
    <Text role="timer" variant={variant} {...textProps} style={[styles.digits, style]}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
