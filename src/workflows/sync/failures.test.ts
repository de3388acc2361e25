import { HOUR_MS } from '@/domain/time/durations';
import { createSyncStore } from '@test/stores/createSyncStore';

async function exhaustQuota() {
  const app = await createSyncStore();
  app.inverter.setFailure('rate_limited', { retryAfterMs: HOUR_MS });
  await app.runSync();
  app.inverter.clearFailure();
  app.inverter.fetchCurrent.mockClear();
  return app;
}

it.each([
  [1, 30_000],
  [3, 120_000],
  [12, 3_600_000],
])(
  'after %d timeouts, schedules the retry in %d ms',
  async (failureCount, expectedMs) => {
    const { runSync, inverter, getFailure } = await createSyncStore();
    inverter.setFailure('timeout');

    for (let count = 0; count < failureCount; count++) await runSync();

    const { retryAtMs, failedAtMs } = getFailure('live');
    expect(retryAtMs - failedAtMs).toBe(expectedMs);
  },
);

it('keeps a quota pause across a restart', async () => {
  const { restartApp, services, inverter } = await exhaustQuota();
  services.clock.advanceMinutes(59);

  const { runSync } = await restartApp();
  await runSync();

  expect(inverter.fetchCurrent).not.toHaveBeenCalled();
});

it.each([
  ['its delay has passed', 60],
  ['the clock was set back', -600],
])('ends a quota pause after %s', async (_title, minuteCount) => {
  const { runSync, services, getFailure } = await exhaustQuota();
  services.clock.advanceMinutes(minuteCount);

  await runSync();

  expect(getFailure('live')).toBeNull();
});
