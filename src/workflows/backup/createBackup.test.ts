import { requestRecalculation } from '@/slices/recalculations';
import { updateSite } from '@/slices/sites';
import {
  buildReading,
  buildSite,
  TEST_DATE,
  TEST_NOW,
  TEST_SITE_ID,
} from '@test/builders';
import {
  BACKUP_SEED,
  buildDailyReadings,
  exportBackupText,
  findBackupProblem,
  readBackupText,
} from '@test/stores/backups';
import { createTestStore } from '@test/stores/createTestStore';

import { createBackup } from './createBackup';

jest.mock('@/log');
jest.mock('./backupFormat', () => ({
  ...jest.requireActual('./backupFormat'),
  MAX_BACKUP_BYTES: 10_000,
}));

function createStoreWithReadings(dayCount) {
  return createTestStore({
    sites: [buildSite()],
    readings: buildDailyReadings(dayCount),
  });
}

it('names the file after the local date', async () => {
  const { store, services } = await createTestStore(BACKUP_SEED);
  services.clock.setNow('2026-06-15T22:30:00.000Z');

  await store.dispatch(createBackup());

  expect(services.files.listExportFileNames()).toEqual([
    'sunvane-backup-2026-06-16.json',
  ]);
});

it('records the format version, the app version and the time', async () => {
  const text = await exportBackupText(await createTestStore(BACKUP_SEED));

  expect(JSON.parse(text)).toMatchObject({
    version: 1,
    appVersion: '1.0.0',
    exportedAt: TEST_NOW,
  });
});

it('holds the data of its start when a sync writes between batches', async () => {
  const source = await createStoreWithReadings(48);
  const expectedText = await exportBackupText(source);

  const text = await exportBackupText(source, {
    onProgress: () =>
      source.database.upsertReadings(TEST_SITE_ID, TEST_DATE, [
        buildReading({ powerW: 1 }),
      ]),
  });

  expect(text).toBe(expectedText);
});

it('writes a valid file while a change of time zone is pending', async () => {
  const source = await createTestStore({
    sites: [buildSite()],
    readings: [buildReading({ ts: '2026-06-15T01:00:00.000Z' })],
    actions: [
      updateSite({
        siteId: TEST_SITE_ID,
        changes: { timeZone: 'America/Chicago' },
      }),
      requestRecalculation({
        siteId: TEST_SITE_ID,
        fromDate: null,
        hasLocationChanged: true,
      }),
    ],
  });

  const { series } = await readBackupText(await exportBackupText(source));

  expect(series[0]).toMatchObject({
    date: '2026-06-14',
    start: '2026-06-15T01:00:00.000Z',
  });
});

describe.each([
  ['corrupt JSON', '{"start":'],
  [
    'readings of another date',
    `{"start":"${TEST_NOW}","rows":[[0,1,1,1,1,1,0]]}`,
  ],
])('with %s in a stored day', (_name, storedValue) => {
  async function createDamagedStore() {
    const source = await createTestStore(BACKUP_SEED);
    source.services.storage.values.set(
      'g1/readings/site-1/2026-06-01',
      storedValue,
    );
    return source;
  }

  it('writes a valid file', async () => {
    const text = await exportBackupText(await createDamagedStore());

    expect(await findBackupProblem(text)).toBeNull();
  });

  it('reports one skipped record', async () => {
    const { store } = await createDamagedStore();

    expect(await store.dispatch(createBackup())).toMatchObject({
      skippedRecordCount: 1,
    });
  });
});

it('leaves no file that exceeds the size limit', async () => {
  const { store, services } = await createStoreWithReadings(100);

  await expect(store.dispatch(createBackup())).rejects.toMatchObject({
    problem: { kind: 'too_large' },
  });
  expect(services.files.listExportFileNames()).toEqual([]);
});

it('leaves no file after an abort', async () => {
  const { store, services } = await createStoreWithReadings(48);

  await expect(
    store.dispatch(createBackup({ signal: AbortSignal.abort() })),
  ).rejects.toThrow('aborted');
  expect(services.files.listExportFileNames()).toEqual([]);
});
