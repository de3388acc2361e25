import type { Language, Settings } from '@/domain/entities/settings';
import { LANGUAGES } from '@/domain/entities/settings';

const LANGUAGE_ALIASES: Record<string, Language> = { no: 'nb', nn: 'nb' };

/** The translations are British English and European Portuguese. */
const DEFAULT_REGIONS: Partial<Record<Language, string>> = {
  en: 'GB',
  pt: 'PT',
};

function parseLanguageTag(tag: string) {
  const [code = '', ...subtags] = tag.split('-');
  return {
    language:
      LANGUAGES.find(language => language === code) ?? LANGUAGE_ALIASES[code],
    region: subtags.find(subtag => /^([A-Z]{2}|\d{3})$/.test(subtag)),
  };
}

/** `system` selects the first supported device language, or English. */
export function resolveLanguage(
  setting: Settings['language'],
  languageTags: string[],
): Language {
  if (setting !== 'system') return setting;
  return (
    languageTags.map(parseLanguageTag).find(tag => tag.language !== undefined)
      ?.language ?? 'en'
  );
}

/** Returns the formatting locale, with the device's region for `language`. */
export function resolveLocale(
  language: Language,
  languageTags: string[],
): string {
  const deviceTag = languageTags
    .map(parseLanguageTag)
    .find(tag => tag.language === language);
  const region = deviceTag?.region ?? DEFAULT_REGIONS[language];
  const baseTag = language === 'sr' ? 'sr-Latn' : language;
  return region === undefined ? baseTag : `${baseTag}-${region}`;
}
