import { LANGUAGES } from '@/domain/entities/settings';

import { i18n } from './i18n';
import { getLocalization } from './localization';

function localize(language, languageTags = ['en-GB']) {
  return getLocalization(
    { language, units: 'kWh' },
    { languageTags, uses24HourClock: true },
  );
}

afterEach(() => {
  for (const language of LANGUAGES.filter(code => code !== 'en')) {
    i18n.removeResourceBundle(language, 'translation');
  }
});

it('loads only the active language and English', () => {
  localize('system', ['de-AT', 'fr-FR']);

  expect(
    LANGUAGES.filter(code => i18n.hasResourceBundle(code, 'translation')),
  ).toEqual(['de', 'en']);
});

it.each(LANGUAGES)('loads the file of %s', language => {
  const expectedText = jest.requireActual(`./languages/${language}.json`)
    .welcome.headline;

  expect(localize(language).t('welcome.headline')).toBe(expectedText);
});

it('selects the Polish plural category "many" for 5', () => {
  const { exactUsedKey } = localize('pl').t('settings.sites.count', {
    count: 5,
    returnDetails: true,
  });

  expect(exactUsedKey).toBe('settings.sites.count_many');
});
