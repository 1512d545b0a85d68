import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { updateProfile } from '@/api/generated/sdk.gen';
import type { ProfileChanges, User } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

export function useUpdateProfile(): UseMutationResult<User, Error, ProfileChanges> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    // Updates run in order, so that an earlier response cannot overwrite a later one.
    scope: { id: 'profile' },
    mutationFn: async (body) => (await updateProfile({ client, body })).data,
    onSuccess: async (user) => {
      await queryClient.cancelQueries({ queryKey: queryKeys.currentUser });
      queryClient.setQueryData(queryKeys.currentUser, user);
      // The name, the number's visibility and the reminder times appear in other resources.
      void queryClient.invalidateQueries();
    },
  });
}
