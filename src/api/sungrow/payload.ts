import { ecb } from '@noble/ciphers/aes.js';
import { base64url, hex, utf8 } from '@scure/base';

import { ProviderError } from '@/api/ProviderError';
import type { RandomSource } from '@/services';

import { encryptWithRsa, parseRsaPublicKey } from './rsa';

/** Base64 turns them into the 16 characters that the gateway requires. */
const AES_KEY_RANDOM_BYTES = 12;

/** Hex turns them into the 32 alphanumeric characters that it requires. */
const NONCE_RANDOM_BYTES = 16;

export type RequestFields = Record<string, unknown>;

/** One request's body and headers, with the decoder of its response. */
interface Payload {
  headers: Record<string, string>;
  body: string;
  decodeResponse: (text: string) => string;
}

interface EncryptionOptions {
  rsaPublicKey: string;
  timestampMs: number;
  random: RandomSource;
}

function decryptResponse(text: string, aesKey: Uint8Array): string {
  // The gateway sends errors in plaintext when it cannot read the AES key.
  if (text.startsWith('{')) return text;
  try {
    return utf8.encode(ecb(aesKey).decrypt(hex.decode(text)));
  } catch {
    throw new ProviderError(
      'invalid_response',
      `Response body of ${text.length} characters is not valid AES ciphertext`,
    );
  }
}

export function createPlaintextPayload(fields: RequestFields): Payload {
  return {
    headers: {},
    body: JSON.stringify(fields),
    decodeResponse: text => text,
  };
}

/** Sungrow prescribes AES-128-ECB, with a key that is sent encrypted by RSA. */
export function createEncryptedPayload(
  fields: RequestFields,
  { rsaPublicKey, timestampMs, random }: EncryptionOptions,
): Payload {
  const aesKey = utf8.decode(
    base64url.encode(random.getBytes(AES_KEY_RANDOM_BYTES)),
  );
  const encryptedKey = encryptWithRsa(
    parseRsaPublicKey(rsaPublicKey),
    aesKey,
    random,
  );
  const plaintext = JSON.stringify({
    ...fields,
    api_key_param: {
      nonce: hex.encode(random.getBytes(NONCE_RANDOM_BYTES)),
      timestamp: String(Math.round(timestampMs)),
    },
  });
  return {
    headers: { 'x-random-secret-key': base64url.encode(encryptedKey) },
    body: hex.encode(ecb(aesKey).encrypt(utf8.decode(plaintext))).toUpperCase(),
    decodeResponse: text => decryptResponse(text.trim(), aesKey),
  };
}
