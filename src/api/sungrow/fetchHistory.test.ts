import { range } from 'es-toolkit';
import { DateTime } from 'luxon';

import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { connectToSungrowServer } from '@test/servers/sungrowConnection';
import {
  buildSungrowBody,
  buildSungrowHistoryRow,
  buildSungrowPlant,
} from '@test/servers/sungrowResponses';

const ENDPOINT = 'getDevicePointMinuteDataList';
const DATE = '2026-06-14';

/** A constant 1,200 W, which is 100 Wh per interval, from midnight in Berlin. */
function buildMinuteRows(date: string, intervalCount: number) {
  const midnight = DateTime.fromISO(date, { zone: 'Europe/Berlin' });
  return range(intervalCount + 1).map(index =>
    buildSungrowHistoryRow(
      midnight.plus({ minutes: index * 5 }).toFormat('yyyyMMddHHmmss'),
      { p83033: '1200.0', p83022: String(index * 100) },
    ),
  );
}

afterEach(closeLoopbackServers);

it.each([
  [288, DATE],
  [276, '2026-03-29'],
  [300, '2025-10-26'],
])('returns %i readings of 100 Wh on %s', async (intervalCount, date) => {
  const { provider, request } = await connectToSungrowServer({
    minuteRows: buildMinuteRows(date, intervalCount),
  });

  const readings = await provider.fetchHistory(request, date, date);

  expect(readings.map(reading => reading.productionWh)).toEqual(
    Array(intervalCount).fill(100),
  );
});

it('requests a day in 8 windows', async () => {
  const { server, provider, request } = await connectToSungrowServer();

  await provider.fetchHistory(request, DATE, DATE);

  expect(server.listCalls(ENDPOINT)).toHaveLength(8);
});

it('requests only the windows after `since`', async () => {
  const { server, provider, request } = await connectToSungrowServer();

  await provider.fetchHistory(
    { ...request, since: '2026-06-15T10:45:00.000Z' },
    '2026-06-15',
    '2026-06-15',
  );

  expect(server.listCalls(ENDPOINT)).toMatchObject([
    { start_time_stamp: '20260615124500' },
  ]);
});

it('ends the last window at the current time', async () => {
  const { server, provider, request } = await connectToSungrowServer();

  await provider.fetchHistory(request, '2026-06-15', '2026-06-16');

  expect(server.listCalls(ENDPOINT).at(-1)?.end_time_stamp).toBe(
    '20260615130000',
  );
});

it("requests the site's day in the plant's zone", async () => {
  const { server, provider, request } = await connectToSungrowServer({
    plants: [buildSungrowPlant({ ps_current_time_zone: 'GMT+8' })],
  });

  await provider.fetchHistory(request, DATE, DATE);

  expect(server.listCalls(ENDPOINT)[0]?.start_time_stamp).toBe(
    '20260614060000',
  );
});

it('loads the whole day from a service with a 2-hour limit', async () => {
  const { provider, request } = await connectToSungrowServer({
    maxWindowMinutes: 120,
    minuteRows: buildMinuteRows(DATE, 288),
  });

  expect(await provider.fetchHistory(request, DATE, DATE)).toHaveLength(288);
});

it('stops after halving the window twice', async () => {
  const { server, provider, request } = await connectToSungrowServer({
    maxWindowMinutes: 0,
  });

  await expect(
    provider.fetchHistory(request, DATE, DATE),
  ).rejects.toMatchObject({ kind: 'invalid_response' });
  expect(server.listCalls(ENDPOINT)).toHaveLength(3);
});

it.each([[{}], [[]], [null]])(
  'reads result_data %j as no readings',
  async data => {
    const { provider, request } = await connectToSungrowServer({
      responses: { [ENDPOINT]: { body: buildSungrowBody(data) } },
    });

    expect(await provider.fetchHistory(request, DATE, DATE)).toEqual([]);
  },
);
