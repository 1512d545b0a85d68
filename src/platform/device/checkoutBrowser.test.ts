import { CodedError } from 'expo-modules-core';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { checkoutBrowser } from './checkoutBrowser';

jest.mock('expo-web-browser');
jest.useFakeTimers();

afterEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

it('opens the checkout address', async () => {
  await Promise.all([checkoutBrowser.open('https://pay.example.com/1'), jest.runAllTimersAsync()]);

  expect(openBrowserAsync).toHaveBeenCalledWith('https://pay.example.com/1', expect.anything());
});

it('lets a closing sheet leave first on iOS only', async () => {
  void checkoutBrowser.open('https://pay.example.com/1');
  await jest.advanceTimersByTimeAsync(0);

  expect(openBrowserAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

it('dismisses the browser on iOS only', async () => {
  await checkoutBrowser.close();

  expect(dismissBrowser).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('tolerates a browser that the member already closed', async () => {
  jest
    .mocked(dismissBrowser)
    .mockRejectedValue(new CodedError('ERR_WEB_BROWSER_NOT_OPEN', 'No browser is open.'));

  await expect(checkoutBrowser.close()).resolves.toBeUndefined();
});
