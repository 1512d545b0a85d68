import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { cancelDeletion, getDeletionStatus, requestDeletion } from '@/api/generated/sdk.gen';
import type { DeletionStatus } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

export function useDeletionStatus(): UseQueryResult<DeletionStatus> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.deletionRequest,
    queryFn: async ({ signal }) => (await getDeletionStatus({ client, signal })).data,
  });
}

export function useChangeDeletion(
  action: 'request' | 'cancel',
): UseMutationResult<DeletionStatus, Error, void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const sendChange = action === 'request' ? requestDeletion : cancelDeletion;
  return useMutation({
    mutationFn: async () => (await sendChange({ client })).data,
    onSuccess: (status) => queryClient.setQueryData(queryKeys.deletionRequest, status),
    // A request also withdraws pending join requests, and a refusal means that the blockers changed.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
