import { createHash, createHmac } from 'node:crypto';

import { TEST_NOW } from '@test/builders';

import type { LoopbackRequest, LoopbackResponse } from './loopbackServer';
import { startLoopbackServer } from './loopbackServer';
import type { SolisFields } from './solisResponses';
import { buildSolisBody, buildSolisStation } from './solisResponses';

const MAX_CLOCK_SKEW_MS = 15 * 60_000;

export const SOLIS_CREDENTIALS = {
  keyId: '1300555000111222333',
  keySecret: 'feedc0de5011500aa11bb22cc33dd44e',
};

/** Synthetic: the body of a real HTTP 403 is undocumented. */
export const SOLIS_AUTH_MESSAGE = 'appid invalid';

interface SolisServerState {
  nowMs: number;
  credentials: typeof SOLIS_CREDENTIALS;
  stations: SolisFields[];
  dayPointsByDate: Record<string, SolisFields[]>;
  monthRows: SolisFields[];
  /** By endpoint name. Replaces the response to a correctly signed request. */
  responses: Record<string, LoopbackResponse>;
}

/** Uses node:crypto, so that it shares no code with the client's signing. */
function hasValidSignature(
  { method, path, headers, body }: LoopbackRequest,
  { keyId, keySecret }: SolisServerState['credentials'],
): boolean {
  const bodyMd5 = createHash('md5').update(body).digest('base64');
  const signature = createHmac('sha1', keySecret)
    .update(`${method}\n${bodyMd5}\n${headers['content-type']}\n`)
    .update(`${headers.date}\n${path}`)
    .digest('base64');
  return (
    headers['content-md5'] === bodyMd5 &&
    headers.authorization === `API ${keyId}:${signature}`
  );
}

function selectData(endpoint: string, body: string, state: SolisServerState) {
  const { id, pageNo, pageSize, time, month } = JSON.parse(body);
  if (endpoint === 'userStationList') {
    const offset = (pageNo - 1) * pageSize;
    const records = state.stations.slice(offset, offset + pageSize);
    return { page: { records, total: state.stations.length } };
  }

  const station = state.stations.find(candidate => candidate.id === id);
  if (!station) return null;
  switch (endpoint) {
    case 'stationDetail':
      return station;
    case 'stationDay':
      return state.dayPointsByDate[time] ?? null;
    case 'stationMonth':
      return state.monthRows.filter(row =>
        String(row.dateStr).startsWith(month),
      );
    default:
      return null;
  }
}

function createResponse(
  request: LoopbackRequest,
  state: SolisServerState,
): LoopbackResponse {
  if (!hasValidSignature(request, state.credentials)) {
    return { status: 403, body: { message: SOLIS_AUTH_MESSAGE } };
  }
  const clockSkewMs = Date.parse(request.headers.date ?? '') - state.nowMs;
  if (Math.abs(clockSkewMs) > MAX_CLOCK_SKEW_MS) return { status: 408 };

  const endpoint = request.path.replace('/v1/api/', '');
  return (
    state.responses[endpoint] ?? {
      body: buildSolisBody(selectData(endpoint, request.body, state)),
    }
  );
}

/** A SolisCloud stand-in. A test can change `state` between requests. */
export async function startSolisServer(
  overrides: Partial<SolisServerState> = {},
) {
  const state: SolisServerState = {
    nowMs: Date.parse(TEST_NOW),
    credentials: SOLIS_CREDENTIALS,
    stations: [buildSolisStation()],
    dayPointsByDate: {},
    monthRows: [],
    responses: {},
    ...overrides,
  };
  const server = await startLoopbackServer(request => ({
    headers: { date: new Date(state.nowMs).toUTCString() },
    ...createResponse(request, state),
  }));
  return { ...server, state };
}
