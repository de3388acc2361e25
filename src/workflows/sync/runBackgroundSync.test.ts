import { createStore } from '@/store';
import { createSyncStore, deferNextCall } from '@test/stores/createSyncStore';

import { runBackgroundSync } from './runBackgroundSync';

jest.mock('@/log');

/** The task runs on a store that has not been started, as after a cold launch. */
async function createBackgroundTask() {
  const { services, inverter } = await createSyncStore();
  const { store } = createStore(services);
  return {
    services,
    inverter,
    runTask: () => store.dispatch(runBackgroundSync()),
  };
}

afterEach(() => jest.useRealTimers());

it('stores the live reading before it resolves', async () => {
  const { runTask, services } = await createBackgroundTask();

  expect(await runTask()).toBe(true);
  expect(services.storage.values.get('g1/state')).toContain('"powerW":6400');
});

it.each([
  [
    'the keychain is locked',
    services => services.storage.setOpenResult('locked'),
  ],
  ['the phone is offline', services => services.network.setIsOnline(false)],
  ['the disk is full', services => services.storage.failWritesFrom(1)],
  [
    'the request times out',
    services => services.inverter.setFailure('timeout'),
  ],
])('resolves with false when %s', async (_title, injectFault) => {
  const { runTask, services } = await createBackgroundTask();
  injectFault(services);

  expect(await runTask()).toBe(false);
});

it('succeeds after 25 seconds with unfinished history', async () => {
  const { runTask, inverter } = await createBackgroundTask();
  jest.useFakeTimers();
  void deferNextCall(inverter.fetchDailyTotals);

  const result = runTask();
  await jest.advanceTimersByTimeAsync(25_000);

  expect(await result).toBe(true);
});
