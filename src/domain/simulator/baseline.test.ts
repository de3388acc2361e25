import { createSiteForecast } from '@/domain/forecast/siteForecast';
import { getYearRange } from '@/domain/time/isoDate';
import { buildSite, TEST_DATE } from '@test/builders';
import { buildRecentDays, UNMETERED } from '@test/timeSeries';

import { createBaseline } from './baseline';

const site = buildSite({ capacityKwp: 10 });

it('uses a metered year as recorded', () => {
  expect(createBaseline(site, buildRecentDays(365), TEST_DATE)).toMatchObject({
    yearlyKwhPerKwp: 730,
    selfConsumptionPct: 60,
    yearlyExportKwh: expect.closeTo(2920),
  });
});

it("annualizes a short history with the forecast's monthly shares", () => {
  const forecast = createSiteForecast(site);
  const yearShare =
    forecast.getMonthKwh('2026-06') /
    3 /
    forecast.getRangeKwh(getYearRange(2026));

  const { yearlyExportKwh } = createBaseline(
    site,
    buildRecentDays(10),
    TEST_DATE,
  );

  expect(yearlyExportKwh * yearShare).toBeCloseTo(80);
});

it('limits the annualized export of a sunny week to the yearly production', () => {
  const sunnyDays = buildRecentDays(7, { productionKwh: 70, exportKwh: 68 });

  const { yearlyExportKwh, yearlyKwhPerKwp } = createBaseline(
    site,
    sunnyDays,
    TEST_DATE,
  );

  expect(yearlyExportKwh).toBeCloseTo(yearlyKwhPerKwp * site.capacityKwp);
});

it.each([
  ['no history', []],
  ['no meter', buildRecentDays(365, UNMETERED)],
  ['a single day', buildRecentDays(1)],
  ['only missing days', buildRecentDays(365, { missing: true })],
])('assumes the self-consumption with %s', (_description, days) => {
  expect(createBaseline(site, days, TEST_DATE)).toMatchObject({
    selfConsumptionPct: 30,
    meteredDayCount: 0,
    gridDays: null,
  });
});

it('derives the export of an unmetered site from its production', () => {
  expect(
    createBaseline(site, buildRecentDays(365, UNMETERED), TEST_DATE)
      .yearlyExportKwh,
  ).toBeCloseTo(5110);
});

it('has no grid days with less than 12 months of history', () => {
  expect(
    createBaseline(site, buildRecentDays(350), TEST_DATE).gridDays,
  ).toBeNull();
});
