import type { ExpoConfig } from 'expo/config';

const DEEP_GREEN = '#0F3D24';
const FACE_ID_EXPLANATION = 'Zur uses Face ID to keep your savings private on this phone.';

/** A function, because Expo first loads this module before it sets NODE_ENV and reads .env files. */
export default function createConfig(): ExpoConfig {
  const applicationId = process.env.APPLICATION_ID ?? 'et.zur.app';
  const apiBaseUrl: string = process.env.EXPO_PUBLIC_API_URL ?? '';

  // index.ts checks the address again at launch; failing here stops the build instead.
  if (process.env.NODE_ENV === 'production' && !apiBaseUrl.startsWith('https://')) {
    throw new Error(`A release needs an https:// EXPO_PUBLIC_API_URL, but it is "${apiBaseUrl}".`);
  }

  return {
    name: 'Zur',
    slug: 'zur',
    scheme: 'zur',
    version: '0.1.0',
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    locales: {
      am: { ios: { NSFaceIDUsageDescription: 'ዙር ቁጠባዎን በዚህ ስልክ ላይ በሚስጥር ለመጠበቅ Face ID ይጠቀማል።' } },
    },
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: '1',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: applicationId,
      versionCode: 1,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: DEEP_GREEN },
      allowBackup: false,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // Libraries and Expo's template request these for features that Zur does not use.
      // DETECT_SCREEN_CAPTURE stays: expo-screen-capture needs it to load on Android 14.
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      '@react-native-community/datetimepicker',
      ['expo-local-authentication', { faceIDPermission: FACE_ID_EXPLANATION }],
      ['expo-localization', { supportedLocales: ['en', 'am'] }],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: DEEP_GREEN, defaultChannel: 'default' },
      ],
      ['expo-secure-store', { faceIDPermission: FACE_ID_EXPLANATION }],
      [
        'expo-splash-screen',
        { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: DEEP_GREEN },
      ],
    ],
    extra: { apiBaseUrl },
  };
}
