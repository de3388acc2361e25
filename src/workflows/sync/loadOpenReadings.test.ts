import { TEST_DATE } from '@test/builders';
import { createSyncStore, simulateClouds } from '@test/stores/createSyncStore';

describe("today's readings", () => {
  async function createSyncedStore() {
    const app = await createSyncStore({ installDate: TEST_DATE });
    simulateClouds(app.services);
    await app.runSync();
    app.inverter.fetchHistory.mockClear();
    return app;
  }

  it.each([
    [10, 0],
    [15, 1],
  ])(
    'after %d minutes cost %d requests',
    async (minuteCount, expectedCount) => {
      const { runSync, services, inverter } = await createSyncedStore();
      services.clock.advanceMinutes(minuteCount);

      await runSync();

      expect(inverter.fetchHistory).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it('are requested from the newest stored reading', async () => {
    const { runSync, services, inverter, readReadings } =
      await createSyncedStore();
    const { ts } = readReadings(TEST_DATE).at(-1);
    services.clock.advanceMinutes(15);

    await runSync();

    expect(inverter.fetchHistory.mock.lastCall[0].since).toBe(ts);
  });

  it('are not requested again while the inverter reports nothing new', async () => {
    const { runSync, services, inverter } = await createSyncStore({
      installDate: TEST_DATE,
    });
    await runSync();
    services.clock.advanceMinutes(60);

    await runSync();

    expect(inverter.fetchHistory).toHaveBeenCalledTimes(1);
  });
});
