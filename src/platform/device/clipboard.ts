import * as Clipboard from 'expo-clipboard';

import type { ClipboardAdapter } from '@/platform/adapters';

export const clipboard: ClipboardAdapter = {
  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },
  readText: () => Clipboard.getStringAsync(),
};
