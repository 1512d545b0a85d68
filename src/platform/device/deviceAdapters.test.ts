import * as Clipboard from 'expo-clipboard';
import { digestStringAsync } from 'expo-crypto';
import { notificationAsync } from 'expo-haptics';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { AppState, Share } from 'react-native';

import { deviceAdapters } from './deviceAdapters';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-clipboard');
jest.mock('expo-crypto');
jest.mock('expo-haptics');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store');
jest.mock('expo-sharing');

it('keeps secrets out of backups', async () => {
  await deviceAdapters.secureStorage.setItem('refreshToken', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('lists the stored keys', async () => {
  await deviceAdapters.storage.setItem('language', 'am');

  expect(await deviceAdapters.storage.getAllKeys()).toEqual(['language']);
});

it('digests with SHA-256', async () => {
  await deviceAdapters.crypto.computeSha256('seed');

  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'seed');
});

it('shares a file with its MIME type', async () => {
  await deviceAdapters.share.shareFile({
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///a.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

it('shares text as the message, the only field that both platforms send', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await deviceAdapters.share.shareText('Join my equb');

  expect(share).toHaveBeenCalledWith({ message: 'Join my equb' });
});

it('copies text', async () => {
  await deviceAdapters.clipboard.copyText('K7Q2MX');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('K7Q2MX');
});

it('plays the success haptic', () => {
  deviceAdapters.haptics.notifySuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

it.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('reports the app state %s as %s', (status, expected) => {
  const listener = jest.fn();
  deviceAdapters.appState.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](status);

  expect(listener).toHaveBeenCalledWith(expected);
});
