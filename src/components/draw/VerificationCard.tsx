import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, Icon, Row, Stack, Text } from '@/components/ui';
import { brandColors } from '@/theme';
import { formatDate } from '@/utils/dates';
import type { RoundVerification } from '@/utils/drawVerification';

import { ValueBox } from './ValueBox';

interface VerificationProps {
  verification: RoundVerification;
  onExplain: () => void;
}

/** For a drawn round without mismatches. */
export function VerificationCard({
  verification: { savedAt },
  seed,
  winnerIndex,
  onExplain,
}: VerificationProps & { seed: string; winnerIndex: number }): ReactElement {
  const { t } = useTranslation();
  const findings = [
    savedAt
      ? t('draw.verified.savedSeal', { date: formatDate(t, savedAt) })
      : t('draw.verified.publishedSeal'),
    t('draw.verified.winner', { number: winnerIndex }),
  ];

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('draw.verified.title')}
      </Text>
      <Stack gap="sm">
        {findings.map((finding) => (
          <Row key={finding} gap="sm" align="flex-start">
            <Icon name="checkmark-circle" color="accent" />
            <Text style={styles.finding}>{finding}</Text>
          </Row>
        ))}
        {!savedAt && (
          <Text variant="caption" color="muted">
            {t('draw.verified.savedLate')}
          </Text>
        )}
      </Stack>
      <ValueBox label={t('draw.values.seed')} value={seed} />
      <Button
        label={t('draw.check.title')}
        variant="text"
        isCompact
        onPress={onExplain}
        style={styles.link}
      />
    </Card>
  );
}

export function MismatchWarning({ verification, onExplain }: VerificationProps): ReactElement {
  const { t } = useTranslation();
  const number = verification.selection?.winnerShareIndex ?? '';
  return (
    <Card variant="brand" style={styles.warning}>
      <Stack accessible role="alert" gap="sm">
        <Row gap="sm">
          <Icon name="warning" size={26} color="onBrand" />
          <Text variant="heading" weight="bold" color="onBrand" style={styles.finding}>
            {t('draw.mismatch.title')}
          </Text>
        </Row>
        {verification.mismatches.map((mismatch) => (
          <Text key={mismatch} weight="semibold" color="onBrand">
            {t(`draw.mismatch.${mismatch}`, { number })}
          </Text>
        ))}
        <Text color="onBrand">{t('draw.mismatch.advice')}</Text>
      </Stack>
      <Button label={t('draw.check.title')} variant="dangerTinted" isCompact onPress={onExplain} />
    </Card>
  );
}

const styles = StyleSheet.create({
  finding: { flex: 1 },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0, marginVertical: -10 },
  warning: { backgroundColor: brandColors.red, borderWidth: 2, borderColor: brandColors.white },
});
