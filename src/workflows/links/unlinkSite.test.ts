import { buildReading, TEST_DATE, TEST_SITE_ID } from '@test/builders';
import { createSyncStore, SYNC_PLANT_ID } from '@test/stores/createSyncStore';

import { selectReplacesHistory } from './storedPlant';
import { unlinkSite } from './unlinkSite';

async function createUnlinkedStore() {
  const app = await createSyncStore();
  app.database.upsertReadings(TEST_SITE_ID, TEST_DATE, [buildReading()]);
  await app.store.dispatch(unlinkSite(TEST_SITE_ID));
  return app;
}

it('deletes the link', async () => {
  const { getLink } = await createUnlinkedStore();

  expect(getLink()).toBeNull();
});

it('deletes the secrets', async () => {
  const { services } = await createUnlinkedStore();

  expect(services.credentialStore.secrets.size).toBe(0);
});

it('keeps the history', async () => {
  const { readReadings } = await createUnlinkedStore();

  expect(readReadings(TEST_DATE)).toHaveLength(1);
});

it.each([
  [SYNC_PLANT_ID, false],
  ['other-plant', true],
])(
  'reports whether a later link to plant %s replaces the history: %s',
  async (plantId, expected) => {
    const { store } = await createUnlinkedStore();
    const plant = { siteId: TEST_SITE_ID, brand: 'solis', plantId };

    expect(selectReplacesHistory(store.getState(), plant)).toBe(expected);
  },
);
