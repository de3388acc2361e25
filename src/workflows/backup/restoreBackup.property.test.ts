import { attemptAsync, range } from 'es-toolkit';
import * as fc from 'fast-check';

import { READING_INTERVAL_MS } from '@/domain/entities/energy';
import { LANGUAGES } from '@/domain/entities/settings';
import { HOUR_MS } from '@/domain/time/durations';
import { addDays, toIsoDateTime } from '@/domain/time/isoDate';
import {
  buildDailyTotal,
  buildPricePoint,
  buildReading,
  buildSite,
  TEST_PRICE_ZONE,
} from '@test/builders';
import { mutateJson } from '@test/mutateJson';
import {
  BACKUP_SEED,
  createRestoredStore,
  exportBackupText,
  findBackupProblem,
  getBackupText,
  OLD_DATA_SEED,
  readBackupText,
  readUserData,
  restartStore,
} from '@test/stores/backups';
import { createTestStore } from '@test/stores/createTestStore';

import { createBackup } from './createBackup';
import { restoreBackup } from './restoreBackup';

jest.mock('@/log');

const SEED = 20_260_615;
/** Two days before the start of summer time in Europe. */
const START_MS = Date.parse('2026-03-27T00:00:00Z');

const amount = fc.double({ min: 0, max: 1e6, noNaN: true });
const signedAmount = fc
  .integer({ min: -50_000, max: 400_000 })
  .map(cents => cents / 100);

const site = fc
  .record({
    name: fc.string({ unit: 'binary', minLength: 1, maxLength: 30 }),
    timeZone: fc.constantFrom(
      'Europe/Berlin',
      'Asia/Kathmandu',
      'Pacific/Kiritimati',
      'America/St_Johns',
    ),
    capacityKwp: fc.double({ min: 0.1, max: 1000, noNaN: true }),
  })
  .map(fields => buildSite({ ...fields, priceZone: TEST_PRICE_ZONE }));

const reading = fc
  .record({
    ts: fc
      .nat(1200)
      .map(index => toIsoDateTime(START_MS + index * READING_INTERVAL_MS)),
    powerW: amount,
    productionWh: amount,
    importWh: fc.option(amount),
    source: fc.constantFrom('live', 'backfill'),
  })
  .map(buildReading);

const dailyTotal = fc
  .record({
    date: fc.nat(900).map(index => addDays('2023-12-01', index)),
    productionKwh: amount,
    exportKwh: fc.option(amount),
    savings: signedAmount,
    missing: fc.boolean(),
    priceBasis: fc.constantFrom('fixed', 'market', 'fallback'),
  })
  .map(buildDailyTotal);

const pricePoint = fc
  .tuple(fc.nat(72), signedAmount)
  .map(([hourIndex, pricePerMwh]) =>
    buildPricePoint({
      start: toIsoDateTime(START_MS + hourIndex * HOUR_MS),
      end: toIsoDateTime(START_MS + (hourIndex + 1) * HOUR_MS),
      pricePerMwh,
    }),
  );

const storeSeed = fc.record({
  sites: fc.tuple(site),
  readings: fc.array(reading, { maxLength: 40, size: 'max' }),
  dailyTotals: fc.array(dailyTotal),
  prices: fc.array(pricePoint, { maxLength: 40, size: 'max' }),
  settings: fc.record({
    language: fc.constantFrom(...LANGUAGES),
    refreshMin: fc.integer({ min: 5, max: 60 }),
  }),
});

it('preserves all data through a backup and a restore', async () => {
  const property = fc.asyncProperty(storeSeed, async seed => {
    const source = await createTestStore({ ...BACKUP_SEED, ...seed });

    const target = await createRestoredStore(
      await exportBackupText(source),
      OLD_DATA_SEED,
    );

    expect(readUserData(await restartStore(target))).toEqual(
      readUserData(source),
    );
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});

it('rejects a mutated backup with a BackupError, or restores data that can be backed up whole', async () => {
  const mutatedDocument = mutateJson(JSON.parse(await getBackupText()));
  const property = fc.asyncProperty(mutatedDocument, async document => {
    const text = JSON.stringify(document);
    if (await findBackupProblem(text)) return;

    const { store } = await restartStore(await createRestoredStore(text));

    expect(await store.dispatch(createBackup())).toMatchObject({
      skippedRecordCount: 0,
    });
  });

  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});

async function countRestoreWrites(backup) {
  const { store, services } = await createTestStore(OLD_DATA_SEED);
  const initialCount = services.storage.getWriteCount();
  await store.dispatch(restoreBackup(backup));
  return services.storage.getWriteCount() - initialCount;
}

async function readPhoneAfterRestart(testStore) {
  const restarted = await restartStore(testStore);
  const { storage, credentialStore } = restarted.services;
  return {
    userData: readUserData(restarted),
    storageKeys: storage.listKeys().sort(),
    secretKeys: [...credentialStore.secrets.keys()],
  };
}

it.each([
  ['a failure', 'failWrite'],
  ['a kill', 'failWritesFrom'],
])(
  'leaves exactly the old or the new data and secrets after %s at each write',
  async (_name, injectionMethod) => {
    const text = await getBackupText();
    const backup = await readBackupText(text);
    const oldPhone = await readPhoneAfterRestart(
      await createTestStore(OLD_DATA_SEED),
    );
    const newPhone = await readPhoneAfterRestart(
      await createRestoredStore(text),
    );
    const writeCount = await countRestoreWrites(backup);
    expect(writeCount).toBeGreaterThan(10);

    for (const writeNumber of range(1, writeCount + 1)) {
      const target = await createTestStore(OLD_DATA_SEED);
      target.services.storage[injectionMethod](writeNumber);

      const [error] = await attemptAsync(() =>
        target.store.dispatch(restoreBackup(backup)),
      );

      expect(await readPhoneAfterRestart(target)).toEqual(
        error ? oldPhone : newPhone,
      );
    }
  },
);
