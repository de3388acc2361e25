import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/services';

export const random: RandomSource = {
  createId: randomUUID,
  // getRandomBytes falls back to Math.random in development builds.
  getBytes: byteCount => getRandomValues(new Uint8Array(byteCount)),
};
