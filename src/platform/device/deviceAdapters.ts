import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';

import type { Adapters } from '@/platform/adapters';

import { appState } from './appState';
import { appSwitcher } from './appSwitcher';
import { biometrics } from './biometrics';
import { checkoutBrowser } from './checkoutBrowser';
import { clipboard } from './clipboard';
import { clock } from './clock';
import { connectivity } from './connectivity';
import { crypto } from './crypto';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { notifications } from './notifications';
import { print } from './print';
import { secureStorage } from './secureStorage';
import { share } from './share';

export const deviceAdapters: Adapters = {
  appState,
  appSwitcher,
  biometrics,
  checkoutBrowser,
  clipboard,
  clock,
  connectivity,
  crypto,
  DateTimePicker,
  // The model, because the name that the owner gave the phone is personal data.
  deviceName: modelName ?? Platform.OS,
  files,
  haptics,
  notifications,
  print,
  secureStorage,
  share,
  storage: AsyncStorage,
};
