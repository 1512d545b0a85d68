import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { User } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

type ProfileUpdate = Partial<User>;

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileUpdate> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // Updates run in order, so that an earlier response cannot overwrite a later one.
    scope: { id: 'profile' },
    mutationFn: async (body) =>
      (await client.patch<{ 200: User }, unknown, true>({ url: '/me', body })).data,
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
      queryClient.setQueryData(queryKeys.currentUser, user);
      // The name, the number's visibility and the reminder times appear in other resources.
      void queryClient.invalidateQueries();
    },
  });
}
