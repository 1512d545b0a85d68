import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { ShareAdapter } from '@/platform/adapters';

export const share: ShareAdapter = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async shareText(text) {
    await Share.share({ message: text });
  },
};
