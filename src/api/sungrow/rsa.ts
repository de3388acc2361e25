import { concatBytes } from '@noble/ciphers/utils.js';
import { base64nopad } from '@scure/base';
import { BitString, fromBER, Integer, Sequence } from 'asn1js';
import {
  I2OSP,
  numberToVarBytesBE,
  OS2IP,
  pow,
} from 'micro-rsa-dsa-dh/utils.js';

import { ProviderError } from '@/api/ProviderError';
import type { RandomSource } from '@/services';

interface RsaPublicKey {
  modulus: bigint;
  exponent: bigint;
}

function decodeSequence(der: Uint8Array) {
  const { result } = fromBER(der);
  if (!(result instanceof Sequence) || result.error !== '') {
    throw new Error('der is not a complete ASN.1 sequence');
  }
  return result.valueBlock.value;
}

function decodeSubjectPublicKeyInfo(der: Uint8Array): RsaPublicKey {
  const [, keyBits] = decodeSequence(der);
  if (!(keyBits instanceof BitString)) {
    throw new Error('der has no subjectPublicKey bit string');
  }
  const [modulus, exponent] = decodeSequence(keyBits.valueBlock.valueHexView);
  if (!(modulus instanceof Integer && exponent instanceof Integer)) {
    throw new Error('subjectPublicKey has no modulus and exponent');
  }
  return {
    modulus: OS2IP(modulus.valueBlock.valueHexView),
    exponent: OS2IP(exponent.valueBlock.valueHexView),
  };
}

/** Accepts both Base64 alphabets, line breaks and PEM delimiters. */
export function parseRsaPublicKey(text: string): RsaPublicKey {
  const base64Text = text
    .replace(/-----(BEGIN|END) PUBLIC KEY-----|[\s=]/g, '')
    .replaceAll('-', '+')
    .replaceAll('_', '/');
  try {
    return decodeSubjectPublicKeyInfo(base64nopad.decode(base64Text));
  } catch {
    throw new ProviderError(
      'auth',
      `rsaPublicKey of ${text.length} characters is not a Base64 X.509 RSA key`,
      { invalidField: 'rsaPublicKey' },
    );
  }
}

/**
 * RSAES-PKCS1-v1_5 (RFC 8017, section 7.2.1). The library's `PKCS1_KEM` takes
 * its padding from `crypto.getRandomValues`, which Hermes lacks.
 */
export function encryptWithRsa(
  { modulus, exponent }: RsaPublicKey,
  message: Uint8Array,
  random: RandomSource,
): Uint8Array {
  const blockLength = numberToVarBytesBE(modulus).length;
  const nonZeroPadding = random
    .getBytes(blockLength - message.length - 3)
    .map(byte => (byte % 255) + 1);
  const block = concatBytes(
    Uint8Array.of(0, 2),
    nonZeroPadding,
    Uint8Array.of(0),
    message,
  );
  return I2OSP(pow(OS2IP(block), exponent, modulus), blockLength);
}
