import type {
  LocalNotification,
  NotificationData,
  NotificationPermission,
  NotificationsAdapter,
  PushToken,
  Unsubscribe,
} from '@/platform/adapters';

import { Emitter } from './Emitter';

export class FakeNotifications implements NotificationsAdapter {
  permission: NotificationPermission = { isGranted: false, canAskAgain: true };
  /** The member's answer to `requestPermission`. */
  willGrantPermission = true;
  pushToken: PushToken | null = null;
  scheduled: readonly LocalNotification[] = [];
  readonly configureChannel = jest.fn(async (_name: string) => {});
  readonly openSystemSettings = jest.fn(async () => {});

  private launchData: NotificationData | null = null;
  private readonly taps = new Emitter<NotificationData>();
  private readonly deliveries = new Emitter<NotificationData>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    if (this.permission.canAskAgain) {
      this.permission = { isGranted: this.willGrantPermission, canAskAgain: false };
    }
    return this.permission;
  }

  async getPushToken(): Promise<PushToken | null> {
    return this.pushToken;
  }

  async replaceScheduled(notifications: readonly LocalNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  async clearAll(): Promise<void> {
    this.scheduled = [];
  }

  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe {
    const { launchData } = this;
    this.launchData = null;
    if (launchData) {
      listener(launchData);
    }
    return this.taps.subscribe(listener);
  }

  subscribeToDeliveries(listener: (data: NotificationData) => void): Unsubscribe {
    return this.deliveries.subscribe(listener);
  }

  /** A tap while the app is not running is reported at the next launch. */
  tapNotification(data: NotificationData): void {
    if (this.taps.hasListeners) {
      this.taps.emit(data);
    } else {
      this.launchData = data;
    }
  }

  deliverNotification(data: NotificationData): void {
    this.deliveries.emit(data);
  }
}
