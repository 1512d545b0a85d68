import {
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  countUnreadNotifications,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from '@/api/generated/sdk.gen';
import type { Notification } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import { useInfiniteList } from '@/hooks/useInfiniteList';

export function useNotifications(): UseInfiniteQueryResult<Notification[]> {
  return useInfiniteList(queryKeys.notifications.list, (request) => listNotifications(request));
}

export function useUnreadCount(): UseQueryResult<number> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.notifications.unreadCount,
    queryFn: async ({ signal }) =>
      (await countUnreadNotifications({ client, signal })).data.unreadCount,
  });
}

/** Marks the notification of `id` as read, or every notification without an `id`. */
export function useMarkRead(): UseMutationResult<unknown, Error, { id?: string }> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ id }) =>
      id ? markNotificationRead({ client, path: { id } }) : markAllNotificationsRead({ client }),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: queryKeys.dashboard });
      return queryClient.invalidateQueries({ queryKey: queryKeys.notifications.all });
    },
  });
}
