import { median, percentile, sum, zipWith } from 'es-toolkit';

import { estimateMonthlyYield } from '@/domain/forecast/estimateMonthlyYield';

import { readSampleJson } from './samples';

function calculateErrorPct(modelKwh, referenceKwh) {
  return Math.abs(modelKwh / referenceKwh - 1) * 100;
}

const references = readSampleJson('forecast', 'reference-yields.json');
const annualErrorsPct = references.map(reference =>
  calculateErrorPct(
    sum(estimateMonthlyYield(reference)),
    sum(reference.monthlyKwh),
  ),
);
const monthlyErrorsPct = references.flatMap(reference =>
  zipWith(
    estimateMonthlyYield(reference),
    reference.monthlyKwh,
    calculateErrorPct,
  ),
);

describe(`estimateMonthlyYield on ${references.length} PVGIS and PVWatts cases`, () => {
  describe.each([
    ['annual median', median(annualErrorsPct), 3.5],
    ['annual p90', percentile(annualErrorsPct, 90), 8],
    ['annual maximum', Math.max(...annualErrorsPct), 15],
    ['monthly median', median(monthlyErrorsPct), 5],
    ['monthly p90', percentile(monthlyErrorsPct, 90), 12],
  ])('%s error', (_statistic, errorPct, limitPct) => {
    it(`is at most ${limitPct}% (measured ${errorPct.toFixed(1)}%)`, () => {
      expect(errorPct).toBeLessThanOrEqual(limitPct);
    });
  });
});
