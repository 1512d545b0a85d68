import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useId } from 'react';

/**
 * A mutation whose `mutate` does nothing while it, or another with its `mutationKey`, is running.
 * On a slow phone, a second tap arrives before `isPending` has disabled the button.
 */
export function useExclusiveMutation<Result, Variables = void>(
  options: UseMutationOptions<Result, Error, Variables>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  const instanceId = useId();
  const mutationKey = options.mutationKey ?? [instanceId];
  const mutation = useMutation({ ...options, mutationKey });

  return {
    ...mutation,
    mutate(...parameters) {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...parameters);
    },
  };
}
