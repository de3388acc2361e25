import { selectSettings, updateSettings } from '@/slices/settings';
import { createTestStore } from '@test/stores/createTestStore';

import { flushState } from './flushState';

jest.mock('@/log');

async function changeThemeOnFullDisk() {
  const { store, services } = await createTestStore();
  services.storage.failWritesFrom(1);
  store.dispatch(updateSettings({ theme: 'dark' }));
  return { store, services };
}

it('rejects while the disk is full', async () => {
  const { store } = await changeThemeOnFullDisk();

  await expect(store.dispatch(flushState())).rejects.toThrow(
    'Injected failure',
  );
});

it('stores an unsaved change once the disk has space', async () => {
  const { store, services } = await changeThemeOnFullDisk();
  await Promise.allSettled([store.dispatch(flushState())]);

  services.storage.clearWriteFailures();
  await store.dispatch(flushState());

  const restarted = await createTestStore({ services });
  expect(selectSettings(restarted.store.getState()).theme).toBe('dark');
});
