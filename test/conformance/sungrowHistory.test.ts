import { maxBy, sumBy } from 'es-toolkit';

import { parseMinuteHistory } from '@/api/sungrow/historyResponses';
import { convertToReadings } from '@/api/sungrow/readings';
import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { connectToSungrowServer } from '@test/servers/sungrowConnection';
import {
  buildSungrowDevice,
  SUNGROW_PLANT_KEY,
} from '@test/servers/sungrowResponses';

import { readSampleJson } from './samples';
import { serveSample } from './sungrowSamples';

const MINUTE_ENDPOINT = 'getDevicePointMinuteDataList';

afterEach(closeLoopbackServers);

it('reads minute-history-full-day.json', async () => {
  const { provider, request } = await serveSample(
    MINUTE_ENDPOINT,
    'reconstructed/minute-history-full-day.json',
  );

  const readings = await provider.fetchHistory(
    request,
    '2022-02-08',
    '2022-02-08',
  );

  // The site is in Berlin, where 12:00 is 11:00 UTC in February.
  const noonReadings = readings.filter(({ ts }) =>
    ts.startsWith('2022-02-08T11'),
  );
  expect(readings).toHaveLength(288);
  expect(sumBy(readings, reading => reading.productionWh)).toBe(32_700);
  expect(sumBy(noonReadings, reading => reading.productionWh)).toBe(6700);
  expect(maxBy(readings, reading => reading.powerW)).toMatchObject({
    ts: '2022-02-08T12:45:00.000Z',
    powerW: 9982,
  });
});

it('reads minute-history-no-meter.json', async () => {
  const { provider, request } = await serveSample(
    MINUTE_ENDPOINT,
    'reconstructed/minute-history-no-meter.json',
  );

  const readings = await provider.fetchHistory(
    { ...request, hasMeter: false },
    '2022-02-09',
    '2022-02-09',
  );

  expect(readings).toMatchObject(
    Array(37).fill({ importWh: null, exportWh: null }),
  );
  expect(sumBy(readings, reading => reading.productionWh)).toBe(25_300);
});

it('detects no meter from the last row of minute-history-no-meter.json', async () => {
  const sample = readSampleJson(
    'sungrow',
    'reconstructed/minute-history-no-meter.json',
  );
  const row = sample.result_data['9100004_11_0_0'].at(-1);
  const { provider, request } = await connectToSungrowServer({
    devices: [buildSungrowDevice(14)],
    realTimeRows: [
      { ...row, ps_key: SUNGROW_PLANT_KEY, device_time: row.time_stamp },
    ],
  });

  expect((await provider.fetchCurrent(request)).hasMeter).toBe(false);
});

it('reads the 10-minute rows of minute-history-inverter.json', () => {
  const rows = parseMinuteHistory(
    readSampleJson('sungrow', 'document-examples/minute-history-inverter.json'),
    'UTC',
  );

  const readings = convertToReadings(rows, false);

  expect(rows).toHaveLength(18);
  expect(readings[0]?.powerW).toBe(626);
  expect(maxBy(readings, reading => reading.powerW)).toMatchObject({
    ts: '2021-11-22T10:10:00.000Z',
    powerW: 3775,
  });
});

it('reads day-history.json', async () => {
  const { provider, request } = await serveSample(
    'getDevicePointsDayMonthYearDataList',
    'reconstructed/day-history.json',
  );

  const totals = await provider.fetchDailyTotals(
    request,
    '2022-02-04',
    '2022-02-09',
  );

  expect(totals.map(total => total.productionKwh)).toEqual([
    33.8, 37.6, 38.3, 25.2, 32.7, 56.1,
  ]);
  expect(totals[0]).toMatchObject({
    date: '2022-02-04',
    consumptionKwh: null,
    importKwh: null,
    exportKwh: null,
  });
});
