import { sumBy } from 'es-toolkit';

import { createSiteForecast } from '@/domain/forecast/siteForecast';
import { getYearRange } from '@/domain/time/isoDate';
import { buildSite } from '@test/builders';
import { buildRecentDays } from '@test/timeSeries';

import { estimateMonthlyEnergy } from './expectedEnergy';

const site = buildSite();
const forecast = createSiteForecast(site);
const forecastKwh = forecast.getRangeKwh(getYearRange(2026));

function estimateYearKwh(days, field) {
  return sumBy(
    estimateMonthlyEnergy(site, days, forecast),
    month => month[field],
  );
}

it('returns a complete year as recorded', () => {
  expect(estimateYearKwh(buildRecentDays(365), 'selfSuppliedKwh')).toBeCloseTo(
    4380,
  );
});

it('applies the assumed self-consumption to the forecast without history', () => {
  expect(estimateYearKwh([], 'selfSuppliedKwh') / forecastKwh).toBeCloseTo(0.3);
});

it('stays within 5% of the forecast after a single overcast day', () => {
  const days = buildRecentDays(1, { productionKwh: 2 });

  expect(estimateYearKwh(days, 'productionKwh') / forecastKwh).toBeCloseTo(
    1,
    1,
  );
});

it('limits self-supply to the measured consumption', () => {
  const days = buildRecentDays(10, {
    productionKwh: 4,
    exportKwh: 0,
    importKwh: 0,
    consumptionKwh: 4,
  });

  expect(estimateYearKwh(days, 'selfSuppliedKwh')).toBeCloseTo(1460);
});

it('returns zeros for a month of polar night', () => {
  const arcticSite = buildSite({ lat: 78, lon: 15 });

  const months = estimateMonthlyEnergy(
    arcticSite,
    buildRecentDays(10),
    createSiteForecast(arcticSite),
  );

  expect(months[11]).toEqual({
    productionKwh: 0,
    selfSuppliedKwh: 0,
    exportKwh: 0,
  });
});
