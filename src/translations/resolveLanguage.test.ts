import { resolveLanguage, resolveLocale } from './resolveLanguage';

describe('resolveLanguage', () => {
  it.each([
    [['pt-BR'], 'pt'],
    [['no'], 'nb'],
    [['nn-NO'], 'nb'],
    [['ja-JP', 'de-DE'], 'de'],
    [['ja-JP'], 'en'],
    [[], 'en'],
  ])('resolves the device languages %j to %s', (languageTags, expected) => {
    expect(resolveLanguage('system', languageTags)).toBe(expected);
  });

  it('prefers the selected language to the device language', () => {
    expect(resolveLanguage('fi', ['de-DE'])).toBe('fi');
  });
});

describe('resolveLocale', () => {
  it.each([
    ['de', ['de-CH'], 'de-CH'],
    ['de', ['en-US'], 'de'],
    ['en', ['en-US'], 'en-US'],
    ['en', ['de-DE'], 'en-GB'],
    ['es', ['es-419'], 'es-419'],
    ['nb', ['nn-NO'], 'nb-NO'],
    ['sr', ['sr-Cyrl-RS'], 'sr-Latn-RS'],
  ] as const)(
    'resolves %s on a device with %j to %s',
    (language, languageTags, expected) => {
      expect(resolveLocale(language, [...languageTags])).toBe(expected);
    },
  );
});
