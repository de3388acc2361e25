import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { flattenObject } from 'es-toolkit/object/flattenObject';

import { LANGUAGES } from '@/domain/entities/settings';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** The code reads instruction steps and country names as whole objects. */
const OBJECT_ENTRY_SUFFIX =
  /(?<=^(inverterLink|tariff)\..*(steps|countries))\.\w+$/;

/** Names, units and some short words are the same in several languages. */
const MAX_ENGLISH_SHARE = 0.08;
const MAX_ENGLISH_WORD_COUNT = 3;

function readTexts(language) {
  return flattenObject(jest.requireActual(`./languages/${language}.json`));
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

function listExpectedKeys(language) {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(readTexts('en')).flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : [key],
  );
  return [...new Set(keys)];
}

function readSourceCode() {
  const sourceDirectory = path.join(PROJECT_ROOT, 'src');
  return readdirSync(sourceDirectory, { recursive: true })
    .filter(file => /(?<!\.test)\.tsx?$/.test(file))
    .map(file => path.join(sourceDirectory, file))
    .concat(path.join(PROJECT_ROOT, 'app.config.js'))
    .map(file => readFileSync(file, 'utf8'))
    .join('\n');
}

/**
 * A key is used when the source has it in full, or has a template literal that
 * matches it with substitutions that occur in the source as names.
 */
function listUnusedKeys(keys, sourceCode) {
  const names = new Set(sourceCode.match(/\w+(\.\w+)*/g));
  const patterns = (
    sourceCode.match(/`\w+\.[\w.]*(\$\{[^}]+\}[\w.]*)+`/g) ?? []
  ).map(template => {
    const fixedParts = template.slice(1, -1).split(/\$\{[^}]+\}/);
    return new RegExp(`^${fixedParts.join('(.+)')}$`);
  });

  function isUsed(key) {
    return (
      names.has(key) ||
      patterns.some(pattern =>
        pattern
          .exec(key)
          ?.slice(1)
          .every(name => names.has(name)),
      )
    );
  }

  return keys
    .map(key => key.replace(PLURAL_SUFFIX, '').replace(OBJECT_ENTRY_SUFFIX, ''))
    .filter(key => !isUsed(key));
}

const englishTexts = readTexts('en');

describe.each(LANGUAGES)('%s', language => {
  const texts = readTexts(language);

  it('has the English keys, with every plural category of the language', () => {
    expect(Object.keys(texts).sort()).toEqual(
      listExpectedKeys(language).sort(),
    );
  });

  it('has the English placeholders', () => {
    const changedKeys = Object.keys(texts).filter(key => {
      const englishText =
        englishTexts[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      return (
        listPlaceholders(texts[key]).join() !==
        listPlaceholders(englishText).join()
      );
    });

    expect(changedKeys).toEqual([]);
  });
});

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  'the %s translation',
  language => {
    const unchangedTexts = Object.entries(readTexts(language))
      .filter(([key, text]) => text === englishTexts[key])
      .map(([, text]) => text);

    it('has few texts in common with English', () => {
      expect(
        unchangedTexts.length / Object.keys(englishTexts).length,
      ).toBeLessThan(MAX_ENGLISH_SHARE);
    });

    it('has no English sentence', () => {
      const sentences = unchangedTexts.filter(
        text => text.split(' ').length > MAX_ENGLISH_WORD_COUNT,
      );

      expect(sentences).toEqual([]);
    });
  },
);

describe('unused keys', () => {
  it('do not exist in English', () => {
    expect(listUnusedKeys(Object.keys(englishTexts), readSourceCode())).toEqual(
      [],
    );
  });

  it('are detected beside a key that a template literal uses', () => {
    const sourceCode = "const unit = 'day'; t(`history.units.${unit}`);";

    expect(
      listUnusedKeys(['history.units.day', 'history.units.decade'], sourceCode),
    ).toEqual(['history.units.decade']);
  });
});
