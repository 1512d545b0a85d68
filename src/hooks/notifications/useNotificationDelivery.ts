import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { listReminders, registerPushToken } from '@/api/generated/sdk.gen';
import type { Reminder } from '@/api/generated/types.gen';
import { queryKeys } from '@/api/queryKeys';
import { useApiClient } from '@/hooks/useApiClient';
import type { LocalNotification } from '@/platform/adapters';
import { useAdapters } from '@/platform/AdaptersContext';
import { formatNotificationText } from '@/utils/notificationText';

import { useNotificationPermission } from './useNotificationPermission';

const NO_REMINDERS: Reminder[] = [];

/** Registers this phone for push. Where no push can be delivered, schedules reminders locally. */
export function useNotificationDelivery(): void {
  const { t } = useTranslation();
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const isGranted = useNotificationPermission().permission?.isGranted ?? false;
  const isPushEnabled = usePushRegistration(isGranted);
  const reminders = useReminders(isGranted && isPushEnabled === false);
  useLocalSchedule(isPushEnabled ? NO_REMINDERS : reminders);

  const channelName = t('notifications.channelName');
  useEffect(() => {
    void notifications.configureChannel(channelName);
  }, [channelName, notifications]);

  // A push means that something changed on the server.
  useEffect(
    () => notifications.subscribeToDeliveries(() => void queryClient.invalidateQueries()),
    [notifications, queryClient],
  );
}

/** Returns whether this phone receives pushes, or undefined until that is known. */
function usePushRegistration(isGranted: boolean): boolean | undefined {
  const client = useApiClient();
  const { notifications } = useAdapters();
  // As a query, the idempotent request repeats on foreground and reconnect, so it follows a new token.
  return useQuery({
    queryKey: queryKeys.pushRegistration,
    queryFn: async () => {
      const body = await notifications.getPushToken();
      return body !== null && (await registerPushToken({ client, body })).data.isPushEnabled;
    },
    enabled: isGranted,
  }).data;
}

function useReminders(isEnabled: boolean): Reminder[] | undefined {
  const client = useApiClient();
  const { data } = useQuery({
    queryKey: queryKeys.reminders,
    queryFn: async ({ signal }) => (await listReminders({ client, signal })).data.items,
    enabled: isEnabled,
  });
  return isEnabled ? data : undefined;
}

/** Leaves the phone's schedule as it is while `reminders` is undefined. */
function useLocalSchedule(reminders: Reminder[] | undefined): void {
  const { t } = useTranslation();
  const { clock, notifications } = useAdapters();
  const { mutate: replaceScheduled } = useMutation({
    // Two overlapping replacements would leave duplicates.
    scope: { id: 'localReminders' },
    mutationFn: (scheduled: LocalNotification[]) => notifications.replaceScheduled(scheduled),
  });

  useEffect(() => {
    if (!reminders) return;
    const scheduled = reminders
      .filter(({ remindAt }) => Date.parse(remindAt) > clock.getWallTime())
      .map(({ remindAt, body }) => {
        const { title, message } = formatNotificationText(t, body);
        const data = { notificationBody: JSON.stringify(body) };
        return { title, body: message, data, deliverAt: new Date(remindAt) };
      });
    replaceScheduled(scheduled);
  }, [clock, reminders, replaceScheduled, t]);
}
