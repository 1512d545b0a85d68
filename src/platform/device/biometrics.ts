import * as LocalAuthentication from 'expo-local-authentication';

import type { BiometricsAdapter } from '@/platform/adapters';

const CANCELLATION_ERRORS: LocalAuthentication.LocalAuthenticationError[] = [
  'user_cancel',
  'app_cancel',
  'system_cancel',
];

export const biometrics: BiometricsAdapter = {
  isEnrolled: LocalAuthentication.isEnrolledAsync,

  async authenticate({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      disableDeviceFallback: true,
      // An empty label hides the passcode button on iOS.
      fallbackLabel: '',
    });
    if (result.success) {
      return 'success';
    }
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
