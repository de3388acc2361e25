import { randomBytes, randomUUID } from 'node:crypto';

import type { Credentials, HistoryRequest } from '@/api/InverterProvider';
import { sungrowBrand } from '@/api/sungrow/brand';
import { TEST_NOW } from '@test/builders';

import { SUNGROW_PLANT_ID } from './sungrowResponses';
import { startSungrowServer, SUNGROW_CREDENTIALS } from './sungrowServer';

/** Each request has its own token store. */
export function buildSungrowRequest(
  credentialOverrides: Credentials = {},
  initialToken: string | null = null,
): HistoryRequest {
  let storedToken = initialToken;
  return {
    credentials: { ...SUNGROW_CREDENTIALS, ...credentialOverrides },
    tokenStore: {
      readToken: async () => storedToken,
      writeToken: async token => {
        storedToken = token;
      },
    },
    plantId: SUNGROW_PLANT_ID,
    timeZone: 'Europe/Berlin',
    hasMeter: true,
  };
}

/** Starts the stand-in and creates the real client for it, with its clock at TEST_NOW. */
export async function connectToSungrowServer(
  state?: Parameters<typeof startSungrowServer>[0],
  timeoutMs?: number,
) {
  const server = await startSungrowServer(state);
  const provider = sungrowBrand.createProvider({
    clock: { getNowMs: () => Date.parse(TEST_NOW) },
    random: {
      createId: randomUUID,
      getBytes: byteCount => Uint8Array.from(randomBytes(byteCount)),
    },
    baseUrl: server.baseUrl,
    requestIntervalMs: 0,
    timeoutMs,
  });
  return { server, provider, request: buildSungrowRequest() };
}
