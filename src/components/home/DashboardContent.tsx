import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Dashboard } from '@/api/generated/types.gen';
import { NotificationPermissionCard } from '@/components/notifications/NotificationPermissionCard';
import { PendingPaymentBanner } from '@/components/payments/PendingPaymentBanner';
import { Card, EmptyState, ListSkeleton, Skeleton } from '@/components/ui';

import { DrawCard } from './DrawCard';
import { DueNowCard, PaidUpCard } from './DueNowCard';
import { GroupActions } from './GroupActions';
import { MonthlyChart } from './MonthlyChart';
import { NextDues } from './NextDues';
import { PendingPayoutLink, ReviewQueueLink, WaitingGroupsLink } from './StatusLinks';

interface DashboardContentProps {
  dashboard: Dashboard;
  onPayAll: () => void;
}

export function DashboardContent({ dashboard, onPayAll }: DashboardContentProps): ReactElement {
  const { t } = useTranslation();
  const { dueNow, groupCounts, nextDues, pendingPayment, pendingPayout, reviewQueue } = dashboard;
  // Debt outlives its group, so there can be dues without an unfinished group.
  const isEmpty = groupCounts.active + groupCounts.waiting === 0 && nextDues.length === 0;
  const hasHistory = dashboard.totalPaid + dashboard.totalReceived > 0 || pendingPayout !== null;

  return (
    <>
      {reviewQueue && <ReviewQueueLink counts={reviewQueue} />}
      {pendingPayment && <PendingPaymentBanner payment={pendingPayment} />}
      {dueNow.amount > 0 ? (
        <DueNowCard dueNow={dueNow} onPayAll={onPayAll} />
      ) : (
        groupCounts.active > 0 && <PaidUpCard canPayAhead={nextDues.length > 0} />
      )}
      {dashboard.upcomingDraws.map((draw) => (
        <DrawCard key={draw.roundId} draw={draw} />
      ))}
      {pendingPayout && <PendingPayoutLink payout={pendingPayout} />}
      {nextDues.length > 0 && <NextDues dues={nextDues} />}
      {!isEmpty && <NotificationPermissionCard />}
      {groupCounts.waiting > 0 && <WaitingGroupsLink groupCount={groupCounts.waiting} />}
      {isEmpty && (
        <EmptyState
          icon="people-outline"
          title={t(hasHistory ? 'home.empty.finishedTitle' : 'home.empty.title')}
          message={t('home.empty.message')}
        >
          <GroupActions isPrimary />
        </EmptyState>
      )}
      <MonthlyChart months={dashboard.paidAmountsByMonth} />
      {!isEmpty && <GroupActions />}
    </>
  );
}

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Card>
        <Skeleton width="40%" height={12} />
        <Skeleton width="50%" height={24} />
        <Skeleton height={8} />
        <Skeleton height={52} />
      </Card>
      <Skeleton height={66} />
      <ListSkeleton rowCount={3} />
    </>
  );
}
