import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DueNow } from '@/api/generated/types.gen';
import { Amount, Badge, Button, Card, Row, SplitBar, Stack, Text, Tile } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

interface DueNowCardProps {
  dueNow: DueNow;
  onPayAll: () => void;
}

export function DueNowCard({ dueNow, onPayAll }: DueNowCardProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { amount, groups, overdueRoundCount } = dueNow;
  const segments = [
    ...groups.map((group) => ({ value: group.overdueAmount, tone: 'danger' as const })),
    ...groups.map((group) => ({
      value: group.amount - group.overdueAmount,
      tone: 'gold' as const,
    })),
  ];

  return (
    <Card>
      <Stack gap="none" accessible>
        <Text variant="caption" color="muted">
          {t('home.dueNow.title', { count: groups.length })}
        </Text>
        <Row gap="xs" justify="space-between" isWrapping>
          <Amount santim={amount} variant="title" />
          {overdueRoundCount > 0 && (
            <Badge
              tone="danger"
              label={t('home.dueNow.overdueCount', { count: overdueRoundCount })}
            />
          )}
        </Row>
      </Stack>
      <SplitBar segments={segments} />
      <Button label={t('home.dueNow.payAll')} isDisabled={!isOnline} onPress={onPayAll} />
    </Card>
  );
}

export function PaidUpCard({ canPayAhead }: { canPayAhead: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card>
      <Row accessible>
        <Tile icon="checkmark" isRound />
        <Stack gap="none" isFlexible>
          <Text variant="label">{t('home.paidUp.title')}</Text>
          <Text variant="caption" color="muted">
            {t(canPayAhead ? 'home.paidUp.message' : 'home.paidUp.settledMessage')}
          </Text>
        </Stack>
      </Row>
      {canPayAhead && (
        <Button
          label={t('home.paidUp.payAhead')}
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('Tabs', { screen: 'Pay' })}
        />
      )}
    </Card>
  );
}
