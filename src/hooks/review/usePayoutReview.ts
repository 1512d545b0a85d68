import {
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Client } from '@/api/generated/client';
import {
  claimPayout,
  confirmPayout,
  failTransfer,
  getPayoutReview,
  holdPayout,
  releasePayout,
} from '@/api/generated/sdk.gen';
import type { PayoutReview } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useAdapters } from '@/platform/AdaptersContext';

export type PayoutAction =
  | { type: 'claim'; acknowledgeShortfall: boolean }
  | { type: 'confirm'; transferReference?: string }
  | { type: 'fail' | 'hold'; reason: string }
  | { type: 'release' };

export type PayoutActionMutation = UseMutationResult<PayoutReview, Error, PayoutAction>;

export function usePayoutReview(payoutId: string): UseQueryResult<PayoutReview> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.review.payout(payoutId),
    queryFn: async ({ signal }) =>
      (await getPayoutReview({ client, signal, path: { id: payoutId } })).data,
    // A reviewer moves money by what this shows, so an earlier visit's copy is never reused.
    gcTime: 0,
  });
}

function sendAction(
  client: Client,
  id: string,
  action: PayoutAction,
): Promise<{ data: PayoutReview }> {
  const request = { client, path: { id } };
  switch (action.type) {
    case 'claim':
      return claimPayout({
        ...request,
        body: { acknowledgeShortfall: action.acknowledgeShortfall },
      });
    case 'confirm':
      return confirmPayout({ ...request, body: { transferReference: action.transferReference } });
    case 'fail':
      return failTransfer({ ...request, body: { reason: action.reason } });
    case 'hold':
      return holdPayout({ ...request, body: { reason: action.reason } });
    case 'release':
      return releasePayout(request);
  }
}

export function usePayoutAction(payoutId: string): PayoutActionMutation {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  return useExclusiveMutation({
    mutationFn: async (action) => (await sendAction(client, payoutId, action)).data,
    onSuccess: (payout) => {
      haptics.notifySuccess();
      queryClient.setQueryData(queryKeys.review.payout(payoutId), payout);
    },
    onError: () => haptics.notifyError(),
    // After a failure too: another reviewer may have acted, or only the response was lost.
    onSettled: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.review.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.dashboard });
    },
  });
}
