import * as fc from 'fast-check';
import { z } from 'zod';

import { ProviderError } from '@/api/ProviderError';
import { catchProviderError } from '@test/catchProviderError';
import type { PriceSeries } from '@test/servers/entsoeDocuments';
import {
  buildPriceDocument,
  NO_DATA_DOCUMENT,
} from '@test/servers/entsoeDocuments';

import { parsePriceDocument } from './parsePriceDocument';

const DOCUMENT = buildPriceDocument({ prices: [70, null, -3.5, 12] });

function parsePrices(...series: PriceSeries[]) {
  return parsePriceDocument(buildPriceDocument(...series)).map(
    point => point.pricePerMwh,
  );
}

it.each([
  [15, '2026-06-14T22:15:00.000Z'],
  [30, '2026-06-14T22:30:00.000Z'],
  [60, '2026-06-14T23:00:00.000Z'],
])('keeps a resolution of %i minutes', (resolutionMin, end) => {
  const xml = buildPriceDocument({
    prices: [84.2],
    resolutionMin,
    currency: 'UAH',
  });

  expect(parsePriceDocument(xml)).toEqual([
    {
      zone: '10Y1001A1001A82H',
      start: '2026-06-14T22:00:00.000Z',
      end,
      pricePerMwh: 84.2,
      currency: 'UAH',
      source: 'entsoe',
    },
  ]);
});

it('reads zero, negative and digit-grouped prices', () => {
  expect(parsePrices({ prices: [0, -12.5, '1,250.5'] })).toEqual([
    0, -12.5, 1250.5,
  ]);
});

it('fills the omitted positions of curve A03 from the first point on', () => {
  expect(parsePrices({ prices: [null, 0, null, 9, null] })).toEqual([
    0, 0, 9, 9,
  ]);
});

it('leaves the omitted positions of curve A01 without a price', () => {
  expect(parsePrices({ prices: [5, null, 9], curveType: 'A01' })).toEqual([
    5, 9,
  ]);
});

it('ignores the second auction', () => {
  expect(
    parsePrices({ prices: [99], sequence: 2 }, { prices: [5], sequence: 1 }),
  ).toEqual([5]);
});

it('ignores intraday series', () => {
  expect(parsePrices({ prices: [99], contractType: 'A07' })).toEqual([]);
});

it('removes duplicate series', () => {
  expect(parsePrices({ prices: [5, 6] }, { prices: [5, 6] })).toEqual([5, 6]);
});

it('sorts series by their start', () => {
  expect(
    parsePrices({ prices: [6], start: '2026-06-15T22:00Z' }, { prices: [5] }),
  ).toEqual([5, 6]);
});

it('prefers the finer of two overlapping resolutions', () => {
  expect(
    parsePrices(
      { prices: [50, 60] },
      { prices: [1, 2, 3, 4], resolutionMin: 15 },
    ),
  ).toEqual([1, 2, 3, 4, 60]);
});

it('returns no prices for a "no matching data" acknowledgement', () => {
  expect(parsePriceDocument(NO_DATA_DOCUMENT)).toEqual([]);
});

it.each([
  ['an HTML page', '<html><body>Maintenance</body></html>'],
  [
    'a document truncated between points',
    DOCUMENT.slice(0, DOCUMENT.lastIndexOf('<Point>')),
  ],
  ['an unknown price unit', DOCUMENT.replace('MWH', 'KWH')],
  ['an unknown resolution', DOCUMENT.replace('PT60M', 'P1D')],
  ['an empty price', buildPriceDocument({ prices: [''] })],
  ['a period of centuries', DOCUMENT.replace('<end>2026', '<end>2926')],
])('rejects %s', (_description, xml) => {
  expect(catchProviderError(() => parsePriceDocument(xml))).toMatchObject({
    kind: 'invalid_response',
  });
});

it('parses a mutated document into valid prices or a ProviderError', () => {
  const tokens = DOCUMENT.split(/(<[^>]+>)/).filter(Boolean);
  const replacementArbitrary = fc.oneof(
    fc.constantFrom('', '0', '-1', '1e999', 'NaN', '<', '2026-02-30T00:00Z'),
    fc.constantFrom(...tokens),
    fc.string(),
  );
  const pointSchema = z
    .object({
      start: z.iso.datetime(),
      end: z.iso.datetime(),
      pricePerMwh: z.number(),
    })
    .refine(({ start, end }) => start < end);
  const outcomeSchema = z.union([
    z.instanceof(ProviderError),
    z.array(pointSchema),
  ]);

  fc.assert(
    fc.property(
      fc.nat(tokens.length - 1),
      replacementArbitrary,
      (index, replacement) => {
        const xml = tokens.with(index, replacement).join('');

        const outcome = catchProviderError(() => parsePriceDocument(xml));

        expect(outcomeSchema.safeParse(outcome).error).toBeUndefined();
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
