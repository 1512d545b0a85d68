import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingPayout, ReviewQueueCounts } from '@/api/generated/types.gen';
import { ListCard, ListRow, Tile } from '@/components/ui';
import { formatMoney } from '@/utils/money';
import { joinDetails } from '@/utils/text';

export function ReviewQueueLink({ counts }: { counts: ReviewQueueCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { groupCount, payoutCount } = counts;
  const summary = joinDetails(
    groupCount > 0 && t('home.review.groupCount', { count: groupCount }),
    payoutCount > 0 && t('home.review.payoutCount', { count: payoutCount }),
  );

  return (
    <ListCard>
      <ListRow
        leading={<Tile icon="shield-checkmark" tone="info" />}
        title={t('home.review.title')}
        subtitle={summary || t('home.review.isEmpty')}
        hasChevron
        onPress={() => navigation.navigate('ReviewQueue')}
      />
    </ListCard>
  );
}

export function PendingPayoutLink({ payout }: { payout: PendingPayout }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        leading={<Tile icon={payout.kind === 'pot' ? 'gift' : 'return-down-back'} tone="gold" />}
        title={t(`home.pendingPayout.${payout.kind}`, { amount: formatMoney(t, payout.amount) })}
        subtitle={t('home.pendingPayout.message')}
        hasChevron
        onPress={() => navigation.navigate('Payout', { payoutId: payout.id })}
      />
    </ListCard>
  );
}

export function WaitingGroupsLink({ groupCount }: { groupCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        leading={<Tile icon="people" />}
        title={t('home.waitingGroups.title', { count: groupCount })}
        subtitle={t('home.waitingGroups.message')}
        hasChevron
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Groups', params: { segment: 'mine' } })
        }
      />
    </ListCard>
  );
}
