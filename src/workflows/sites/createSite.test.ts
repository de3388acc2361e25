import { selectActiveSite, selectSites, setActiveSite } from '@/slices/sites';
import { buildSite } from '@test/builders';
import { createTestStore } from '@test/stores/createTestStore';

import { createSite } from './createSite';

jest.mock('@/log');

it('stores the site as the active one', async () => {
  const { store, services } = await createTestStore({ sites: [buildSite()] });

  await store.dispatch(createSite(buildSite({ name: 'Barn' })));

  const restarted = await createTestStore({ services });
  expect(selectActiveSite(restarted.store.getState()).name).toBe('Barn');
});

it('adds no site on a full disk', async () => {
  const { store, services } = await createTestStore();
  services.storage.failWritesFrom(1);

  await expect(store.dispatch(createSite(buildSite()))).rejects.toThrow(
    'Injected failure',
  );

  expect(selectSites(store.getState())).toEqual([]);
});

it('keeps the active site on a full disk', async () => {
  const { store, services } = await createTestStore({
    sites: [buildSite(), buildSite({ id: 'site-2' })],
    actions: [setActiveSite('site-2')],
  });
  services.storage.fillDisk();

  await expect(store.dispatch(createSite(buildSite()))).rejects.toThrow(
    'No space',
  );

  expect(selectActiveSite(store.getState()).id).toBe('site-2');
});
