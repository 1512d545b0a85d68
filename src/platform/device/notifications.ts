import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type {
  NotificationData,
  NotificationPermission,
  NotificationsAdapter,
} from '@/platform/adapters';

/** Must equal `defaultChannel` in app.config.ts, which routes remote pushes to this channel. */
const CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  return { isGranted: status.granted, canAskAgain: status.canAskAgain };
}

function getNotificationData({ request }: Notifications.Notification): NotificationData {
  // On iOS, `content.data` is empty for a push sent straight through APNs.
  const payload = request.trigger && 'payload' in request.trigger ? request.trigger.payload : {};
  return { ...payload, ...request.content.data };
}

export const notifications: NotificationsAdapter = {
  async configureChannel(name) {
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    }
  },

  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),

  async getPushToken() {
    try {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { token: data, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    } catch {
      // The call rejects in Expo Go on Android, and in a build without push credentials.
      return null;
    }
  },

  async replaceScheduled(localNotifications) {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { title, body, data, deliverAt } of localNotifications) {
      await Notifications.scheduleNotificationAsync({
        content: { title, body, data, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId: CHANNEL_ID,
        },
      });
    }
  },

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(getNotificationData(response.notification));
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  subscribeToDeliveries(listener) {
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      listener(getNotificationData(notification)),
    );
    return () => subscription.remove();
  },

  openSystemSettings: () => Linking.openSettings(),
};
