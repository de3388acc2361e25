import { selectSites } from '@/slices/sites';
import {
  buildLiveReading,
  buildNotification,
  buildReading,
  TEST_SITE_ID,
} from '@test/builders';
import { createSyncStore } from '@test/stores/createSyncStore';

import { deleteSite } from './deleteSite';

it('leaves no data or secret of the site', async () => {
  const { store, services, runSync } = await createSyncStore();
  services.inverter.setData({ readings: [buildReading()] });
  await runSync();

  await store.dispatch(deleteSite(TEST_SITE_ID));

  expect(JSON.stringify([...services.storage.values])).not.toContain(
    TEST_SITE_ID,
  );
  expect(services.credentialStore.secrets.size).toBe(0);
});

it('dismisses the delivered notifications of the site', async () => {
  const { store, services } = await createSyncStore();
  services.notifier.setPermissionStatus('granted');
  await services.notifier.scheduleNotification(buildNotification());

  await store.dispatch(deleteSite(TEST_SITE_ID));

  expect(services.notifier.listDeliveredNotifications()).toEqual([]);
});

it('discards a session token that arrives after the deletion', async () => {
  const { store, services, inverter, runSync } = await createSyncStore();
  inverter.fetchCurrent.mockImplementation(async ({ tokenStore }) => {
    await store.dispatch(deleteSite(TEST_SITE_ID));
    await tokenStore.writeToken('late-token');
    return buildLiveReading();
  });

  await runSync();

  expect(services.credentialStore.secrets.size).toBe(0);
});

it('keeps the site while the keychain is locked', async () => {
  const { store, services } = await createSyncStore();
  services.storage.setOpenResult('locked');

  await expect(store.dispatch(deleteSite(TEST_SITE_ID))).rejects.toThrow(
    'locked',
  );

  expect(selectSites(store.getState())).toHaveLength(1);
});
