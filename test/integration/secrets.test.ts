import { noop } from 'es-toolkit';

import { linkSite } from '@/workflows/links/linkSite';
import { savePriceToken } from '@/workflows/prices/priceToken';
import { exportCsv } from '@/workflows/reports/exportCsv';
import { exportPdf } from '@/workflows/reports/exportPdf';
import { flushState } from '@/workflows/storage/flushState';
import { syncSite } from '@/workflows/sync/syncSite';
import {
  buildInverterLink,
  buildLiveReading,
  buildSite,
  TEST_DATE,
  TEST_SITE_ID,
} from '@test/builders';
import { BACKUP_SEED, exportBackupText } from '@test/stores/backups';
import { createTestStore } from '@test/stores/createTestStore';

/** Every secret contains it. */
const SECRET_MARKER = 'confidential';

const outputs = {};

async function storeSecrets({ store, services }) {
  services.inverter.testConnection.mockImplementation(
    async ({ tokenStore }) => {
      await tokenStore.writeToken(`${SECRET_MARKER}-session`);
      return buildLiveReading();
    },
  );
  const { siteId, brand, plantId } = buildInverterLink();
  const credentials = {
    keyId: `${SECRET_MARKER}-id`,
    keySecret: `${SECRET_MARKER}-key`,
  };
  await store.dispatch(linkSite({ siteId, brand, plantId, credentials }));
  await store.dispatch(savePriceToken(`${SECRET_MARKER}-token`));
}

/** Like an Axios error, this one holds its request. */
function rejectWithRequest(request) {
  return Promise.reject(
    Object.assign(new Error('Request failed'), { request }),
  );
}

async function runFailingSync({ store, services }) {
  services.inverter.fetchCurrent.mockImplementation(rejectWithRequest);
  services.priceProvider.fetchPrices.mockImplementation(rejectWithRequest);
  services.clock.advanceMinutes(180);
  await store.dispatch(syncSite(TEST_SITE_ID));
  await store.dispatch(flushState());
}

async function exportReportText({ store, services }, exportReport, format) {
  const range = { from: '2026-06-01', to: TEST_DATE };
  const uri = await store.dispatch(exportReport({ site: buildSite(), range }));
  await services.files.shareFile(uri, format);
  return services.files.sharedFiles.at(-1).text;
}

beforeAll(async () => {
  const log = jest.spyOn(console, 'log').mockImplementation(noop);
  const testStore = await createTestStore(BACKUP_SEED);
  const { store, services } = testStore;
  await storeSecrets(testStore);
  await store.dispatch(syncSite(TEST_SITE_ID));
  await runFailingSync(testStore);

  Object.assign(outputs, {
    keychain: [...services.credentialStore.secrets.values()].join(),
    backup: await exportBackupText(testStore),
    csv: await exportReportText(testStore, exportCsv, 'csv'),
    pdf: await exportReportText(testStore, exportPdf, 'pdf'),
    database: JSON.stringify([...services.storage.values]),
    state: JSON.stringify(store.getState()),
    log: JSON.stringify(log.mock.calls),
  });
  log.mockRestore();
});

it('stores the key ID, the key secret and both tokens in the keychain', () => {
  expect(outputs.keychain.match(new RegExp(SECRET_MARKER, 'g'))).toHaveLength(
    4,
  );
});

it.each([
  ['backup', 'Home roof'],
  ['csv', TEST_DATE],
  ['pdf', 'Home roof'],
  ['database', 'Home roof'],
  ['state', 'Home roof'],
  ['log', 'Request failed'],
])('writes no secret to the %s', (outputName, expectedText) => {
  expect(outputs[outputName]).toContain(expectedText);
  expect(outputs[outputName]).not.toContain(SECRET_MARKER);
});

it('writes no keychain reference to the backup', () => {
  expect(outputs.backup).not.toContain('credentialRef');
});
