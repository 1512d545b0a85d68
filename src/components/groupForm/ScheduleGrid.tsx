import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScheduledRound } from '@/api/generated/types.gen';
import { Card, Row, Text, Tile } from '@/components/ui';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** Every round's date, in two columns. */
export function ScheduleGrid({ schedule }: { schedule: ScheduledRound[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row isWrapping gap="sm">
        {schedule.map(({ number, dueDate }) => {
          const date = formatDate(t, dueDate);
          return (
            <Row
              key={number}
              gap="sm"
              accessible
              aria-label={joinDetails(t('common.roundNumber', { number }), date)}
              style={styles.round}
            >
              <Tile label={number} tone={number === 1 ? 'gold' : 'neutral'} size={32} isRound />
              <Text variant="caption" style={styles.date}>
                {date}
              </Text>
            </Row>
          );
        })}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  round: { width: '48%' },
  date: { flex: 1 },
});
