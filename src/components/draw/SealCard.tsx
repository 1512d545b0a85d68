import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, CopyButton, Icon, Row, Stack, Text, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE, spacing } from '@/theme';
import { formatDate } from '@/utils/dates';
import type { RoundVerification } from '@/utils/drawVerification';
import { splitIntoBlocks } from '@/utils/draws';

interface SealCardProps {
  verification: RoundVerification;
  onExplain: () => void;
}

export function SealCard({ verification, onExplain }: SealCardProps): ReactElement {
  const { t } = useTranslation();
  const { savedAt, savedSeedHash } = verification;
  const title = savedAt
    ? t('draw.seal.savedOn', { date: formatDate(t, savedAt) })
    : t('draw.values.seedHash');

  return (
    <Card variant="onBrand" style={styles.card}>
      <Row gap="xs">
        <Touchable
          aria-label={title}
          accessibilityHint={t('draw.check.title')}
          onPress={() => onExplain()}
          style={styles.summary}
        >
          <Icon name="lock-closed" color="onBrand" />
          <Stack gap="none" isFlexible>
            <Text variant="label" color="onBrand">
              {title}
            </Text>
            <Text variant="caption" color="onBrandMuted" numberOfLines={1}>
              {splitIntoBlocks(savedSeedHash)}
            </Text>
            <Text variant="caption" weight="semibold" color="onBrand" style={styles.link}>
              {t('draw.seal.explain')}
            </Text>
          </Stack>
        </Touchable>
        <CopyButton value={savedSeedHash} label={t('draw.seal.copy')} variant="onBrand" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: spacing.md },
  summary: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  link: { textDecorationLine: 'underline' },
});
