import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createInstance } from 'i18next';

const LANGUAGE_DIRECTORY = path.resolve(
  __dirname,
  '../../src/translations/languages',
);

/** Returns `t` for the language of `locale`, such as "de-DE". */
export function createTranslator(locale: string) {
  const { language } = new Intl.Locale(locale);
  const translation = JSON.parse(
    readFileSync(path.join(LANGUAGE_DIRECTORY, `${language}.json`), 'utf8'),
  );
  const i18n = createInstance();
  void i18n.init({
    resources: { [language]: { translation } },
    initAsync: false,
  });
  return i18n.getFixedT(language);
}
