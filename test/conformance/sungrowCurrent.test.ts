import {
  calculateSelfConsumptionPct,
  calculateSelfSufficiencyPct,
} from '@/domain/energy/ratios';
import { closeLoopbackServers } from '@test/servers/loopbackServer';
import { buildSungrowPlant } from '@test/servers/sungrowResponses';

import { serveSample } from './sungrowSamples';

async function fetchCurrentFromSample(samplePath: string, state = {}) {
  const { provider, request } = await serveSample(
    'getDeviceRealTimeData',
    samplePath,
    state,
  );
  return provider.fetchCurrent(request);
}

afterEach(closeLoopbackServers);

it('reads realtime-plant.json', async () => {
  const reading = await fetchCurrentFromSample(
    'document-examples/realtime-plant.json',
    {
      plants: [buildSungrowPlant({ ps_current_time_zone: 'GMT+8' })],
    },
  );

  expect(reading).toMatchObject({
    ts: '2024-11-27T07:15:00.000Z',
    powerW: 9276,
    todayTotals: {
      productionKwh: 108.5,
      consumptionKwh: null,
      importKwh: null,
      exportKwh: null,
    },
  });
});

it('reads realtime-metered.json', async () => {
  const { powerW, todayTotals } = await fetchCurrentFromSample(
    'reconstructed/realtime-metered.json',
  );

  expect(powerW).toBe(801);
  expect(todayTotals).toEqual({
    productionKwh: 20.2,
    consumptionKwh: 21,
    importKwh: 10.1,
    exportKwh: 9.3,
  });
  expect(calculateSelfConsumptionPct(todayTotals)).toBeCloseTo(54, 1);
  expect(calculateSelfSufficiencyPct(todayTotals)).toBeCloseTo(51.9, 1);
});

it('reads realtime-battery.json', async () => {
  const { todayTotals, ...flows } = await fetchCurrentFromSample(
    'reconstructed/realtime-battery.json',
  );

  expect(flows).toMatchObject({ powerW: 0, batterySocPct: 0 });
  expect(todayTotals).toEqual({
    productionKwh: 4.3,
    consumptionKwh: 8,
    importKwh: 3.2,
    exportKwh: 0,
  });
  expect(calculateSelfConsumptionPct(todayTotals)).toBe(100);
  expect(calculateSelfSufficiencyPct(todayTotals)).toBeCloseTo(60);
});

it('reads realtime-hybrid-inverter.json', async () => {
  const { todayTotals, ...flows } = await fetchCurrentFromSample(
    'reconstructed/realtime-hybrid-inverter.json',
  );

  expect(flows).toMatchObject({
    powerW: 0,
    loadPowerW: 712,
    gridPowerW: 0,
    batteryPowerW: -854,
    batterySocPct: 79.1,
  });
  expect(todayTotals).toMatchObject({
    productionKwh: 89.2,
    importKwh: 0,
    exportKwh: 55,
  });
  expect(calculateSelfConsumptionPct(todayTotals)).toBeCloseTo(38.3, 1);
});

it('returns no reading for realtime-wrong-device-type.json', async () => {
  await expect(
    fetchCurrentFromSample('captured/realtime-wrong-device-type.json'),
  ).rejects.toMatchObject({ kind: 'invalid_response' });
});
