import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listSessions, revokeSession } from '@/api/generated/sdk.gen';
import type { Session } from '@/api/generated/types.gen';
import { fetchAllPages } from '@/api/pagination';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';

export function useSessions(): UseQueryResult<Session[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.sessions,
    queryFn: ({ signal }) => fetchAllPages((query) => listSessions({ client, signal, query })),
  });
}

export function useRevokeSession(): UseMutationResult<unknown, Error, string> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => revokeSession({ client, path: { id } }),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: queryKeys.sessions }),
  });
}
