import { useQuery, useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/api/queryKeys';
import type { NotificationPermission } from '@/platform/adapters';
import { useAdapters } from '@/platform/AdaptersContext';

interface NotificationPermissionState {
  /** Undefined until the phone has answered. */
  permission: NotificationPermission | undefined;
  requestPermission(): Promise<void>;
}

/** Reads the permission again on each return to the foreground, such as from the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.device.notificationPermission;
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(queryKey, await notifications.requestPermission());
  }

  return { permission, requestPermission };
}
