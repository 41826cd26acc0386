import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { CryptoProvider } from '@/lib/services/CryptoProvider';

export const expoCrypto: CryptoProvider = {
  createUuid: randomUUID,
  computeDigest: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
