import { i18n } from '@/translations/i18n';
import { loadLanguage } from '@/translations/loadLanguage';

import { parseCoordinate, parseCoordinatePair } from './parseCoordinates';

function loadTranslator(language) {
  loadLanguage(language);
  return i18n.getFixedT(language);
}

const t = loadTranslator('en');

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
    expect(parseCoordinate(text, axis, t)).toBeCloseTo(expected, 6);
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
    expect(parseCoordinate(text, axis, t)).toBeNull();
  });

  it.each([
    ['de', '11,5 O', 'lon', 11.5],
    ['pt', '9,1 O', 'lon', -9.1],
    ['cs', '33,9 J', 'lat', -33.9],
    ['cs', '48,1 N', 'lat', 48.1],
    ['el', '37,9 N', 'lat', 37.9],
    ['fi', '24,9 E', 'lon', 24.9],
    ['hu', '9,1° Ny', 'lon', -9.1],
    ['uk', '50,4 пн', 'lat', 50.4],
  ])('in %s, reads "%s" as %s %d', (language, text, axis, expected) => {
    expect(parseCoordinate(text, axis, loadTranslator(language))).toBe(
      expected,
    );
  });

  describe.each([
    ['cs', 'S'],
    ['sk', 'S'],
    ['sl', 'S'],
    ['hr', 'S'],
    ['sr', 'S'],
    ['el', '\u039D'],
  ])('in %s, where %s can be north or south', (language, letter) => {
    it('rejects the letter', () => {
      expect(
        parseCoordinate(`48,1 ${letter}`, 'lat', loadTranslator(language)),
      ).toBeNull();
    });

    it('has an error message that names the letter', () => {
      expect(loadTranslator(language)('siteForm.invalid.lat')).toContain(
        letter,
      );
    });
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
    expect(parseCoordinatePair(text, t)).toEqual({ lat: 48.137, lon: 11.575 });
  });

  it('splits a pair with local compass letters', () => {
    expect(
      parseCoordinatePair('38,7° N, 9,1° O', loadTranslator('pt')),
    ).toEqual({ lat: 38.7, lon: -9.1 });
  });

  it('does not split a decimal comma', () => {
    expect(parseCoordinatePair('48,137', t)).toBeNull();
  });
});
