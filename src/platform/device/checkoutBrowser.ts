import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';

import type { CheckoutBrowserAdapter } from '@/platform/adapters';

import { hasErrorCode } from './errors';

/**
 * iOS presents the browser from the topmost view controller. If that is a sheet that is closing, the
 * browser never appears, and expo-web-browser can then refuse every later page as locked.
 */
const IOS_SHEET_DISMISSAL_MS = 400;

export const checkoutBrowser: CheckoutBrowserAdapter = {
  async open(url) {
    if (Platform.OS === 'ios') {
      await new Promise((resolve) => setTimeout(resolve, IOS_SHEET_DISMISSAL_MS));
    }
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
