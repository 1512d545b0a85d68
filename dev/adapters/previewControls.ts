import { i18n } from '@/i18n';
import type { AppStatus, BiometricResult, NotificationData } from '@/platform/adapters';

/** What a phone would decide. Change it in the browser console or Playwright, as `window.zur`. */
export interface PreviewControls {
  isBiometricsEnrolled: boolean;
  /** Null shows a confirmation dialog in place of the sensor. */
  biometricResult: BiometricResult | null;
  /** The member's answer to the notification permission request. */
  willGrantNotifications: boolean;
  /** Added to the device clocks. */
  clockOffsetMs: number;
  sharedTexts: string[];
  changeLanguage(language: string): void;
  tapNotification(data: NotificationData): void;
  /** Sends the app to the background and brings it back `minuteCount` minutes later. */
  reopenAfterMinutes(minuteCount: number): void;
}

declare global {
  interface Window {
    zur: PreviewControls;
  }
}

export const appStatusListeners = new Set<(status: AppStatus) => void>();
export const notificationTapListeners = new Set<(data: NotificationData) => void>();

export const previewControls: PreviewControls = {
  isBiometricsEnrolled: true,
  biometricResult: null,
  willGrantNotifications: true,
  clockOffsetMs: 0,
  sharedTexts: [],
  changeLanguage: (language) => void i18n.changeLanguage(language),
  tapNotification: (data) => notificationTapListeners.forEach((listener) => listener(data)),
  reopenAfterMinutes(minuteCount) {
    appStatusListeners.forEach((listener) => listener('background'));
    previewControls.clockOffsetMs += minuteCount * 60_000;
    appStatusListeners.forEach((listener) => listener('active'));
  },
};

window.zur = previewControls;
