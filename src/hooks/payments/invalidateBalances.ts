import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';

/** Refetches everything that a payment's creation or outcome changes, except the payment itself. */
export function invalidateBalances(queryClient: QueryClient): void {
  for (const queryKey of [
    queryKeys.dashboard,
    queryKeys.dues,
    queryKeys.groups.all,
    queryKeys.rounds.all,
    queryKeys.ledger.all,
    queryKeys.notifications.all,
  ]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
