import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { ProviderError } from '@/api/ProviderError';
import { MINUTE_MS } from '@/domain/time/durations';
import { ServicesContext } from '@/hooks/useServices';
import { removeSiteLink } from '@/slices/links';
import { selectIsOnline } from '@/slices/runtime';
import { updateSettings } from '@/slices/settings';
import { TEST_DATE, TEST_SITE_ID } from '@test/builders';
import { createSyncStore } from '@test/stores/createSyncStore';

import { useAutomaticSync } from './useAutomaticSync';

async function renderAutomaticSync() {
  const { store, dependencies, services } = await createSyncStore({
    installDate: TEST_DATE,
  });
  jest.useFakeTimers();

  function Wrapper({ children }) {
    return (
      <Provider store={store}>
        <ServicesContext value={dependencies}>{children}</ServicesContext>
      </Provider>
    );
  }

  function advanceMinutes(minuteCount) {
    services.clock.advanceMinutes(minuteCount);
    return act(() => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS));
  }

  async function applyChange(change) {
    await act(async () => change());
    await advanceMinutes(0);
  }

  await renderHook(useAutomaticSync, { wrapper: Wrapper });
  await advanceMinutes(0);
  return { ...services, store, advanceMinutes, applyChange };
}

afterEach(() => jest.useRealTimers());

it('syncs on open and at the set interval', async () => {
  const { inverter, advanceMinutes } = await renderAutomaticSync();

  await advanceMinutes(10);

  expect(inverter.fetchCurrent).toHaveBeenCalledTimes(3);
});

it('stops in the background and syncs on return', async () => {
  const { inverter, lifecycle, applyChange, advanceMinutes } =
    await renderAutomaticSync();

  await applyChange(() => lifecycle.setIsInForeground(false));
  await advanceMinutes(30);
  await applyChange(() => lifecycle.setIsInForeground(true));

  expect(inverter.fetchCurrent).toHaveBeenCalledTimes(2);
});

it('records the loss of the network', async () => {
  const { store, network, applyChange } = await renderAutomaticSync();

  await applyChange(() => network.setIsOnline(false));

  expect(selectIsOnline(store.getState())).toBe(false);
});

it('syncs on reconnect', async () => {
  const { inverter, network, applyChange } = await renderAutomaticSync();

  await applyChange(() => network.setIsOnline(false));
  await applyChange(() => network.setIsOnline(true));

  expect(inverter.fetchCurrent).toHaveBeenCalledTimes(2);
});

it('retries 30 seconds after a timeout', async () => {
  const { inverter, advanceMinutes } = await renderAutomaticSync();
  inverter.fetchCurrent.mockRejectedValueOnce(
    new ProviderError('timeout', 'Injected'),
  );
  await advanceMinutes(5);

  await advanceMinutes(0.5);

  expect(inverter.fetchCurrent).toHaveBeenCalledTimes(3);
});

it('registers the background task for each set interval', async () => {
  const { store, backgroundScheduler, applyChange } =
    await renderAutomaticSync();

  await applyChange(() => store.dispatch(updateSettings({ refreshMin: 30 })));

  expect(backgroundScheduler.registerSyncTask.mock.calls).toEqual([[5], [30]]);
});

it('unregisters the background task with the last link', async () => {
  const { store, backgroundScheduler, applyChange } =
    await renderAutomaticSync();

  await applyChange(() => store.dispatch(removeSiteLink(TEST_SITE_ID)));

  expect(backgroundScheduler.unregisterSyncTask).toHaveBeenCalledTimes(1);
});
