import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface StorageAdapter extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

export type BiometricResult = 'success' | 'cancelled' | 'failed';

export interface BiometricsAdapter {
  isEnrolled(): Promise<boolean>;
  /** Prompts for a fingerprint or face. The device passcode is not accepted. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<BiometricResult>;
}

export interface AppSwitcherAdapter {
  /** Sets whether the operating system hides the app's content in the app switcher. */
  setContentHidden(isHidden: boolean): Promise<void>;
}

export interface ClockAdapter {
  /** Epoch milliseconds. The phone's holder can change this clock. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary origin. It never decreases, and pauses while the phone sleeps. */
  getMonotonicTime(): number;
}

export interface CryptoAdapter {
  /** Returns the SHA-256 of the UTF-8 encoding of `text`, as lowercase hexadecimal. */
  computeSha256(text: string): Promise<string>;
  createUuid(): string;
}

export interface NotificationPermission {
  isGranted: boolean;
  /** False once only the system settings can grant the permission. */
  canAskAgain: boolean;
}

export interface PushToken {
  token: string;
  platform: 'android' | 'ios';
}

export type NotificationData = Record<string, unknown>;

export interface LocalNotification {
  title: string;
  body: string;
  data: NotificationData;
  deliverAt: Date;
}

export interface NotificationsAdapter {
  /** Creates or renames the Android channel. Android 13 needs it before `requestPermission`. */
  configureChannel(name: string): Promise<void>;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Returns null when this build cannot receive remote push. */
  getPushToken(): Promise<PushToken | null>;
  replaceScheduled(notifications: readonly LocalNotification[]): Promise<void>;
  /** Cancels the scheduled notifications and dismisses the displayed ones. */
  clearAll(): Promise<void>;
  /** Reports each tap once, including the tap that launched the app. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
  /** Reports notifications that arrive while the app is in the foreground. */
  subscribeToDeliveries(listener: (data: NotificationData) => void): Unsubscribe;
  openSystemSettings(): Promise<void>;
}

export interface ConnectivityAdapter {
  /** Reports whether the phone has a network link: the current state, then each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateAdapter {
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface CheckoutBrowserAdapter {
  /** Resolves at once on Android and on dismissal on iOS, so start polling without awaiting it. */
  open(url: string): Promise<void>;
  /** Dismisses the browser on iOS. Android lets only the member close it. */
  close(): Promise<void>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileContent {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface FilesAdapter {
  /** Writes to the app's private cache, replacing a file of the same name. */
  writeFile(file: FileContent): Promise<LocalFile>;
  /** Copies `file` to a directory that the member picks. Returns false if they cancel. */
  saveFile(file: LocalFile): Promise<boolean>;
  /** Deletes every file that `writeFile` or `createPdf` created. */
  deleteAllFiles(): Promise<void>;
}

export interface PrintAdapter {
  /** Renders `html` to an A4 PDF named `name` in the app's private cache. */
  createPdf(document: { name: string; html: string }): Promise<LocalFile>;
  printFile(file: LocalFile): Promise<void>;
}

export interface ShareAdapter {
  shareFile(file: LocalFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface ClipboardAdapter {
  copyText(text: string): Promise<void>;
  readText(): Promise<string>;
}

export interface HapticsAdapter {
  notifySuccess(): void;
  notifyError(): void;
  notifySelection(): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:MM` in time mode, like the argument of `onChange`. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  accessibilityLabel: string;
  onChange(value: string): void;
  /** Called when the picker closes itself. The parent then unmounts it. */
  onClose(): void;
}

/** Everything that needs a device. The entry point passes an implementation to `<App>`. */
export interface Adapters {
  appState: AppStateAdapter;
  appSwitcher: AppSwitcherAdapter;
  biometrics: BiometricsAdapter;
  checkoutBrowser: CheckoutBrowserAdapter;
  clipboard: ClipboardAdapter;
  clock: ClockAdapter;
  connectivity: ConnectivityAdapter;
  crypto: CryptoAdapter;
  /** Mount it below its field while open: a dialog on Android, an inline picker on iOS. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  deviceName: string;
  files: FilesAdapter;
  haptics: HapticsAdapter;
  notifications: NotificationsAdapter;
  print: PrintAdapter;
  secureStorage: KeyValueStorage;
  share: ShareAdapter;
  /** Unencrypted. Sign-out erases every key that `storageKeys.ts` does not retain. */
  storage: StorageAdapter;
}
