import { listDates } from '@/domain/time/isoDate';
import { requestRecalculation } from '@/slices/recalculations';
import {
  buildDailyTotal,
  buildSite,
  TEST_PRICE_ZONE,
  TEST_SITE_ID,
} from '@test/builders';
import { createTestStore } from '@test/stores/createTestStore';
import { UNMETERED, ZERO_ENERGY } from '@test/timeSeries';

import { exportPdf } from './exportPdf';

const TEN_DAYS = { from: '2026-06-01', to: '2026-06-10' };

/** Every date of `range` has the same daily total, with the overrides of `day`. */
async function printHtml({
  site = buildSite(),
  range = TEN_DAYS,
  day = {},
  ...seed
} = {}) {
  const { store, services } = await createTestStore({
    sites: [site],
    dailyTotals: listDates(range).map(date =>
      buildDailyTotal({ date, ...day }),
    ),
    ...seed,
  });
  await store.dispatch(exportPdf({ site, range }));
  return services.pdfPrinter.printToFile.mock.calls[0][0];
}

async function printText(options) {
  const html = await printHtml(options);
  return html.replace(/(<[^>]*>|&nbsp;|\s)+/g, ' ');
}

it.each([
  'Produced 200 kWh',
  'Self-consumption 60 %',
  'Self-sufficiency 80 %',
  'Saved €42.40 Avoided grid cost €36.00 Feed-in income €6.40 Grid cost €9.00',
  'Fixed price · €0.30/kWh €0.08/kWh',
  'Peak capacity 9.8 kWp',
])('states "%s"', async expected => {
  expect(await printText()).toContain(expected);
});

it('escapes the site name', async () => {
  const html = await printHtml({ site: buildSite({ name: '<b>=1+1/../x' }) });

  expect(html).toContain('<h1>&lt;b&gt;=1+1/../x</h1>');
  expect(html).not.toContain('<b>=1+1');
});

it('sets the page margin that the printer expects', async () => {
  expect(await printHtml()).toContain('@page { margin: 36pt }');
});

it('references no other resource', async () => {
  expect(await printHtml()).not.toMatch(/src=|href=|url\(|@import/);
});

it("uses the app's language and energy unit", async () => {
  expect(
    await printText({ settings: { language: 'de', units: 'MWh' } }),
  ).toContain('0,200 MWh');
});

it('repeats the table header on each page of a long table', async () => {
  const text = await printText({
    range: { from: '2026-03-01', to: '2026-05-31' },
  });

  expect(text.match(/Day by day Period Produced kWh/g)).toHaveLength(3);
});

it('marks a missing day and prints no zero for it', async () => {
  const dailyTotals = [
    buildDailyTotal({ date: '2026-06-02' }),
    buildDailyTotal({ date: '2026-06-03', ...ZERO_ENERGY, missing: true }),
  ];

  expect(await printText({ dailyTotals })).toContain('3 Jun 2026 No data —');
});

it('counts the missing days of a month in its row', async () => {
  const text = await printText({
    range: { from: '2026-01-01', to: '2026-05-31' },
    dailyTotals: [
      buildDailyTotal({ date: '2026-03-01' }),
      buildDailyTotal({ date: '2026-03-02', missing: true }),
    ],
  });

  expect(text).toContain('Mar 2026 1 day missing');
});

it('labels the savings of an unmetered site as an estimate', async () => {
  expect(await printText({ day: UNMETERED })).toContain(
    'Saved (estimate) €42.40',
  );
});

it('omits the energy balance of an unmetered site', async () => {
  expect(await printText({ day: UNMETERED })).not.toMatch(
    /Energy balance|Imported/,
  );
});

it('says how much of the savings uses the fallback price', async () => {
  const text = await printText({
    site: buildSite({ priceZone: TEST_PRICE_ZONE }),
    day: { priceBasis: 'fallback' },
  });

  expect(text).toContain('used on 10 days, which account for €42.40');
});

it('moves four tariffs to a page of their own', async () => {
  const earlierTariffs = ['2026-06-02', '2026-06-04', '2026-06-06'].map(
    lastDate => ({ ...buildSite(), lastDate }),
  );

  const text = await printText({ site: buildSite({ earlierTariffs }) });

  expect(text).toMatch(/Page 2 of 4 .* Price basis .* Page 3 of 4/);
});

it('rounds the paid-back share down', async () => {
  expect(await printText({ site: buildSite({ systemCost: 42.5 }) })).toContain(
    '99% paid back',
  );
});

it('truncates a negative paid-back share toward zero', async () => {
  expect(await printText({ day: { savings: -1 } })).toContain(' 0% paid back');
});

it('omits ROI without a system cost', async () => {
  expect(await printText({ site: buildSite({ systemCost: 0 }) })).not.toContain(
    'Return on investment',
  );
});

it('draws finite charts for zero energy in polar night', async () => {
  const html = await printHtml({
    site: buildSite({ lat: 80 }),
    range: { from: '2025-12-10', to: '2025-12-20' },
    day: ZERO_ENERGY,
  });

  expect(html).not.toMatch(/NaN|Infinity/);
});

it('finishes a pending recalculation first', async () => {
  const text = await printText({
    site: buildSite({ fixedTariff: 1 }),
    actions: [
      requestRecalculation({
        siteId: TEST_SITE_ID,
        fromDate: null,
        hasLocationChanged: false,
      }),
    ],
  });

  expect(text).toContain('Saved €126.40');
});
