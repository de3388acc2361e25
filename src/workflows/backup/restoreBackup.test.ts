import { selectLinks } from '@/slices/links';
import { selectCalibration, updateCalibration } from '@/slices/orientation';
import { linkSite } from '@/workflows/links/linkSite';
import { savePriceToken } from '@/workflows/prices/priceToken';
import { syncSite } from '@/workflows/sync/syncSite';
import { buildLiveReading, buildSite, TEST_SITE_ID } from '@test/builders';
import {
  BACKUP_SEED,
  buildDailyReadings,
  createRestoredStore,
  exportBackupText,
  getBackupText,
  OLD_DATA_SEED,
  readBackupText,
  readUserData,
  restartStore,
} from '@test/stores/backups';
import {
  createSyncStore,
  deferNextCall,
  simulateClouds,
  SYNC_PLANT_ID,
} from '@test/stores/createSyncStore';
import { createTestStore } from '@test/stores/createTestStore';

import { restoreBackup } from './restoreBackup';

jest.mock('@/log');

async function restoreSeededBackup({ store }) {
  await store.dispatch(
    restoreBackup(await readBackupText(await getBackupText())),
  );
}

const readSeededData = async () =>
  readUserData(await createTestStore(BACKUP_SEED));

it('replaces all data', async () => {
  const target = await createRestoredStore(
    await getBackupText(),
    OLD_DATA_SEED,
  );

  expect(readUserData(await restartStore(target))).toEqual(
    await readSeededData(),
  );
});

it('marks every link as untested', async () => {
  const { store } = await createRestoredStore(await getBackupText());

  expect(selectLinks(store.getState())).toMatchObject([{ status: 'untested' }]);
});

it("keeps the phone's sensor calibration", async () => {
  const { store } = await createRestoredStore(await getBackupText(), {
    actions: [updateCalibration({ hardIronOffsetUt: [1, 2, 3] })],
  });

  expect(selectCalibration(store.getState()).hardIronOffsetUt).toEqual([
    1, 2, 3,
  ]);
});

it('schedules the restored alerts', async () => {
  const target = await createTestStore();
  await target.services.notifier.requestPermission();

  await restoreSeededBackup(target);

  expect(await target.services.notifier.listScheduledIds()).toHaveLength(8);
});

it('discards the response of a running sync', async () => {
  const target = await createTestStore(BACKUP_SEED);
  const pendingCall = deferNextCall(target.services.inverter.fetchCurrent);
  const sync = target.store.dispatch(syncSite(TEST_SITE_ID));
  const sendResponse = await pendingCall;

  await restoreSeededBackup(target);
  sendResponse(buildLiveReading({ powerW: 1 }));
  await sync;

  expect(readUserData(target)).toEqual(await readSeededData());
});

it('leaves the stored values unchanged after an abort', async () => {
  const source = await createTestStore({
    sites: [buildSite()],
    readings: buildDailyReadings(48),
  });
  const backup = await readBackupText(await exportBackupText(source));
  const { store, services } = await createTestStore(OLD_DATA_SEED);
  const expectedValues = new Map(services.storage.values);

  await expect(
    store.dispatch(restoreBackup(backup, { signal: AbortSignal.abort() })),
  ).rejects.toThrow('aborted');

  expect(services.storage.values).toEqual(expectedValues);
});

describe('the old secrets', () => {
  async function restoreWithoutDeletingSecrets() {
    const target = await createTestStore(OLD_DATA_SEED);
    jest
      .spyOn(target.services.credentialStore, 'deleteAllSecrets')
      .mockRejectedValueOnce(new Error('Keychain failure'));
    await restoreSeededBackup(target);
    return target;
  }

  it('are deleted', async () => {
    const { services } = await createRestoredStore(
      await getBackupText(),
      OLD_DATA_SEED,
    );

    expect(services.credentialStore.secrets.size).toBe(0);
  });

  it('are deleted at the next start when the restore did not delete them', async () => {
    const { services } = await restartStore(
      await restoreWithoutDeletingSecrets(),
    );

    expect(services.credentialStore.secrets.size).toBe(0);
  });

  it('are deleted without a secret that was stored after the restore', async () => {
    const target = await restoreWithoutDeletingSecrets();
    await target.store.dispatch(savePriceToken('new-token'));

    const { services } = await restartStore(target);

    expect([...services.credentialStore.secrets.values()]).toEqual([
      'new-token',
    ]);
  });
});

describe('after the keys are entered again', () => {
  async function restoreAndRelink() {
    const source = await createSyncStore();
    simulateClouds(source.services);
    await source.runSync();

    const target = await createRestoredStore(await exportBackupText(source));
    await target.store.dispatch(
      linkSite({
        siteId: TEST_SITE_ID,
        brand: 'solis',
        plantId: SYNC_PLANT_ID,
        credentials: { keyId: '1', keySecret: '2' },
      }),
    );
    await target.store.dispatch(syncSite(TEST_SITE_ID));
    return target;
  }

  it('keeps the history', async () => {
    const target = await restoreAndRelink();

    expect(
      target.database.readReadings(TEST_SITE_ID, '2026-06-13'),
    ).toHaveLength(288);
  });

  it('requests no past date again', async () => {
    const { inverter } = (await restoreAndRelink()).services;

    expect(inverter.fetchDailyTotals).not.toHaveBeenCalled();
    expect(inverter.fetchHistory.mock.calls.map(([, date]) => date)).toEqual([
      '2026-06-15',
    ]);
  });
});
