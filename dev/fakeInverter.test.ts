import { meanBy, sum, sumBy } from 'es-toolkit';

import { estimateMonthlyYield } from '@/domain/forecast/estimateMonthlyYield';

import { createFakeInverter, DEFAULT_INSTALLATION } from './fakeInverter';
import { PLANTS } from './inverter/plants';
import { createSwitches } from './switches';
import { TEST_LOGINS } from './testLogins';

function setUpInverter({
  now = '2026-05-18T12:07:00Z',
  plant = PLANTS.battery,
} = {}) {
  const switches = createSwitches();
  const clock = { getNowMs: () => Date.parse(now) };
  const request = {
    credentials: TEST_LOGINS.solis,
    tokenStore: { readToken: jest.fn(), writeToken: jest.fn() },
    plantId: plant.id,
    timeZone: 'Europe/Berlin',
    hasMeter: true,
  };
  return {
    inverter: createFakeInverter({ brand: 'solis', clock, switches }),
    request,
    switches,
  };
}

it('produces within 5% of the forecast over two years', async () => {
  const { inverter, request } = setUpInverter();
  const forecastKwh = sum(
    estimateMonthlyYield({ ...DEFAULT_INSTALLATION, capacityKwp: 9.8 }),
  );

  const days = await inverter.fetchDailyTotals(
    request,
    '2024-01-01',
    '2025-12-31',
  );

  const yearlyKwh = meanBy(days, day => day.productionKwh) * 365;
  expect(yearlyKwh / forecastKwh).toBeCloseTo(1, 1);
});

it('balances the energy of a day', async () => {
  const { inverter, request } = setUpInverter({ plant: PLANTS.noBattery });

  const [day] = await inverter.fetchDailyTotals(
    request,
    '2026-05-15',
    '2026-05-15',
  );

  expect(day.productionKwh + day.importKwh).toBeCloseTo(
    day.consumptionKwh + day.exportKwh,
  );
});

it("reports the sum of today's readings as today's production", async () => {
  const { inverter, request } = setUpInverter();

  const { todayTotals } = await inverter.fetchCurrent(request);
  const readings = await inverter.fetchHistory(
    request,
    '2026-05-18',
    '2026-05-19',
  );

  expect(todayTotals.productionKwh).toBeCloseTo(
    sumBy(readings, reading => reading.productionWh) / 1000,
  );
});

it.each([
  ['a 23-hour day', '2026-03-29', 276],
  ['a 25-hour day', '2025-10-26', 300],
  ['an outage day', '2026-05-06', 0],
  ['the day after an outage', '2026-05-07', 96],
])('returns the readings of %s', async (_case, date, expectedCount) => {
  const { inverter, request } = setUpInverter();

  expect(await inverter.fetchHistory(request, date, date)).toHaveLength(
    expectedCount,
  );
});

it('reports the previous evening before sunrise when the plant has no meter', async () => {
  const { inverter, request } = setUpInverter({
    now: '2026-05-18T01:00:00Z',
    plant: PLANTS.noMeter,
  });

  const { ts } = await inverter.fetchCurrent(request);

  expect(ts).toMatch(/^2026-05-17T18:/);
});

it('reports a 2.5-hour-old reading when switched to stale', async () => {
  const { inverter, request, switches } = setUpInverter();
  switches.inverter.setValue('stale');

  const { ts } = await inverter.fetchCurrent(request);

  expect(ts).toBe('2026-05-18T09:35:00.000Z');
});

it('rejects a login other than the test login', async () => {
  const { inverter, request } = setUpInverter();
  const credentials = { ...TEST_LOGINS.solis, keySecret: 'wrong' };

  await expect(
    inverter.testConnection({ ...request, credentials }),
  ).rejects.toMatchObject({ kind: 'auth' });
});

it('rejects an unknown plant ID', async () => {
  const { inverter, request } = setUpInverter({ plant: { id: '1' } });

  await expect(inverter.testConnection(request)).rejects.toMatchObject({
    kind: 'plant_not_found',
  });
});

it('rejects with the error kind that is switched on', async () => {
  const { inverter, request, switches } = setUpInverter();
  switches.inverter.setValue('rate_limited');

  await expect(inverter.fetchCurrent(request)).rejects.toMatchObject({
    kind: 'rate_limited',
  });
});
