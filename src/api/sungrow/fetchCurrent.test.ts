import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { connectToSungrowServer } from '@test/servers/sungrowConnection';
import {
  buildSungrowDevice,
  buildSungrowError,
  buildSungrowHistoryRow,
  buildSungrowPlant,
  buildSungrowPoints,
  buildSungrowRealTimeBody,
} from '@test/servers/sungrowResponses';

afterEach(closeLoopbackServers);

it('rejects a plant of another account', async () => {
  const { provider, request } = await connectToSungrowServer();

  await expect(
    provider.testConnection({ ...request, plantId: '1' }),
  ).rejects.toMatchObject({ kind: 'plant_not_found' });
});

it.each([
  ['GMT+2', '2026-06-15T10:55:00.000Z'],
  ['GMT+8', '2026-06-15T04:55:00.000Z'],
  ['GMT', '2026-06-15T12:55:00.000Z'],
  ['GMT+5.5', '2026-06-15T07:25:00.000Z'],
  ['GMT-03:30', '2026-06-15T16:25:00.000Z'],
  [null, '2026-06-15T10:55:00.000Z'],
])('reads 12:55 in the plant zone %s as %s', async (zone, expectedTs) => {
  const { provider, request } = await connectToSungrowServer({
    plants: [buildSungrowPlant({ ps_current_time_zone: zone })],
  });

  expect((await provider.fetchCurrent(request)).ts).toBe(expectedTs);
});

it("selects the plant's row in a response for several plants", async () => {
  const body = buildSungrowRealTimeBody([
    buildSungrowPoints({ ps_key: '1_11_0_0', p83033: '100.0' }),
    buildSungrowPoints(),
  ]);
  const { provider, request } = await connectToSungrowServer({
    responses: { getDeviceRealTimeData: { body } },
  });

  expect((await provider.fetchCurrent(request)).powerW).toBe(4200);
});

it('reads an unmetered plant whose key has no day history', async () => {
  const { provider, request } = await connectToSungrowServer({
    devices: [buildSungrowDevice(1)],
    realTimeRows: [buildSungrowPoints({ p83102: null, p83072: null })],
    responses: {
      getDevicePointsDayMonthYearDataList: { body: buildSungrowError('010') },
    },
  });

  expect((await provider.fetchCurrent(request)).hasMeter).toBe(false);
});

it('takes battery and grid power from the hybrid inverter', async () => {
  const inverter = buildSungrowDevice(14);
  const { provider, request } = await connectToSungrowServer({
    devices: [inverter],
    realTimeRows: [
      buildSungrowPoints({ p83252: '0.64' }),
      { ...inverter, p13126: '2000.0', p13121: '650.0' },
    ],
  });

  expect(await provider.fetchCurrent(request)).toMatchObject({
    batteryPowerW: 2000,
    batterySocPct: 64,
    gridPowerW: -650,
  });
});

describe('meter detection', () => {
  const zeroCounters = { p83102: '0.0', p83072: '0.0' };
  const unmeteredPlant = {
    devices: [buildSungrowDevice(14)],
    realTimeRows: [buildSungrowPoints(zeroCounters)],
    dayRows: [buildSungrowHistoryRow('20260614', zeroCounters)],
  };

  it.each([null, '0.0'])(
    'finds no meter when the grid counters stay %p',
    async value => {
      const { provider, request } = await connectToSungrowServer({
        ...unmeteredPlant,
        realTimeRows: [buildSungrowPoints({ p83102: value, p83072: value })],
      });

      expect((await provider.fetchCurrent(request)).hasMeter).toBe(false);
    },
  );

  it.each([
    [
      'a lifetime counter',
      {
        realTimeRows: [
          buildSungrowPoints({ ...zeroCounters, p83105: '910000.0' }),
        ],
      },
    ],
    ['the device list', { devices: [buildSungrowDevice(7)] }],
    [
      "yesterday's import",
      { dayRows: [buildSungrowHistoryRow('20260614', { p83102: '3100.0' })] },
    ],
  ])(
    "finds a meter through %s while today's counters are 0",
    async (_name, evidence) => {
      const { provider, request } = await connectToSungrowServer({
        ...unmeteredPlant,
        ...evidence,
      });

      expect((await provider.fetchCurrent(request)).hasMeter).toBe(true);
    },
  );

  it('needs one request for the second refresh', async () => {
    const { server, provider, request } =
      await connectToSungrowServer(unmeteredPlant);
    await provider.fetchCurrent(request);
    server.state.calls = [];

    await provider.fetchCurrent(request);

    expect(server.state.calls).toHaveLength(1);
  });
});
