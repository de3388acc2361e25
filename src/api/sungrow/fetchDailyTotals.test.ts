import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { connectToSungrowServer } from '@test/servers/sungrowConnection';
import {
  buildSungrowDevice,
  buildSungrowHistoryRow,
} from '@test/servers/sungrowResponses';

afterEach(closeLoopbackServers);

it.each([
  [true, { consumptionKwh: 14, importKwh: 3.5, exportKwh: 20.7 }],
  [false, { consumptionKwh: null, importKwh: null, exportKwh: null }],
])('with hasMeter %s returns %j', async (hasMeter, expected) => {
  const { provider, request } = await connectToSungrowServer({
    dayRows: [
      buildSungrowHistoryRow('20260613', {
        p83022: '31200.0',
        p83118: '14000.0',
        p83102: '3500.0',
        p83072: '20700.0',
      }),
    ],
  });

  const totals = await provider.fetchDailyTotals(
    { ...request, hasMeter },
    '2026-06-12',
    '2026-06-14',
  );

  expect(totals).toEqual([
    { date: '2026-06-13', productionKwh: 31.2, ...expected },
  ]);
});

it('requests spans of at most 100 days that end today', async () => {
  const { server, provider, request } = await connectToSungrowServer({
    devices: [],
  });

  await provider.fetchDailyTotals(request, '2026-01-01', '2026-12-31');

  expect(server.listCalls('getDevicePointsDayMonthYearDataList')).toMatchObject(
    [
      { start_time: '20260101', end_time: '20260410' },
      { start_time: '20260411', end_time: '20260615' },
    ],
  );
});

it('sums the inverters when the plant has no day history', async () => {
  const devices = [buildSungrowDevice(1, 1), buildSungrowDevice(1, 2)];
  const { provider, request } = await connectToSungrowServer({
    devices,
    dayRows: devices.map(device =>
      buildSungrowHistoryRow('20260614', { ...device, p1: '10100.0' }),
    ),
  });

  const totals = await provider.fetchDailyTotals(
    request,
    '2026-06-14',
    '2026-06-14',
  );

  expect(totals).toMatchObject([{ productionKwh: 20.2 }]);
});
