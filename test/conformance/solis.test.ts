import { maxBy, sumBy } from 'es-toolkit';

import {
  calculateSelfConsumptionPct,
  calculateSelfSufficiencyPct,
} from '@/domain/energy/ratios';
import { closeLoopbackServers } from '@test/servers/loopbackServer';
import {
  connectToSolisServer,
  SOLIS_REQUEST,
} from '@test/servers/solisConnection';
import { buildSolisBody } from '@test/servers/solisResponses';

import { readSampleJson, readSampleText } from './samples';

const REQUEST = { ...SOLIS_REQUEST, timeZone: 'Africa/Harare' };

afterEach(closeLoopbackServers);

async function serveSample(endpoint: string, fileName: string) {
  const body = fileName.endsWith('.data.json')
    ? buildSolisBody(readSampleJson('solis', fileName))
    : readSampleText('solis', fileName);
  const { provider } = await connectToSolisServer({
    responses: { [endpoint]: { body } },
  });
  return provider;
}

async function fetchCurrent(fileName: string) {
  const provider = await serveSample('stationDetail', fileName);
  return provider.fetchCurrent(REQUEST);
}

describe('station list', () => {
  it.each([
    [
      'hybrid-userStationList.json',
      [{ id: '1298491919410000101', capacityKwp: 5.6 }],
    ],
    ['empty-userStationList.json', []],
  ])('lists the plants of %s', async (fileName, expectedPlants) => {
    const provider = await serveSample('userStationList', fileName);

    expect(await provider.listPlants(REQUEST)).toMatchObject(expectedPlants);
  });
});

describe('current state', () => {
  it('reads the hybrid station', async () => {
    expect(await fetchCurrent('hybrid-stationDetail.json')).toEqual({
      ts: '2026-10-14T16:17:31.589Z',
      powerW: 7,
      loadPowerW: 440,
      gridPowerW: 0,
      batteryPowerW: -460,
      batterySocPct: 61,
      hasMeter: true,
      todayTotals: {
        productionKwh: 23.2,
        consumptionKwh: 21.62,
        importKwh: 0.42,
        exportKwh: 0,
      },
    });
  });

  it('reads the station without a meter', async () => {
    expect(await fetchCurrent('no-meter-stationDetail.data.json')).toEqual({
      ts: '2025-10-26T08:36:46.517Z',
      powerW: 32,
      loadPowerW: null,
      gridPowerW: null,
      batteryPowerW: null,
      batterySocPct: null,
      hasMeter: false,
      todayTotals: {
        productionKwh: 0,
        consumptionKwh: null,
        importKwh: null,
        exportKwh: null,
      },
    });
  });

  it.each([
    ['hybrid-stationDetail.json', [100, expect.closeTo(98.06)]],
    ['no-meter-stationDetail.data.json', [null, null]],
  ])('gives the ratios of %s', async (fileName, expectedRatios) => {
    const { todayTotals } = await fetchCurrent(fileName);

    expect([
      calculateSelfConsumptionPct(todayTotals),
      calculateSelfSufficiencyPct(todayTotals),
    ]).toEqual(expectedRatios);
  });

  it.each([
    ['error-daily-quota.json', 'rate_limited'],
    ['error-code-1.json', 'unreachable'],
  ])('reports %s as %s with its message', async (fileName, kind) => {
    await expect(fetchCurrent(fileName)).rejects.toMatchObject({
      kind,
      providerMessage: readSampleJson('solis', fileName).msg,
    });
  });
});

describe('day series', () => {
  async function fetchHybridDay() {
    const provider = await serveSample('stationDay', 'hybrid-stationDay.json');
    return provider.fetchHistory(REQUEST, '2026-10-14', '2026-10-14');
  }

  it('has 220 readings from local midnight', async () => {
    const readings = await fetchHybridDay();

    expect(readings).toHaveLength(220);
    expect(readings.at(0)?.ts).toBe('2026-10-13T22:00:00.000Z');
    expect(readings.at(-1)?.ts).toBe('2026-10-14T16:15:00.000Z');
  });

  it('peaks at 12:40 local time', async () => {
    expect(
      maxBy(await fetchHybridDay(), reading => reading.powerW),
    ).toMatchObject({ ts: '2026-10-14T10:40:00.000Z', powerW: 5899 });
  });

  it.each([
    ['productionWh', 23_026.75],
    ['consumptionWh', 21_203.75],
    ['importWh', 299.42],
    ['exportWh', 0],
  ] as const)('sums %s to %d', async (field, expectedWh) => {
    expect(
      sumBy(await fetchHybridDay(), reading => reading[field] ?? NaN),
    ).toBeCloseTo(expectedWh);
  });

  it("exports all production in the maker's example", async () => {
    const provider = await serveSample(
      'stationDay',
      'document-example-stationDay.json',
    );

    const readings = await provider.fetchHistory(
      { ...REQUEST, timeZone: 'Asia/Shanghai' },
      '2023-05-26',
      '2023-05-26',
    );

    expect(readings).toMatchObject([
      { ts: '2023-05-25T23:25:00.000Z', powerW: 77, exportWh: 77 / 12 },
      { ts: '2023-05-25T23:30:00.000Z', powerW: 78, exportWh: 78 / 12 },
      { ts: '2023-05-25T23:35:00.000Z', powerW: 79, exportWh: 79 / 12 },
    ]);
  });
});

describe('daily totals', () => {
  async function fetchHybridMonth() {
    const provider = await serveSample(
      'stationMonth',
      'hybrid-stationMonth.json',
    );
    return provider.fetchDailyTotals(REQUEST, '2026-10-01', '2026-10-31');
  }

  it('has 14 days from the first of the month', async () => {
    const days = await fetchHybridMonth();

    expect(days).toHaveLength(14);
    expect(days[0]).toEqual({
      date: '2026-10-01',
      productionKwh: 16.8,
      consumptionKwh: 16.93,
      importKwh: 3.13,
      exportKwh: 0,
    });
  });

  it.each([
    ['productionKwh', 272.9],
    ['consumptionKwh', 270.8],
    ['importKwh', 5.9],
    ['exportKwh', 0],
  ] as const)('sums %s to %d', async (field, expectedKwh) => {
    expect(
      sumBy(await fetchHybridMonth(), day => day[field] ?? NaN),
    ).toBeCloseTo(expectedKwh);
  });

  it("omits the all-zero row of the maker's example", async () => {
    const provider = await serveSample(
      'stationMonth',
      'document-example-stationMonth.json',
    );

    expect(
      await provider.fetchDailyTotals(REQUEST, '2023-06-01', '2023-06-30'),
    ).toMatchObject([{ date: '2023-06-30', productionKwh: 44.9 }]);
  });
});
