import { listDates } from '@/domain/time/isoDate';
import { requestRecalculation } from '@/slices/recalculations';
import { updateSite } from '@/slices/sites';
import { buildReading, buildSite } from '@test/builders';
import { createTestStore } from '@test/stores/createTestStore';

import { exportCsv } from './exportCsv';

jest.mock('@/log');

const site = buildSite();
const range = { from: '2026-06-01', to: '2026-06-10' };

async function setUpExport(
  timestamps = listDates(range).map(date => `${date}T10:00:00.000Z`),
) {
  const { store, services } = await createTestStore({
    sites: [site],
    readings: timestamps.map(ts => buildReading({ ts })),
  });

  async function exportLines(options = {}) {
    const uri = await store.dispatch(exportCsv({ site, range, ...options }));
    await services.files.shareFile(uri, 'csv');
    return services.files.sharedFiles[0].text.trimEnd().split('\r\n');
  }

  return { store, services, exportLines };
}

it('starts with a byte order mark and a header that names the units', async () => {
  const { exportLines } = await setUpExport();

  const [header] = await exportLines();

  expect(header).toBe(
    '\uFEFFsite,timestamp,power_w,production_wh,consumption_wh,import_wh,export_wh,source',
  );
});

it("bounds the range by the site's midnight", async () => {
  const { exportLines } = await setUpExport([
    '2026-05-31T21:55:00.000Z',
    '2026-05-31T22:00:00.000Z',
    '2026-06-10T21:55:00.000Z',
    '2026-06-10T22:00:00.000Z',
  ]);

  const [, ...rows] = await exportLines();

  expect(rows.map(row => row.split(',')[1])).toEqual([
    '2026-06-01T00:00:00+02:00',
    '2026-06-10T23:55:00+02:00',
  ]);
});

it('applies a pending change of time zone first', async () => {
  const { store, exportLines } = await setUpExport([
    '2026-05-31T20:00:00.000Z',
  ]);
  const changes = { timeZone: 'Asia/Tokyo' };
  store.dispatch(updateSite({ siteId: site.id, changes }));
  store.dispatch(
    requestRecalculation({
      siteId: site.id,
      fromDate: null,
      hasLocationChanged: true,
    }),
  );

  const [, row] = await exportLines({ site: { ...site, ...changes } });

  expect(row).toContain('2026-06-01T05:00:00+09:00');
});

it('orders the rows by time when newer days were stored first', async () => {
  const { exportLines } = await setUpExport([
    '2026-06-02T10:00:00.000Z',
    '2026-06-01T10:00:00.000Z',
  ]);

  const [, firstRow] = await exportLines();

  expect(firstRow).toContain('2026-06-01T12:00:00+02:00');
});

it('skips only the corrupt day', async () => {
  const { services, exportLines } = await setUpExport();
  const key = services.storage
    .listKeys()
    .find(name => name.endsWith('/2026-06-05'));
  services.storage.writeValue(key, '{');

  const [, ...rows] = await exportLines();

  expect(rows).toHaveLength(9);
});

it('reports its progress after each batch', async () => {
  const { exportLines } = await setUpExport();
  const onProgress = jest.fn();

  await exportLines({ onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('leaves no file when it is aborted', async () => {
  const { services, exportLines } = await setUpExport();
  const controller = new AbortController();

  const result = exportLines({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toThrow('aborted');
  expect(services.files.listExportFileNames()).toEqual([]);
});

it('leaves no file when the disk is full', async () => {
  const { services, exportLines } = await setUpExport();
  services.storage.fillDisk();

  await expect(exportLines()).rejects.toThrow('No space left');
  expect(services.files.listExportFileNames()).toEqual([]);
});
