import { useState, type ReactElement } from 'react';

import type { PaymentScope } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { DashboardContent, DashboardSkeleton } from '@/components/home/DashboardContent';
import { HomeHeader } from '@/components/home/HomeHeader';
import { PaymentSheet } from '@/components/payments/PaymentSheet';
import { QueryView, Screen, ScrollBody } from '@/components/ui';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { usePaymentResumption } from '@/hooks/payments/usePaymentResumption';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';

const DUE_NOW_SCOPE: PaymentScope = { isDueNow: true };

export function HomeScreen(): ReactElement {
  const dashboardQuery = useDashboard();
  const [isPayingAll, setIsPayingAll] = useState(false);
  useRefetchOnScreenFocus(queryKeys.dashboard);
  usePaymentResumption();

  return (
    <Screen>
      <ScrollBody
        header={<HomeHeader dashboard={dashboardQuery.data} isLoading={dashboardQuery.isLoading} />}
        onRefresh={dashboardQuery.refetch}
      >
        <QueryView isInline query={dashboardQuery} skeleton={<DashboardSkeleton />}>
          {(dashboard) => (
            <DashboardContent dashboard={dashboard} onPayAll={() => setIsPayingAll(true)} />
          )}
        </QueryView>
      </ScrollBody>
      {isPayingAll && <PaymentSheet scope={DUE_NOW_SCOPE} onClose={() => setIsPayingAll(false)} />}
    </Screen>
  );
}
