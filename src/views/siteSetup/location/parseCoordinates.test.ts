import { parseCoordinate, parseCoordinatePair } from './parseCoordinates';

describe('parseCoordinate', () => {
  it.each([
    ['48.137', 'lat', 48.137],
    [' 48,137 ', 'lat', 48.137],
    ['−33.9', 'lat', -33.9],
    ['33.9 s', 'lat', -33.9],
    ['N 48.137°', 'lat', 48.137],
    ['122.4° W', 'lon', -122.4],
    [`11°34'30"E`, 'lon', 11.575],
  ])('reads "%s" as %s %d', (text, axis, expected) => {
    expect(parseCoordinate(text, axis)).toBeCloseTo(expected, 6);
  });

  it.each([
    ['', 'lat'],
    ['90.1', 'lat'],
    ['181', 'lon'],
    ['11.575 E', 'lat'],
    ['-33.9 S', 'lat'],
    [`48°61'`, 'lat'],
    ['Munich', 'lon'],
  ])('rejects "%s" as %s', (text, axis) => {
    expect(parseCoordinate(text, axis)).toBeNull();
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '48.137, 11.575',
    '48.137,11.575',
    '(48.137, 11.575)',
    '48,137 11,575',
    '48,137, 11,575',
    '48,137° N, 11,575° E',
    'N 48.137 E 11.575',
  ])('splits "%s"', text => {
    expect(parseCoordinatePair(text)).toEqual({ lat: 48.137, lon: 11.575 });
  });

  it('does not split a decimal comma', () => {
    expect(parseCoordinatePair('48,137')).toBeNull();
  });
});
