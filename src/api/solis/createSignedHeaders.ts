import { hmac } from '@noble/hashes/hmac.js';
import { md5, sha1 } from '@noble/hashes/legacy.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';

/** SolisCloud answers HTTP 403 when the signed value includes a charset. */
const CONTENT_TYPE = 'application/json';

export interface SigningKey {
  keyId: string;
  keySecret: string;
}

interface UnsignedRequest extends SigningKey {
  /** With its leading slash. */
  path: string;
  body: string;
  timeMs: number;
}

export function createSignedHeaders({
  keyId,
  keySecret,
  path,
  body,
  timeMs,
}: UnsignedRequest): Record<string, string> {
  const contentMd5 = base64.encode(md5(utf8ToBytes(body)));
  const date = new Date(timeMs).toUTCString();
  const message = ['POST', contentMd5, CONTENT_TYPE, date, path].join('\n');
  const signature = hmac(sha1, utf8ToBytes(keySecret), utf8ToBytes(message));

  return {
    'Content-MD5': contentMd5,
    'Content-Type': CONTENT_TYPE,
    Date: date,
    Authorization: `API ${keyId}:${base64.encode(signature)}`,
  };
}
