import { createPriceColumns } from './priceColumns';

function buildPrice(startMs, endMs, pricePerKwh, source = 'entsoe') {
  return { startMs, endMs, pricePerKwh, source };
}

it('divides mixed resolutions into columns of the finest one', () => {
  const { columns } = createPriceColumns([
    buildPrice(0, 60, 0.3),
    buildPrice(60, 75, 0.2),
  ]);

  expect(columns.map(column => column.pricePerKwh)).toEqual([
    0.3, 0.3, 0.3, 0.3, 0.2,
  ]);
});

it('does not report a fallback price as the highest', () => {
  const { highest } = createPriceColumns([
    buildPrice(0, 60, 0.2),
    buildPrice(60, 120, 0.3, 'fallback'),
  ]);

  expect(highest.pricePerKwh).toBe(0.2);
});

it('returns null while most of the day is unpublished', () => {
  const prices = [
    buildPrice(0, 60, 0.2),
    buildPrice(60, 1440, 0.3, 'fallback'),
  ];

  expect(createPriceColumns(prices)).toBeNull();
});
