import { useMemo, type ReactElement } from 'react';

import { queryKeys } from '@/api/queryKeys';
import { PayForm } from '@/components/pay/PayForm';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { useRefetchOnScreenFocus } from '@/hooks/useRefetchOnScreenFocus';
import type { TabScreenProps } from '@/types/navigation';

export function PayScreen({ navigation, route }: TabScreenProps<'Pay'>): ReactElement {
  const { data: dashboard } = useDashboard();
  const { groupId, groupIds: filterIds } = route.params ?? {};
  const groupIds = useMemo(() => filterIds ?? (groupId ? [groupId] : []), [filterIds, groupId]);
  useRefetchOnScreenFocus(queryKeys.dues);

  // The choices and the typed amount outlast a failed payment. A confirmed one resets them.
  return (
    <PayForm
      key={dashboard?.totalPaid}
      dashboard={dashboard}
      groupIds={groupIds}
      onChangeGroups={(chosenIds) => navigation.setParams({ groupIds: chosenIds })}
    />
  );
}
