// Replaces expo-crypto, whose own mock returns no random values.
export { getRandomValues, randomUUID } from 'node:crypto';
