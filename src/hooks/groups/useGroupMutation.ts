import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import type { Client } from '@/api/generated/client';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';

/**
 * A change to a group or a membership. It settles once the visible groups are current, after a
 * refusal too, because a refusal usually means that someone else has changed the group.
 */
export function useGroupMutation<Result, Variables = void>(
  sendRequest: (client: Client, variables: Variables) => Promise<{ data: Result }>,
  { awaitsRefetch = true } = {},
): UseMutationResult<Result, Error, Variables> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useExclusiveMutation({
    mutationFn: async (variables) => (await sendRequest(client, variables)).data,
    onSettled: async () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.dashboard });
      void queryClient.invalidateQueries({ queryKey: queryKeys.dues });
      const refetch = queryClient.invalidateQueries({ queryKey: queryKeys.groups.all });
      if (awaitsRefetch) await refetch;
    },
  });
}
