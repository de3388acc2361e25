import { randomBytes, randomUUID } from 'node:crypto';

import { solisBrand } from '@/api/solis/brand';
import { TEST_NOW } from '@test/builders';

import { SOLIS_PLANT_ID } from './solisResponses';
import { SOLIS_CREDENTIALS, startSolisServer } from './solisServer';

export const SOLIS_REQUEST = {
  credentials: SOLIS_CREDENTIALS,
  tokenStore: { readToken: async () => null, writeToken: async () => {} },
  plantId: SOLIS_PLANT_ID,
  timeZone: 'Europe/Berlin',
  hasMeter: true,
};

/** Starts the stand-in and creates the real client for it, with its clock at TEST_NOW. */
export async function connectToSolisServer(
  state?: Parameters<typeof startSolisServer>[0],
  timeoutMs?: number,
) {
  const server = await startSolisServer(state);
  const provider = solisBrand.createProvider({
    clock: { getNowMs: () => Date.parse(TEST_NOW) },
    random: { createId: randomUUID, getBytes: randomBytes },
    baseUrl: server.baseUrl,
    requestIntervalMs: 0,
    timeoutMs,
  });
  return { server, provider };
}
