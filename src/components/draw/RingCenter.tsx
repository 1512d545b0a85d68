import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RoundDetail, Share } from '@/api/generated/types.gen';
import { Amount, Countdown, Icon, Stack, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServerClock } from '@/hooks/useServerClock';
import type { TextVariant } from '@/theme';
import { formatDateTime, formatShortDate } from '@/utils/dates';
import { formatMemberName } from '@/utils/text';

/** The ring does not grow with the text size, and the same facts are repeated below it. */
const FIXED_TEXT = { align: 'center', maxFontSizeMultiplier: 1.15 } as const;
/** These are already as wide as the ring's center allows. */
const FIXED_TITLE = { align: 'center', allowFontScaling: false } as const;
const LONG_POT_SANTIM = 100_000_000;
const LONG_LABEL_LENGTH = 13;
const HOUR_MS = 3_600_000;

function getLabelVariant(label: string): TextVariant {
  return label.length > LONG_LABEL_LENGTH ? 'heading' : 'title';
}

export function CountdownCenter({ round }: { round: RoundDetail }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDue = useServerClock((now) => now >= Date.parse(round.drawAt));
  const isWithinHour = useServerClock((now) => Date.parse(round.drawAt) - now < HOUR_MS - 1000);

  if (isDue) {
    const label = t(isOnline ? 'draw.drawing' : 'draw.waitingForConnection');
    return <StatusCenter label={label} potAmount={round.potAmount} />;
  }
  return (
    <Stack gap="none">
      <Text {...FIXED_TEXT} variant="caption" color="onBrandMuted">
        {t('draw.drawIn')}
      </Text>
      <Countdown
        {...FIXED_TITLE}
        target={round.drawAt}
        variant="display"
        color="onBrand"
        style={isWithinHour ? styles.largeCountdown : styles.smallCountdown}
      />
      <Amount {...FIXED_TEXT} santim={round.potAmount} color="highlight" weight="bold" />
      <Text {...FIXED_TEXT} variant="caption" color="onBrandMuted">
        {formatDateTime(t, round.drawAt, formatShortDate)}
      </Text>
    </Stack>
  );
}

export function StatusCenter({
  label,
  potAmount,
}: {
  label: string;
  potAmount: number;
}): ReactElement {
  return (
    <Stack gap="xs" aria-live="polite">
      <Text {...FIXED_TITLE} variant={getLabelVariant(label)} color="onBrand">
        {label}
      </Text>
      <Amount {...FIXED_TEXT} santim={potAmount} color="highlight" weight="bold" />
    </Stack>
  );
}

interface WinnerCenterProps {
  winner: Share;
  isOwnWin: boolean;
  potAmount: number;
  hasMismatch: boolean;
}

export function WinnerCenter({
  winner,
  isOwnWin,
  potAmount,
  hasMismatch,
}: WinnerCenterProps): ReactElement {
  const { t } = useTranslation();
  const name = isOwnWin ? t('draw.youWon') : formatMemberName(t, winner.displayName);
  return (
    <Stack gap="none" align="center" accessible>
      <Icon name={hasMismatch ? 'warning' : 'trophy'} size={34} color="highlight" />
      <Text
        {...FIXED_TITLE}
        variant={getLabelVariant(name)}
        weight="bold"
        color="onBrand"
        numberOfLines={2}
      >
        {name}
      </Text>
      <Text {...FIXED_TEXT} variant="caption" color="onBrandMuted">
        {t('draw.shareWins', { number: winner.index })}
      </Text>
      <Amount
        {...FIXED_TITLE}
        santim={potAmount}
        variant={potAmount >= LONG_POT_SANTIM ? 'heading' : 'title'}
        weight="bold"
        color="highlight"
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  largeCountdown: { fontSize: 46, lineHeight: 56 },
  smallCountdown: { fontSize: 28, lineHeight: 40 },
});
