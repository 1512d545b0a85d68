import { CodedError } from 'expo-modules-core';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { checkoutBrowser } from './checkoutBrowser';

jest.mock('expo-web-browser');

it('opens the checkout address', async () => {
  await checkoutBrowser.open('https://pay.example.com/1');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://pay.example.com/1', expect.anything());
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
