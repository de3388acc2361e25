import {
  constants,
  createCipheriv,
  createDecipheriv,
  generateKeyPairSync,
  privateDecrypt,
} from 'node:crypto';

import { once } from 'es-toolkit';

const getKeyPair = once(() =>
  generateKeyPairSync('rsa', { modulusLength: 1024 }),
);

/** URL-safe Base64 of the stand-in's X.509 key. */
export function getSungrowPublicKey(): string {
  return getKeyPair()
    .publicKey.export({ type: 'spki', format: 'der' })
    .toString('base64url');
}

/** Returns null unless the header holds a 16-byte key with PKCS#1 v1.5 padding. */
export function decryptAesKey(header: string): Buffer | null {
  // Node 20 refuses to remove PKCS#1 v1.5 padding itself.
  const block = privateDecrypt(
    { key: getKeyPair().privateKey, padding: constants.RSA_NO_PADDING },
    Buffer.from(header, 'base64url'),
  );
  const aesKey = block.subarray(block.indexOf(0, 2) + 1);
  return block.readUInt16BE() === 2 && aesKey.length === 16 ? aesKey : null;
}

export function decryptBody(hexText: string, aesKey: Buffer): string {
  const decipher = createDecipheriv('aes-128-ecb', aesKey, null);
  return decipher.update(hexText, 'hex', 'utf8') + decipher.final('utf8');
}

export function encryptBody(text: string, aesKey: Buffer): string {
  const cipher = createCipheriv('aes-128-ecb', aesKey, null);
  return (
    cipher.update(text, 'utf8', 'hex') + cipher.final('hex')
  ).toUpperCase();
}
