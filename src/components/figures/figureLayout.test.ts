import { fitsInColumns } from './figureLayout';

function fitsThreeFigures({
  label = 'Exported',
  value = '461',
  width = 360,
  fontScale = 1,
}) {
  const figures = Array(3).fill({ label, value });
  return fitsInColumns(figures, 18, { width, fontScale });
}

it('fits three short figures in a window of 360', () => {
  expect(fitsThreeFigures({})).toBe(true);
});

it.each([
  { width: 320 },
  { fontScale: 2 },
  { value: '416,967' },
  { label: 'Schwächster Tag' },
])('does not fit three figures with %j', overrides => {
  expect(fitsThreeFigures(overrides)).toBe(false);
});
