import { range } from 'es-toolkit';

import { closeLoopbackServers } from '@test/servers/loopbackServer';
import {
  connectToSolisServer,
  SOLIS_REQUEST,
} from '@test/servers/solisConnection';
import {
  buildSolisBody,
  buildSolisDayPoint,
  buildSolisMonthRow,
  buildSolisStation,
} from '@test/servers/solisResponses';

const SKEWED_SERVER_TIME_MS = Date.parse('2026-06-15T14:00:00Z');

afterEach(closeLoopbackServers);

function buildStations(stationCount: number) {
  return range(stationCount).map(index =>
    buildSolisStation({ id: String(index) }),
  );
}

it('signs requests so that the server accepts them', async () => {
  const { provider } = await connectToSolisServer();

  expect(await provider.testConnection(SOLIS_REQUEST)).toMatchObject({
    powerW: 4200,
  });
});

it('trims pasted keys', async () => {
  const { provider } = await connectToSolisServer({
    credentials: { keyId: '42', keySecret: 'abc' },
  });
  const credentials = { keyId: ' 42\n', keySecret: 'abc ' };

  expect(
    await provider.listPlants({ ...SOLIS_REQUEST, credentials }),
  ).toHaveLength(1);
});

it('corrects clock skew from the Date header', async () => {
  const { provider } = await connectToSolisServer({
    nowMs: SKEWED_SERVER_TIME_MS,
  });

  expect(await provider.fetchCurrent(SOLIS_REQUEST)).toMatchObject({
    powerW: 4200,
  });
});

it('keeps the clock correction for later requests', async () => {
  const { provider, server } = await connectToSolisServer({
    nowMs: SKEWED_SERVER_TIME_MS,
  });

  await provider.fetchCurrent(SOLIS_REQUEST);
  await provider.fetchCurrent(SOLIS_REQUEST);

  expect(server.requests).toHaveLength(3);
});

it('lists the stations of every page', async () => {
  const { provider } = await connectToSolisServer({
    stations: buildStations(130),
  });

  expect(await provider.listPlants(SOLIS_REQUEST)).toHaveLength(130);
});

it('stops paging when the server repeats a page', async () => {
  const body = buildSolisBody({ page: { records: buildStations(100) } });
  const { provider } = await connectToSolisServer({
    responses: { userStationList: { body } },
  });

  expect(await provider.listPlants(SOLIS_REQUEST)).toHaveLength(100);
});

it('passes the connection test despite an empty station list', async () => {
  const body = buildSolisBody({ page: { records: [] } });
  const { provider } = await connectToSolisServer({
    responses: { userStationList: { body } },
  });

  expect(await provider.testConnection(SOLIS_REQUEST)).toMatchObject({
    powerW: 4200,
  });
});

it('fetches history across a date without data', async () => {
  const { provider } = await connectToSolisServer({
    dayPointsByDate: {
      '2026-06-12': [buildSolisDayPoint()],
      '2026-06-14': [buildSolisDayPoint()],
    },
  });

  const readings = await provider.fetchHistory(
    SOLIS_REQUEST,
    '2026-06-12',
    '2026-06-14',
  );

  expect(readings.map(({ ts }) => ts)).toEqual([
    '2026-06-12T10:00:00.000Z',
    '2026-06-14T10:00:00.000Z',
  ]);
});

it('returns the site-local day when the portal uses another time zone', async () => {
  const points = ['05:00:00', '18:00:00'].map(timeStr =>
    buildSolisDayPoint({ timeStr }),
  );
  const { provider } = await connectToSolisServer({
    stations: [buildSolisStation({ timeZoneStandardId: 'Asia/Shanghai' })],
    dayPointsByDate: { '2026-06-13': points, '2026-06-14': points },
  });
  await provider.fetchCurrent(SOLIS_REQUEST);

  const readings = await provider.fetchHistory(
    SOLIS_REQUEST,
    '2026-06-13',
    '2026-06-13',
  );

  expect(readings.map(({ ts }) => ts)).toEqual([
    '2026-06-13T10:00:00.000Z',
    '2026-06-13T21:00:00.000Z',
  ]);
});

it.each([
  ['after the last report', 'Europe/Helsinki'],
  ['before `since`', 'Europe/London'],
])('requests no portal date %s', async (_title, timeZoneStandardId) => {
  const { server, provider } = await connectToSolisServer({
    stations: [buildSolisStation({ timeZoneStandardId })],
  });
  await provider.fetchCurrent(SOLIS_REQUEST);
  server.requests.length = 0;

  await provider.fetchHistory(
    { ...SOLIS_REQUEST, since: '2026-06-15T10:45:00.000Z' },
    '2026-06-15',
    '2026-06-15',
  );

  expect(server.requests).toHaveLength(1);
});

it('returns only the daily totals of the requested dates', async () => {
  const dates = ['2026-05-30', '2026-05-31', '2026-06-01', '2026-06-02'];
  const { provider } = await connectToSolisServer({
    monthRows: dates.map(dateStr => buildSolisMonthRow({ dateStr })),
  });

  const days = await provider.fetchDailyTotals(
    SOLIS_REQUEST,
    '2026-05-31',
    '2026-06-01',
  );

  expect(days.map(({ date }) => date)).toEqual(['2026-05-31', '2026-06-01']);
});

it('fetches 90 days of daily totals in 4 requests', async () => {
  const { provider, server } = await connectToSolisServer();

  await provider.fetchDailyTotals(SOLIS_REQUEST, '2026-03-18', '2026-06-15');

  expect(server.requests).toHaveLength(4);
});
