import { set } from 'es-toolkit/compat';

import { buildAlertRule, buildInverterLink, buildSite } from '@test/builders';
import {
  buildDailyReadings,
  exportBackupText,
  findBackupProblem,
  getBackupText,
  readBackupText,
} from '@test/stores/backups';
import { createTestStore } from '@test/stores/createTestStore';

import { readBackup } from './readBackup';

jest.mock('@/log');

async function findProblemAfterEdit(field, value) {
  const document = JSON.parse(await getBackupText());
  return findBackupProblem(JSON.stringify(set(document, field, value)));
}

it.each([
  ['pretty-printed', text => JSON.stringify(JSON.parse(text), null, 4)],
  ['saved with a BOM', text => `\uFEFF${text}`],
  ['saved with CRLF', text => text.replaceAll('\n', '\r\n')],
])('reads a backup that was %s', async (_name, rewriteText) => {
  const text = await getBackupText();

  expect(await readBackupText(rewriteText(text))).toEqual(
    await readBackupText(text),
  );
});

it.each([
  ['', 'empty'],
  ['\uFEFF \r\n', 'empty'],
  ['time,power\n12:00,5', 'foreign'],
  ['null', 'foreign'],
  ['{"version":1,"payload":{}}', 'foreign'],
])('rejects %j as %s', async (text, kind) => {
  expect(await findBackupProblem(text)).toEqual({ kind });
});

it('rejects a truncated backup', async () => {
  const text = await getBackupText();

  expect(await findBackupProblem(text.slice(0, -10))).toEqual({
    kind: 'truncated',
  });
});

it('names the app version that wrote a newer format', async () => {
  const text = '{"app":"sunvane","version":2,"appVersion":"3.1.0"}';

  expect(await findBackupProblem(text)).toEqual({
    kind: 'unsupported_version',
    appVersion: '3.1.0',
  });
});

it('rejects a file over 100 MB without reading it', async () => {
  const file = { sizeBytes: 100_000_001, readText: jest.fn() };

  await expect(readBackup(file)).rejects.toMatchObject({
    problem: { kind: 'too_large' },
  });
  expect(file.readText).not.toHaveBeenCalled();
});

it('rejects a file that cannot be decoded', async () => {
  const file = {
    sizeBytes: 10,
    readText: () => Promise.reject(new Error('Invalid UTF-8')),
  };

  await expect(readBackup(file)).rejects.toMatchObject({
    problem: { kind: 'unreadable' },
  });
});

it.each([
  ['payload.sites[0].tiltDeg', 120],
  ['payload.sites[0].timeZone', 'Europe/Atlantis'],
  ['payload.sites[0].installDate', '0022-05-01'],
  ['payload.sites[1].id', 'constructor'],
  ['payload.settings.refreshMin', 0],
  ['payload.scenarios[0].batteryKwh', -1],
  ['payload.alertRules[0].time', '25:00'],
  [
    'payload.series[0].rows[1]',
    ['2026-06-14', -20, 15, 3, 8, 1, false, 4.24, 0.64, 0.9, 'fixed'],
  ],
  ['payload.series[1].start', '2026-06-15T10:56:00.000Z'],
  ['payload.series[1].rows[1]', [1, -5, 0, 0, 0, 0, 0]],
  ['payload.series[1].rows[1]', [1, 5, 1e300, 0, 0, 0, 0]],
  ['payload.series[2].runs[0].resolutionMin', 0],
])('names %s when its value is %j', async (field, value) => {
  expect(await findProblemAfterEdit(field, value)).toEqual({
    kind: 'invalid_value',
    field,
    value: JSON.stringify(value),
  });
});

it.each(['version', 'payload.sites[0].name', 'payload.series[1].rows'])(
  'names %s when it is absent',
  async field => {
    expect(await findProblemAfterEdit(field, undefined)).toMatchObject({
      kind: 'missing_value',
      field,
    });
  },
);

it.each([
  'payload.activeSiteId',
  'payload.links[0].siteId',
  'payload.liveReadings[0].siteId',
  'payload.loadedDates[0].siteId',
  'payload.scenarios[0].siteId',
  'payload.alertRules[0].siteId',
  'payload.series[0].siteId',
  'payload.series[1].siteId',
])('names a dangling site ID in %s', async field => {
  expect(await findProblemAfterEdit(field, 'site-9')).toEqual({
    kind: 'unknown_site',
    field,
    value: '"site-9"',
  });
});

it.each([
  ['site ID', 'payload.sites[1].id', 'site-1', '"site-1"'],
  [
    'link of a site',
    'payload.links[1]',
    buildInverterLink({ id: 'link-2' }),
    '"site-1"',
  ],
  [
    'alert type',
    'payload.alertRules[1]',
    buildAlertRule({ id: 'rule-2' }),
    '"daily_summary"',
  ],
  ['daily total', 'payload.series[0].rows[1][0]', '2026-06-13', '"2026-06-13"'],
  ['reading', 'payload.series[1].rows[1][0]', 0, '"2026-06-15T10:55:00.000Z"'],
  [
    'series record',
    'payload.series[3]',
    { type: 'dailyTotals', siteId: 'site-1', month: '2026-06', rows: [] },
    '"dailyTotals/site-1/2026-06"',
  ],
])('names a duplicate %s', async (_name, field, value, expectedValue) => {
  expect(await findProblemAfterEdit(field, value)).toMatchObject({
    kind: 'duplicate',
    value: expectedValue,
  });
});

it.each([
  ['daily total', 'payload.series[0].rows[1][0]', '2026-07-01', '"2026-07-01"'],
  [
    'first reading',
    'payload.series[1].start',
    '2026-06-14T21:55:00.000Z',
    '"2026-06-14T21:55:00.000Z"',
  ],
  [
    'last reading',
    'payload.series[1].start',
    '2026-06-15T21:55:00.000Z',
    '"2026-06-15T22:00:00.000Z"',
  ],
  [
    'price',
    'payload.series[2].date',
    '2026-06-16',
    '"2026-06-15T11:00:00.000Z"',
  ],
])(
  'names a %s outside the date of its record',
  async (_name, field, value, expectedValue) => {
    expect(await findProblemAfterEdit(field, value)).toMatchObject({
      kind: 'outside_date',
      value: expectedValue,
    });
  },
);

it('reports progress after each batch', async () => {
  const source = await createTestStore({
    sites: [buildSite()],
    readings: buildDailyReadings(48),
  });
  const onProgress = jest.fn();

  await readBackupText(await exportBackupText(source), { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
