import type {
  Adapters,
  NotificationPermission,
  NotificationsAdapter,
  StorageAdapter,
  Unsubscribe,
} from '@/platform/adapters';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { files, print, share } from './browserDocuments';
import { appStatusListeners, notificationTapListeners, previewControls } from './previewControls';

const NOTIFICATION_PERMISSION_KEY = 'notificationPermission';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function createStorage(prefix: string): StorageAdapter {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

async function getNotificationPermission(): Promise<NotificationPermission> {
  const answer = localStorage.getItem(NOTIFICATION_PERMISSION_KEY);
  return { isGranted: answer === 'granted', canAskAgain: answer === null };
}

const notifications: NotificationsAdapter = {
  configureChannel: async () => {},
  getPermission: getNotificationPermission,
  requestPermission() {
    const answer = previewControls.willGrantNotifications ? 'granted' : 'denied';
    localStorage.setItem(NOTIFICATION_PERMISSION_KEY, answer);
    return getNotificationPermission();
  },
  getPushToken: async () => null,
  replaceScheduled: async (scheduled) => console.info('Scheduled notifications', scheduled),
  clearAll: async () => {},
  subscribeToTaps: (listener) => addListener(notificationTapListeners, listener),
  subscribeToDeliveries: () => () => {},
  async openSystemSettings() {
    if (window.confirm('System settings: allow notifications?')) {
      localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
    }
    previewControls.reopenAfterMinutes(0);
  },
};

document.addEventListener('visibilitychange', () =>
  appStatusListeners.forEach((listener) => listener(document.hidden ? 'background' : 'active')),
);

let checkoutWindow: Window | null = null;
let clipboardText = '';

export const browserAdapters: Adapters = {
  appState: { subscribe: (listener) => addListener(appStatusListeners, listener) },
  appSwitcher: { setContentHidden: async () => {} },
  biometrics: {
    isEnrolled: async () => previewControls.isBiometricsEnrolled,
    authenticate: async ({ message }) =>
      previewControls.biometricResult ??
      (window.confirm(`${message}\n\nOK: recognized. Cancel: not recognized.`)
        ? 'success'
        : 'failed'),
  },
  checkoutBrowser: {
    async open(url) {
      checkoutWindow = window.open(url, 'checkout', 'width=420,height=720');
    },
    close: async () => checkoutWindow?.close(),
  },
  clipboard: {
    async copyText(text) {
      clipboardText = text;
      await navigator.clipboard.writeText(text).catch(console.warn);
    },
    readText: () => navigator.clipboard.readText().catch(() => clipboardText),
  },
  clock: {
    getWallTime: () => Date.now() + previewControls.clockOffsetMs,
    getMonotonicTime: () => performance.now() + previewControls.clockOffsetMs,
  },
  connectivity: {
    subscribe(listener) {
      const controller = new AbortController();
      window.addEventListener('online', () => listener(true), { signal: controller.signal });
      window.addEventListener('offline', () => listener(false), { signal: controller.signal });
      listener(navigator.onLine);
      return () => controller.abort();
    },
  },
  crypto: {
    async computeSha256(text) {
      const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text));
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },
    createUuid: () => crypto.randomUUID(),
  },
  DateTimePicker: BrowserDateTimePicker,
  deviceName: 'Browser preview',
  files,
  haptics: { notifySuccess() {}, notifyError() {}, notifySelection() {} },
  notifications,
  print,
  secureStorage: createStorage('secure:'),
  share,
  storage: createStorage('storage:'),
};
