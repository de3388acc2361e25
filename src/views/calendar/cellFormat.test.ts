import { getCellFormat } from './cellFormat';

it.each([
  [0.7, 2],
  [12, 1],
  [60, 0],
  [7000, 0],
])('shows a scale of %d kWh with %i decimals', (scaleMaxKwh, digitCount) => {
  expect(getCellFormat(scaleMaxKwh, 'kWh')).toMatchObject({
    unit: 'kWh',
    digitCount,
  });
});

it.each([
  [60, 3],
  [7000, 2],
])(
  'shows a scale of %d kWh in MWh with %i decimals',
  (scaleMaxKwh, digitCount) => {
    expect(getCellFormat(scaleMaxKwh, 'MWh')).toMatchObject({
      unit: 'MWh',
      digitCount,
    });
  },
);

it('uses kWh where MWh values would not fit a cell', () => {
  expect(getCellFormat(0.7, 'MWh').unit).toBe('kWh');
});
