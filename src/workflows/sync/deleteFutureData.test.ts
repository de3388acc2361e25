import { buildLiveReading, TEST_DATE, TEST_NOW } from '@test/builders';
import { createSyncStore, simulateClouds } from '@test/stores/createSyncStore';

const LATER_TODAY = '2026-06-15T20:00:00.000Z';
const NEXT_WEEK = '2026-06-20T10:00:00.000Z';

async function syncAtTimes({ services, runSync }, times) {
  for (const time of times) {
    services.clock.setNow(time);
    await runSync();
  }
}

it("deletes the missing days of a forward jump of the phone's clock", async () => {
  const app = await createSyncStore();
  await app.runSync();
  const expectedSeries = app.readSeries();

  await syncAtTimes(app, ['2027-02-01T10:00:00.000Z', TEST_NOW]);

  expect(app.readSeries()).toEqual(expectedSeries);
});

it("keeps today's total when only the inverter's clock is behind", async () => {
  const { inverter, readTotal, runSync } = await createSyncStore();
  await runSync();
  inverter.setData({
    liveReading: buildLiveReading({ ts: '2026-06-13T10:00:00.000Z' }),
  });

  await runSync();

  expect(readTotal(TEST_DATE).productionKwh).toBe(20);
});

it('keeps the readings when both clocks are over 90 days behind', async () => {
  const app = await createSyncStore();
  simulateClouds(app.services);

  await syncAtTimes(app, [TEST_NOW, '2026-01-01T10:00:00.000Z']);

  expect(app.readReadings('2026-06-13')).toHaveLength(288);
});

describe("after the inverter's clock was ahead too", () => {
  it.each([LATER_TODAY, NEXT_WEEK])(
    'deletes the readings and totals up to %s',
    async futureTime => {
      const app = await createSyncStore();
      simulateClouds(app.services);
      await app.runSync();
      const expectedTimes = app.readReadings(TEST_DATE).map(({ ts }) => ts);
      const expectedKeys = new Set(app.readSeries().keys());
      const expectedTotal = app.readTotal(TEST_DATE);

      await syncAtTimes(app, [futureTime, TEST_NOW]);

      expect(app.readReadings(TEST_DATE).map(({ ts }) => ts)).toEqual(
        expectedTimes,
      );
      expect(new Set(app.readSeries().keys())).toEqual(expectedKeys);
      expect(app.readTotal(TEST_DATE)).toEqual(expectedTotal);
    },
  );

  it('loads a deleted date again once it has ended', async () => {
    const app = await createSyncStore();
    simulateClouds(app.services);

    await syncAtTimes(app, [NEXT_WEEK, TEST_NOW, NEXT_WEEK]);

    expect(app.readReadings('2026-06-18')).toHaveLength(288);
  });
});
