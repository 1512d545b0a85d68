import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'et.zur.app';

const config: ExpoConfig = {
  name: 'Zur',
  slug: 'zur',
  scheme: 'zur',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID },
  android: { package: APPLICATION_ID },
  extra: { apiBaseUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
