import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@/api/generated/types.gen';
import { ProgressBar, Row, Text } from '@/components/ui';
import { hasGroupStarted } from '@/utils/groups';

interface GroupProgressProps {
  group: Group;
  isOnTint?: boolean;
}

/** The shares taken before the start, and the rounds drawn after it. */
export function GroupProgress({ group, isOnTint = false }: GroupProgressProps): ReactElement {
  const { t } = useTranslation();
  const { totalShares: total, availableShareCount, drawnRoundCount, filledShareCount } = group;
  const hasStarted = hasGroupStarted(group);
  const seatsLabel =
    availableShareCount > 0
      ? t('groups.card.seatsLeft', { available: availableShareCount, total })
      : t('groups.card.full');
  const label = hasStarted
    ? t('groups.card.roundsDrawn', { drawn: drawnRoundCount, total })
    : seatsLabel;

  return (
    <Row>
      <View style={styles.bar}>
        <ProgressBar
          value={hasStarted ? drawnRoundCount : filledShareCount}
          total={total}
          isOnTint={isOnTint}
          accessibilityLabel={label}
        />
      </View>
      <Text variant="caption" color={isOnTint ? 'neutral' : 'muted'} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minWidth: 48 },
  label: { flexShrink: 1 },
});
