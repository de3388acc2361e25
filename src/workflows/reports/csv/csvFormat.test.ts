import { parse } from 'papaparse';

import { buildReading, buildSite } from '@test/builders';

import { formatCsvRows } from './csvFormat';

function parseSiteCell(name) {
  return parse(formatCsvRows(buildSite({ name }), [buildReading()]), {
    delimiter: ',',
  }).data[0][0];
}

it("writes a reading with the site's UTC offset and a decimal point", () => {
  expect(
    formatCsvRows(buildSite(), [buildReading({ productionWh: 500.5 })]),
  ).toBe(
    '"Home roof",2026-06-15T13:00:00+02:00,6000,500.5,100,0,400,backfill\r\n',
  );
});

it('leaves unmeasured values empty', () => {
  const reading = buildReading({
    consumptionWh: null,
    importWh: null,
    exportWh: null,
  });

  expect(formatCsvRows(buildSite(), [reading])).toContain(',500,,,,backfill');
});

it.each(['<b>=1+1/../x', 'Barn, "east"', 'Дах', 'a;=1+1'])(
  'keeps the site name %s in one cell',
  name => {
    expect(parseSiteCell(name)).toBe(name);
  },
);

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1', '=1+1\nx'])(
  'marks the formula %j as text',
  name => {
    expect(parseSiteCell(name)).toBe(`'${name}`);
  },
);
