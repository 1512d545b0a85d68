import { useEffect } from 'react';

import type { NotificationBody } from '@/api/generated/types.gen';
import { openNotificationTarget } from '@/hooks/notifications/openNotificationTarget';
import { useMarkRead } from '@/hooks/notifications/useInbox';
import { useAdapters } from '@/platform/AdaptersContext';

import { navigationRef } from './navigationRef';

/** Opens each tapped push or local reminder. The tap that launched the app waits until `canOpen`. */
export function useNotificationTaps(canOpen: boolean): void {
  const { notifications } = useAdapters();
  const { mutate: markRead } = useMarkRead();

  useEffect(() => {
    if (!canOpen) return undefined;
    return notifications.subscribeToTaps(({ notificationId, notificationBody }) => {
      if (typeof notificationId === 'string') markRead({ id: notificationId });
      if (typeof notificationBody === 'string') {
        openNotificationTarget(navigationRef, JSON.parse(notificationBody) as NotificationBody);
      }
    });
  }, [canOpen, markRead, notifications]);
}
