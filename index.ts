import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { parseApiBaseUrl } from '@/api/parseApiBaseUrl';
import { App } from '@/App';
import { deviceAdapters } from '@/platform/device/deviceAdapters';

const apiBaseUrl = parseApiBaseUrl(Constants.expoConfig?.extra?.apiBaseUrl, {
  isHttpAllowed: __DEV__,
});

// <App> hides the splash screen once the fonts, the language and the session are ready.
void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { apiBaseUrl, adapters: deviceAdapters }));
