import { memoize } from 'es-toolkit/function/memoize';

import type { Settings } from '@/domain/entities/settings';
import type { DeviceLocale } from '@/services';

import { createFormatters } from './formatters';
import { i18n } from './i18n';
import { loadLanguage } from './loadLanguage';
import { resolveLanguage, resolveLocale } from './resolveLanguage';

const getFormatters = memoize(createFormatters, {
  getCacheKey: ({ locale, uses24HourClock, units }) =>
    `${locale} ${uses24HourClock} ${units}`,
});

/** Text and formats for the user's settings. Works without React. */
export function getLocalization(
  settings: Settings,
  { languageTags, uses24HourClock }: DeviceLocale,
) {
  const language = resolveLanguage(settings.language, languageTags);
  loadLanguage(language);
  return {
    language,
    t: i18n.getFixedT(language),
    formatters: getFormatters({
      locale: resolveLocale(language, languageTags),
      uses24HourClock,
      units: settings.units,
    }),
  };
}

export type Localization = ReturnType<typeof getLocalization>;
