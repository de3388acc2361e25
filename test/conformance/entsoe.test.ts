import { readdirSync } from 'node:fs';

import { createEntsoeProvider } from '@/api/entsoe/createEntsoeProvider';
import { parsePriceDocument } from '@/api/entsoe/parsePriceDocument';
import { catchProviderError } from '@test/catchProviderError';
import {
  closeLoopbackServers,
  startLoopbackServer,
} from '@test/servers/loopbackServer';

import { getSamplePath, readSampleJson, readSampleText } from './samples';

const AUTH_FAILURE_SAMPLE = 'ack-http-401-authentication-failed';

/** Covers the only sample that has series but no day-ahead price. */
const DEFAULT_PERIOD = {
  start: '2024-07-27T00:00:00.000Z',
  end: '2024-07-30T00:00:00.000Z',
};

/** Extends the requested period, so that clipping cannot hide a surplus price. */
const MARGIN_MS = 2 * 24 * 3_600_000;

const sampleNames = readdirSync(getSamplePath('entsoe'))
  .filter(fileName => fileName.endsWith('.xml'))
  .map(fileName => fileName.replace('.xml', ''))
  .filter(name => name !== AUTH_FAILURE_SAMPLE);

afterEach(closeLoopbackServers);

function readExpectedPoints(name: string) {
  const rows: (typeof DEFAULT_PERIOD)[] = readSampleJson(
    'entsoe',
    `${name}.expected.json`,
  );
  return rows.map(row => ({
    ...row,
    start: new Date(row.start).toISOString(),
    end: new Date(row.end).toISOString(),
  }));
}

async function fetchSample(name: string, status: number) {
  const body = readSampleText('entsoe', `${name}.xml`);
  const { baseUrl } = await startLoopbackServer(() => ({ status, body }));
  const expectedPoints = readExpectedPoints(name);
  const { start } = expectedPoints.at(0) ?? DEFAULT_PERIOD;
  const { end } = expectedPoints.at(-1) ?? DEFAULT_PERIOD;

  return createEntsoeProvider({ baseUrl }).fetchPrices({
    token: 'test-token',
    zone: '10Y1001A1001A82H',
    start: new Date(Date.parse(start) - MARGIN_MS).toISOString(),
    end: new Date(Date.parse(end) + MARGIN_MS).toISOString(),
  });
}

it.each(sampleNames)('returns the expected prices for %s', async name => {
  expect(await fetchSample(name, 200)).toMatchObject(readExpectedPoints(name));
});

it('reports HTTP 401 as auth', async () => {
  await expect(fetchSample(AUTH_FAILURE_SAMPLE, 401)).rejects.toMatchObject({
    kind: 'auth',
  });
});

it('recognizes the authentication failure from its body alone', () => {
  const xml = readSampleText('entsoe', `${AUTH_FAILURE_SAMPLE}.xml`);

  expect(catchProviderError(() => parsePriceDocument(xml))).toMatchObject({
    kind: 'auth',
  });
});
