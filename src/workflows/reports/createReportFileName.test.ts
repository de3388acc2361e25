import fc from 'fast-check';

import { MAX_NAME_LENGTH } from '@/domain/entities/site';

import { createReportFileName } from './createReportFileName';

const DAY = { from: '2026-06-14', to: '2026-06-14' };
const MONTH = { from: '2026-05-01', to: '2026-05-31' };

it('names the site and both dates', () => {
  expect(createReportFileName('Home roof', MONTH, 'pdf')).toBe(
    'Sunvane-Home-roof_2026-05-01_2026-05-31.pdf',
  );
});

it.each([
  ['<b>=1+1/../x', 'Sunvane-b-1-1-x_2026-06-14.csv'],
  ['Στέγη σπιτιού', 'Sunvane-Στέγη-σπιτιού_2026-06-14.csv'],
  ['Дах №2', 'Sunvane-Дах-2_2026-06-14.csv'],
  ['屋根', 'Sunvane-屋根_2026-06-14.csv'],
  ['मेरी छत', 'Sunvane-मेरी-छत_2026-06-14.csv'],
  ['☀️', 'Sunvane_2026-06-14.csv'],
])('keeps only the words of "%s"', (siteName, expected) => {
  expect(createReportFileName(siteName, DAY, 'csv')).toBe(expected);
});

it('contains no reserved character for any site name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary-ascii' }), siteName => {
      expect(createReportFileName(siteName, MONTH, 'csv')).toMatch(
        /^[\w-]+\.csv$/,
      );
    }),
    { seed: 1 },
  );
});

it('fits the 255-byte limit with the longest site name', () => {
  const fileName = createReportFileName(
    '屋'.repeat(MAX_NAME_LENGTH),
    MONTH,
    'csv',
  );

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});
