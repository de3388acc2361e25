import fc from 'fast-check';

import { ProviderError } from '@/api/ProviderError';
import { TEST_PRICE_ZONE } from '@test/builders';
import { createSyncStore, simulateClouds } from '@test/stores/createSyncStore';

jest.mock('@/log');

const DATES = ['2025-12-30', '2025-12-31', '2026-01-01', '2026-01-02'];

const interruptionArbitrary = fc.oneof(
  fc.record({
    type: fc.constant('request'),
    position: fc.integer({ min: 1, max: 8 }),
  }),
  fc.record({
    type: fc.constantFrom('write', 'kill'),
    position: fc.integer({ min: 1, max: 30 }),
  }),
);

/** The three days of history span two months and two years. */
async function createMarketPriceStore() {
  const app = await createSyncStore({
    installDate: '2025-12-30',
    priceZone: TEST_PRICE_ZONE,
  });
  app.services.clock.setNow('2026-01-02T13:00:00.000Z');
  simulateClouds(app.services);
  return app;
}

function failRequest({ inverter, priceProvider }, position) {
  let requestCount = 0;
  for (const mock of [
    inverter.fetchCurrent,
    inverter.fetchDailyTotals,
    inverter.fetchHistory,
    priceProvider.fetchPrices,
  ]) {
    const sendRequest = mock.getMockImplementation();
    mock.mockImplementation((...parameters) => {
      requestCount += 1;
      return requestCount === position
        ? Promise.reject(new ProviderError('timeout', 'Injected'))
        : sendRequest(...parameters);
    });
  }
}

async function runInterruptedSync(app, { type, position }) {
  const { services } = app;
  if (type === 'request') failRequest(services, position);
  if (type === 'write') services.storage.failWrite(position);
  if (type === 'kill') services.storage.failWritesFrom(position);
  await app.runSync();

  simulateClouds(services);
  services.clock.advanceMinutes(5);
  return app.restartApp();
}

/** The clouds keep the correct time. */
async function runSyncWithWrongClock({ services, runSync }, wrongTime) {
  const correctMs = services.clock.getNowMs();
  simulateClouds({ ...services, clock: { getNowMs: () => correctMs } });
  services.clock.setNow(wrongTime);
  await runSync();
  simulateClouds(services);
}

async function runFinalSync(app) {
  app.services.clock.setNow('2026-01-02T14:00:00.000Z');
  await app.runSync();
  return app.readSeries();
}

it('ends with the same data after any interruptions', async () => {
  const expected = await runFinalSync(await createMarketPriceStore());
  expect(expected.size).toBe(14);

  await fc.assert(
    fc.asyncProperty(
      fc.array(interruptionArbitrary, { minLength: 1, maxLength: 4 }),
      async interruptions => {
        let app = await createMarketPriceStore();
        for (const interruption of interruptions)
          app = await runInterruptedSync(app, interruption);

        expect(await runFinalSync(app)).toEqual(expected);
      },
    ),
    { seed: 20260102, numRuns: 20 },
  );
}, 30_000);

it.each([
  '1970-01-01T00:00:00.000Z',
  '2025-12-31T13:00:00.000Z',
  '2026-01-03T13:00:00.000Z',
  '2026-03-01T13:00:00.000Z',
])(
  'ends with the same totals after a sync with the clock at %s',
  async wrongTime => {
    const reference = await createMarketPriceStore();
    await runFinalSync(reference);
    const app = await createMarketPriceStore();

    await runSyncWithWrongClock(app, wrongTime);
    await runFinalSync(app);

    expect(DATES.map(app.readTotal)).toEqual(DATES.map(reference.readTotal));
  },
);

it('changes no data when it is repeated', async () => {
  const app = await createMarketPriceStore();
  const expected = await runFinalSync(app);

  expect(await runFinalSync(app)).toEqual(expected);
});
