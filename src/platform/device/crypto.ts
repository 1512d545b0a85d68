import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoAdapter } from '@/platform/adapters';

export const crypto: CryptoAdapter = {
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  createUuid: randomUUID,
};
