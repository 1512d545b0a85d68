import { createHash, randomUUID } from 'node:crypto';

import type {
  Adapters,
  AppStatus,
  BiometricResult,
  FileContent,
  LocalFile,
} from '@/platform/adapters';

import { Emitter } from './Emitter';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeNotifications } from './FakeNotifications';
import { FakeStorage } from './FakeStorage';

/** A phone whose state outlives the app. Outputs are Jest mocks; inputs are fields and methods. */
export class FakeDevice implements Adapters {
  isBiometricsEnrolled = true;
  biometricResult: BiometricResult = 'success';
  clipboardText = '';
  wallClockOffsetMs = 0;
  monotonicClockOffsetMs = 0;
  /** Written files by URI. The content of a PDF from `createPdf` is its HTML. */
  readonly writtenFiles = new Map<string, FileContent>();

  private isConnected = true;
  private readonly connectionChanges = new Emitter<boolean>();
  readonly appState = new Emitter<AppStatus>();

  readonly DateTimePicker = FakeDateTimePicker;
  readonly deviceName = 'Test phone';
  readonly notifications = new FakeNotifications();
  readonly secureStorage = new FakeStorage();
  readonly storage = new FakeStorage();

  readonly appSwitcher = { setContentHidden: jest.fn(async (_isHidden: boolean) => {}) };

  readonly biometrics = {
    isEnrolled: jest.fn(async () => this.isBiometricsEnrolled),
    authenticate: jest.fn(async () =>
      this.isBiometricsEnrolled ? this.biometricResult : 'failed',
    ),
  };

  readonly checkoutBrowser = {
    open: jest.fn(async (_url: string) => {}),
    close: jest.fn(async () => {}),
  };

  readonly clipboard: Adapters['clipboard'] = {
    copyText: async (text) => {
      this.clipboardText = text;
    },
    readText: async () => this.clipboardText,
  };

  readonly clock: Adapters['clock'] = {
    getWallTime: () => Date.now() + this.wallClockOffsetMs,
    getMonotonicTime: () => performance.now() + this.monotonicClockOffsetMs,
  };

  readonly connectivity: Adapters['connectivity'] = {
    subscribe: (listener) => {
      listener(this.isConnected);
      return this.connectionChanges.subscribe(listener);
    },
  };

  readonly crypto: Adapters['crypto'] = {
    computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    createUuid: () => randomUUID(),
  };

  readonly files = {
    writeFile: jest.fn(async (file: FileContent): Promise<LocalFile> => {
      const uri = `file:///documents/${file.name}`;
      this.writtenFiles.set(uri, file);
      return { uri, name: file.name, mimeType: file.mimeType };
    }),
    saveFile: jest.fn(async (_file: LocalFile) => true),
    deleteAllFiles: jest.fn(async () => this.writtenFiles.clear()),
  };

  readonly haptics = {
    notifySuccess: jest.fn(),
    notifyError: jest.fn(),
    notifySelection: jest.fn(),
  };

  readonly print = {
    createPdf: jest.fn(({ name, html }: { name: string; html: string }) =>
      this.files.writeFile({ name, mimeType: 'application/pdf', content: html }),
    ),
    printFile: jest.fn(async (_file: LocalFile) => {}),
  };

  readonly share = {
    shareFile: jest.fn(async (_file: LocalFile) => {}),
    shareText: jest.fn(async (_text: string) => {}),
  };

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.connectionChanges.emit(isConnected);
  }

  /** Sends the app to the background and brings it back `minuteCount` minutes later. */
  reopenAfterMinutes(minuteCount: number): void {
    this.appState.emit('background');
    this.wallClockOffsetMs += minuteCount * 60_000;
    this.monotonicClockOffsetMs += minuteCount * 60_000;
    this.appState.emit('active');
  }

  /** Brings the app back from a sleep, after which the wall clock reads `minuteCount` minutes more. */
  wakeAfterWallClockMinutes(minuteCount: number): void {
    this.wallClockOffsetMs += minuteCount * 60_000;
    this.appState.emit('active');
  }
}
