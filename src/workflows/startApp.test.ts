import { selectStorageStatus } from '@/slices/runtime';
import { updateSettings } from '@/slices/settings';
import { selectSites } from '@/slices/sites';
import { buildSite } from '@test/builders';
import { createTestStore } from '@test/stores/createTestStore';

import { startApp } from './startApp';

jest.mock('@/log');

const FAULTS = [
  ['a lost key', 'key_lost', storage => storage.setOpenResult('key_lost')],
  ['a locked keychain', 'locked', storage => storage.setOpenResult('locked')],
  [
    'a truncated state',
    'corrupt',
    storage => storage.values.set('g1/state', '{"sites":'),
  ],
  [
    'an absent manifest',
    'corrupt',
    storage => storage.values.delete('manifest'),
  ],
  [
    'a later format',
    'newer_format',
    storage =>
      storage.values.set('manifest', '{"formatVersion":2,"generation":1}'),
  ],
];

async function createServicesWithSite() {
  return (await createTestStore({ sites: [buildSite()] })).services;
}

it('rehydrates the state after a restart', async () => {
  const services = await createServicesWithSite();

  const { store } = await createTestStore({ services });

  expect(selectSites(store.getState())).toEqual([buildSite()]);
});

describe.each(FAULTS)('with %s', (_fault, expectedStatus, injectFault) => {
  it(`reports ${expectedStatus}`, async () => {
    const services = await createServicesWithSite();
    injectFault(services.storage);

    const { store } = await createTestStore({ services });

    expect(selectStorageStatus(store.getState())).toBe(expectedStatus);
  });

  it('writes nothing', async () => {
    const services = await createServicesWithSite();
    injectFault(services.storage);
    const expectedWriteCount = services.storage.getWriteCount();

    const { store, dependencies } = await createTestStore({ services });
    store.dispatch(updateSettings({ theme: 'dark' }));
    await dependencies.getPersistor().flush();

    expect(services.storage.getWriteCount()).toBe(expectedWriteCount);
  });
});

it('opens the data once the keychain is unlocked', async () => {
  const services = await createServicesWithSite();
  services.storage.setOpenResult('locked');
  const { store } = await createTestStore({ services });

  services.storage.setOpenResult('ready');
  await store.dispatch(startApp());

  expect(selectSites(store.getState())).toHaveLength(1);
});
