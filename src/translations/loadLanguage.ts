import type { ResourceKey } from 'i18next';

import type { Language } from '@/domain/entities/settings';

import { i18n } from './i18n';

/** Metro evaluates a file on its first `require`, so unused languages stay unloaded. */
const LANGUAGE_LOADERS: Record<Language, () => ResourceKey> = {
  bg: () => require('./languages/bg.json'),
  cs: () => require('./languages/cs.json'),
  da: () => require('./languages/da.json'),
  de: () => require('./languages/de.json'),
  el: () => require('./languages/el.json'),
  en: () => require('./languages/en.json'),
  es: () => require('./languages/es.json'),
  et: () => require('./languages/et.json'),
  fi: () => require('./languages/fi.json'),
  fr: () => require('./languages/fr.json'),
  hr: () => require('./languages/hr.json'),
  hu: () => require('./languages/hu.json'),
  it: () => require('./languages/it.json'),
  lt: () => require('./languages/lt.json'),
  lv: () => require('./languages/lv.json'),
  nb: () => require('./languages/nb.json'),
  nl: () => require('./languages/nl.json'),
  pl: () => require('./languages/pl.json'),
  pt: () => require('./languages/pt.json'),
  ro: () => require('./languages/ro.json'),
  sk: () => require('./languages/sk.json'),
  sl: () => require('./languages/sl.json'),
  sr: () => require('./languages/sr.json'),
  sv: () => require('./languages/sv.json'),
  tr: () => require('./languages/tr.json'),
  uk: () => require('./languages/uk.json'),
};

export function loadLanguage(language: Language): void {
  if (i18n.hasResourceBundle(language, 'translation')) return;
  i18n.addResourceBundle(language, 'translation', LANGUAGE_LOADERS[language]());
}
