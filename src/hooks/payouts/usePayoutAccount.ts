import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { changePayoutAccount, getPayoutAccount } from '@/api/generated/sdk.gen';
import type { CurrentPayoutAccount, PayoutAccountRequest } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

export function usePayoutAccount(): UseQueryResult<CurrentPayoutAccount> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.payoutAccount,
    queryFn: async ({ signal }) => (await getPayoutAccount({ client, signal })).data,
  });
}

export function useChangePayoutAccount(): UseMutationResult<
  CurrentPayoutAccount,
  Error,
  PayoutAccountRequest
> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await changePayoutAccount({ client, body })).data,
    onSuccess: (account) => {
      queryClient.setQueryData(queryKeys.payoutAccount, account);
      void queryClient.invalidateQueries({ queryKey: queryKeys.payouts.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.dashboard });
    },
  });
}
