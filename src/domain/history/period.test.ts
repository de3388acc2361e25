import { getPeriodRange } from './period';

const MONDAY = 1;
const SATURDAY = 6;
const SUNDAY = 7;

describe('getPeriodRange', () => {
  it.each([
    [MONDAY, '2026-06-08', '2026-06-14'],
    [SATURDAY, '2026-06-13', '2026-06-19'],
    [SUNDAY, '2026-06-14', '2026-06-20'],
  ])(
    'starts the week of a Sunday on firstWeekday %i',
    (firstWeekday, from, to) => {
      expect(getPeriodRange('week', '2026-06-14', firstWeekday)).toEqual({
        from,
        to,
      });
    },
  );

  it('returns a week that spans two years', () => {
    expect(getPeriodRange('week', '2026-01-01', MONDAY)).toEqual({
      from: '2025-12-29',
      to: '2026-01-04',
    });
  });

  it('includes the leap day in its month', () => {
    expect(getPeriodRange('month', '2024-02-10', MONDAY)).toEqual({
      from: '2024-02-01',
      to: '2024-02-29',
    });
  });
});
