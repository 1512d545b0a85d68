import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Payout } from '@/api/generated/types.gen';
import { Card, Row, Stack, Text, Tile } from '@/components/ui';
import { createStyles, spacing } from '@/theme';
import { formatDateTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

interface Step {
  title: string;
  completedAt: string | null;
  waitingText?: string;
}

function listSteps(t: TFunction, payout: Payout): Step[] {
  const creation = { title: t(`payouts.steps.${payout.kind}`), completedAt: payout.createdAt };
  const confirmation = {
    title: t('payouts.steps.confirmed'),
    completedAt: payout.confirmedAt,
    waitingText: t('payouts.steps.confirmedWaiting'),
  };
  if (payout.amount === 0) {
    return [creation, { ...confirmation, title: t('payouts.steps.settled') }];
  }
  const transfer = {
    title: t('payouts.steps.sent'),
    completedAt: payout.sentAt,
    waitingText: t(payout.holdReason ? 'payouts.steps.sentHeld' : 'payouts.steps.sentWaiting'),
  };
  return [creation, transfer, confirmation];
}

export function PayoutProgress({ payout }: { payout: Payout }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const steps = listSteps(t, payout);
  const currentIndex = steps.findIndex((step) => step.completedAt === null);

  return (
    <Card>
      <Stack gap="none">
        {steps.map(({ title, completedAt, waitingText }, index) => {
          const isLast = index === steps.length - 1;
          const isCurrent = index === currentIndex;
          const detail = completedAt ? formatDateTime(t, completedAt) : waitingText;
          const state = t(completedAt ? 'payouts.steps.done' : 'payouts.steps.notDone');
          return (
            <Row
              key={title}
              align="stretch"
              accessible
              aria-label={joinDetails(state, title, detail)}
            >
              <Stack gap="none" align="center">
                <Tile
                  isRound
                  size={32}
                  label={index + 1}
                  icon={completedAt ? 'checkmark' : undefined}
                  tone={completedAt ? 'primary' : isCurrent ? 'highlight' : 'neutral'}
                />
                {!isLast && <View style={styles.connector} />}
              </Stack>
              <Stack gap="none" isFlexible style={!isLast && styles.spacedStep}>
                <Text variant="label" color={completedAt || isCurrent ? 'default' : 'muted'}>
                  {title}
                </Text>
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              </Stack>
            </Row>
          );
        })}
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  spacedStep: { paddingBottom: spacing.lg },
}));
