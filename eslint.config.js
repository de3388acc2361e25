const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const importRules = require('./eslint.imports');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** APIs that Node has, so tests pass, but Hermes lacks on one platform or both. */
const hermesRestrictions = [
  {
    selector: 'MemberExpression[property.name="toSorted"]',
    message: 'Hermes lacks toSorted; use sortBy from es-toolkit.',
  },
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat|getCanonicalLocales)$/]',
    message: 'Hermes has only Intl.Collator, DateTimeFormat and NumberFormat.',
  },
  {
    selector:
      'MemberExpression[property.name=/^format(ToParts|Range|RangeToParts)$/], Property[key.name="signDisplay"], Property[key.name="notation"][value.value="compact"]',
    message: 'Hermes does not support this Intl feature on iOS.',
  },
];

const sourceRestrictions = [
  ...hermesRestrictions,
  {
    selector:
      'BinaryExpression[left.property.name="OS"][right.value="web"], CallExpression[callee.object.name="Platform"] Property[key.name="web"]',
    message: 'Browser-only code belongs in dev/.',
  },
  {
    selector: 'ImportDeclaration[source.value="es-toolkit"]',
    message:
      'The package root bundles every function; import es-toolkit/CATEGORY/NAME.',
  },
];

const clockRestriction = {
  selector:
    'MemberExpression[object.name=/^(Date|DateTime|performance)$/][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'src/domain takes the current time as a parameter.',
};

function restrictSyntax(directory, restrictions) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', ...restrictions] },
  };
}

module.exports = defineConfig(
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'dev/public',
    'test-results',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^@?\\w'],
            ['^@/', '^@test/'],
            ['^\\.'],
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['Object', 'Map'].map(object => ({
          object,
          property: 'groupBy',
          message: 'Node 20 lacks it; use groupBy from es-toolkit.',
        })),
      ],
      // These parse every imported package to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-require-imports': [
        'error',
        // Assets, and what is evaluated on demand: a language or a dev entry.
        { allow: ['\\.(png|ttf)$', '/languages/', 'Entry$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/consistent-type-specifier-style': ['error', 'prefer-top-level'],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          message: 'UI text belongs in src/translations',
          'jsx-attributes': {
            include: [
              /^(aria-label|aria-valuetext|alt)$/,
              /^(label|title|subtitle|description|placeholder|hint|message|summary|caption|text)$/,
              /(Label|Title|Description|Hint|Message|Text)$/,
            ],
          },
          // Arguments are translation keys, routes and option names.
          callees: { exclude: [/./] },
          'object-properties': { include: [/^(label|title)$/] },
          words: { exclude: [/^\P{Letter}*$/u] },
        },
      ],
    },
  },
  restrictSyntax('dev', hermesRestrictions),
  restrictSyntax('src', sourceRestrictions),
  restrictSyntax('src/domain', [...sourceRestrictions, clockRestriction]),
  importRules,
);
