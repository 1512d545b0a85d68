import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import type { CheckoutBrowserAdapter } from '@/platform/adapters';

import { hasErrorCode } from './errors';

export const checkoutBrowser: CheckoutBrowserAdapter = {
  async open(url) {
    // showInRecents keeps the page open on Android while the member reads a provider's SMS.
    await WebBrowser.openBrowserAsync(url, { showInRecents: true, dismissButtonStyle: 'close' });
  },

  async close() {
    if (Platform.OS !== 'ios') {
      return;
    }
    try {
      await WebBrowser.dismissBrowser();
    } catch (error) {
      if (!hasErrorCode(error, ['ERR_WEB_BROWSER_NOT_OPEN'])) {
        throw error;
      }
    }
  },
};
