import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListBody, ListSkeleton, QueryView } from '@/components/ui';
import { useUserId } from '@/hooks/auth/useUserId';
import { type QueueFilter, usePayoutQueue, useQueueTotals } from '@/hooks/review/usePayoutQueue';
import { getPayoutStage } from '@/utils/payouts';

import { PayoutQueueFilters } from './PayoutQueueFilters';
import { PayoutReviewSheet } from './PayoutReviewSheet';
import { QueuedPayoutRow } from './QueuedPayoutRow';

/** The review queue's body for payouts and refunds. */
export function PayoutReviewList(): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const [filter, setFilter] = useState<QueueFilter>({});
  const [openPayoutId, setOpenPayoutId] = useState<string | null>(null);
  const queueQuery = usePayoutQueue(filter);
  const totalsQuery = useQueueTotals();

  const nextPayout = queueQuery.data?.find(
    (payout) =>
      payout.id !== openPayoutId &&
      payout.userId !== userId &&
      (payout.isClaimedByMe || getPayoutStage(payout) === 'pending'),
  );
  const filters = (
    <PayoutQueueFilters filter={filter} totals={totalsQuery.data} onChange={setFilter} />
  );
  const emptyState =
    filter.kind || filter.stage ? (
      <EmptyState icon="funnel-outline" tone="neutral" title={t('reviewQueue.empty.filteredTitle')}>
        <Button
          label={t('reviewQueue.empty.showAll')}
          variant="tinted"
          onPress={() => setFilter({})}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon="checkmark-done"
        title={t('reviewQueue.empty.title')}
        message={t('reviewQueue.empty.message')}
      />
    );

  return (
    <>
      <QueryView query={queueQuery} skeleton={<ListSkeleton rowCount={6} />}>
        {(payouts) => (
          <ListBody
            isCard
            data={payouts}
            keyExtractor={(payout) => payout.id}
            renderItem={({ item }) => (
              <QueuedPayoutRow payout={item} onPress={() => setOpenPayoutId(item.id)} />
            )}
            pagination={queueQuery}
            onRefresh={() => Promise.all([queueQuery.refetch(), totalsQuery.refetch()])}
            ListHeaderComponent={filters}
            ListEmptyComponent={emptyState}
          />
        )}
      </QueryView>
      {openPayoutId && (
        <PayoutReviewSheet
          key={openPayoutId}
          payoutId={openPayoutId}
          onClose={() => setOpenPayoutId(null)}
          onNext={nextPayout && (() => setOpenPayoutId(nextPayout.id))}
        />
      )}
    </>
  );
}
