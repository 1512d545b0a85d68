import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ListBody,
  ListSkeleton,
  QueryNotice,
  QueryPlaceholder,
} from '@/components/ui';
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
  const payouts = queueQuery.data;
  const isFiltered = Boolean(filter.kind ?? filter.stage);

  const nextPayout = payouts?.find(
    (payout) =>
      payout.id !== openPayoutId &&
      payout.userId !== userId &&
      (payout.isClaimedByMe || getPayoutStage(payout) === 'pending'),
  );
  const filters = (
    <PayoutQueueFilters filter={filter} totals={totalsQuery.data} onChange={setFilter} />
  );
  const emptyState = isFiltered ? (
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
      {payouts && <QueryNotice query={queueQuery} />}
      <ListBody
        isCard
        data={payouts}
        keyExtractor={(payout) => payout.id}
        renderItem={({ item }) => (
          <QueuedPayoutRow payout={item} onPress={() => setOpenPayoutId(item.id)} />
        )}
        pagination={queueQuery}
        onRefresh={() => Promise.all([queueQuery.refetch(), totalsQuery.refetch()])}
        // The chips stay while a filter loads or fails, so that it can be changed again.
        ListHeaderComponent={isFiltered || payouts?.length ? filters : null}
        ListEmptyComponent={
          payouts ? (
            emptyState
          ) : (
            <QueryPlaceholder query={queueQuery} skeleton={<ListSkeleton rowCount={6} />} />
          )
        }
      />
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
