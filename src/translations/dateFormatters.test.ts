import { createDateFormatters } from './dateFormatters';

it.each(['formatTime', 'formatDateTime'])(
  '%s puts a non-breaking space before the day period',
  formatterName => {
    const formatInstant = createDateFormatters('el', false)[formatterName];

    expect(formatInstant('2026-05-18T14:05:00Z', 'UTC')).toMatch(
      /2:05[\u00A0\u202F]μ\.μ\.$/,
    );
  },
);

it('attaches the day period to a time with a full stop', () => {
  const { formatTime } = createDateFormatters('fi', false);

  expect(formatTime('2026-05-18T14:05:00Z', 'UTC')).toMatch(
    /^2\.05[\u00A0\u202F]ip\.$/,
  );
});
