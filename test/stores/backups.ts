import { omit, once } from 'es-toolkit';

import { DAY_MS } from '@/domain/time/durations';
import { toIsoDateTime } from '@/domain/time/isoDate';
import { setAlertRule } from '@/slices/alertRules';
import { upsertScenario } from '@/slices/scenarios';
import { BackupError } from '@/workflows/backup/BackupError';
import { createBackup } from '@/workflows/backup/createBackup';
import { readBackup } from '@/workflows/backup/readBackup';
import { restoreBackup } from '@/workflows/backup/restoreBackup';
import type { ProgressOptions } from '@/workflows/processInBatches';
import {
  buildAlertRule,
  buildDailyTotal,
  buildInverterLink,
  buildLiveReading,
  buildPricePoint,
  buildReading,
  buildScenario,
  buildSite,
  TEST_NOW,
  TEST_PRICE_ZONE,
} from '@test/builders';

import type { TestStoreOptions } from './createTestStore';
import { createTestStore } from './createTestStore';

type TestStore = Awaited<ReturnType<typeof createTestStore>>;

/** Every kind of entity. Its series records are daily totals, readings and prices, in this order. */
export const BACKUP_SEED = {
  sites: [
    buildSite({ priceZone: TEST_PRICE_ZONE }),
    buildSite({ id: 'site-2', name: 'Scheune Süd' }),
  ],
  links: [buildInverterLink()],
  liveReading: buildLiveReading(),
  dailyTotals: [
    buildDailyTotal({ date: '2026-06-13' }),
    buildDailyTotal({ date: '2026-06-14' }),
  ],
  readings: [buildReading({ ts: '2026-06-15T10:55:00.000Z' }), buildReading()],
  prices: [buildPricePoint()],
  settings: { theme: 'light', refreshMin: 15 },
  actions: [upsertScenario(buildScenario()), setAlertRule(buildAlertRule())],
} satisfies TestStoreOptions;

/** A phone whose data a restore replaces. */
export const OLD_DATA_SEED = {
  sites: [buildSite({ id: 'old-site', name: 'Old roof' })],
  links: [buildInverterLink({ siteId: 'old-site' })],
  dailyTotals: [buildDailyTotal()],
  readings: [buildReading()],
  settings: { theme: 'dark' },
} satisfies TestStoreOptions;

/** One reading a day up to TEST_NOW, for a backup of several batches. */
export function buildDailyReadings(dayCount: number) {
  return Array.from({ length: dayCount }, (_, index) =>
    buildReading({ ts: toIsoDateTime(Date.parse(TEST_NOW) - index * DAY_MS) }),
  );
}

export async function exportBackupText(
  { store, services }: TestStore,
  options?: ProgressOptions,
) {
  const { uri } = await store.dispatch(createBackup(options));
  await services.files.shareFile(uri, 'json');
  return services.files.sharedFiles.at(-1)?.text ?? '';
}

/** The backup of `BACKUP_SEED`. */
export const getBackupText = once(async () =>
  exportBackupText(await createTestStore(BACKUP_SEED)),
);

export function readBackupText(text: string, options?: ProgressOptions) {
  return readBackup(
    {
      sizeBytes: Buffer.byteLength(text),
      readText: () => Promise.resolve(text),
    },
    options,
  );
}

/** Resolves with null for a valid backup. Rethrows any error but a `BackupError`. */
export async function findBackupProblem(text: string) {
  try {
    await readBackupText(text);
    return null;
  } catch (error) {
    if (error instanceof BackupError) return error.problem;
    throw error;
  }
}

/** Returns a store with `seed`, into which `text` was restored. */
export async function createRestoredStore(
  text: string,
  seed?: TestStoreOptions,
) {
  const testStore = await createTestStore(seed);
  await testStore.store.dispatch(restoreBackup(await readBackupText(text)));
  return testStore;
}

/** The state and the database values that a backup and a restore preserve. */
export function readUserData({ store, dependencies }: TestStore) {
  const { sites, links, liveReadings, settings, scenarios, alertRules } =
    store.getState();
  const storage = dependencies.generations.activeStorage;
  const seriesKeys = storage.listKeys().filter(key => key.includes('/'));

  return {
    sites,
    liveReadings,
    settings,
    scenarios,
    alertRules,
    links: links.map(link => omit(link, ['credentialRef', 'status'])),
    series: Object.fromEntries(
      seriesKeys.map(key => [key, storage.readValue(key)]),
    ),
  };
}

/** Starts a new process on the same phone. The old one writes nothing more. */
export async function restartStore({ dependencies, services }: TestStore) {
  dependencies.getPersistor().pause();
  await dependencies.getPersistor().flush();
  services.storage.clearWriteFailures();
  return createTestStore({ services });
}
