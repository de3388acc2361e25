/** Top-level entries of src/, lowest layer first. Imports never point upwards. */
const LAYERS = [
  ['domain'],
  ['api', 'database', 'log', 'slices', 'theme', 'translations'],
  ['platform', 'store', 'workflows'],
  ['components', 'hooks'],
  ['views'],
  ['App'],
];

/** Packages without React, Redux or I/O, which src/domain may import. */
const PURE_PACKAGES = [
  '@photostructure/tz-lookup',
  '@scure/base',
  'es-toolkit',
  'gl-matrix',
  'luxon',
  'magvar',
  'ml-matrix',
  'papaparse',
  'suncalc',
  'zod',
];

const noTestCode = {
  regex: '^(@test|[./]+/test)/',
  message: 'Only test files import test/.',
};
const noDevCode = {
  regex: '^@?[./]+/dev/',
  message: 'Production code never imports dev/.',
};
const noPlatformCode = {
  regex: '^[@.]/platform/',
  allowTypeImports: true,
  message: 'Only the entry points import src/platform; use Services.',
};
const noParentPaths = {
  regex: '^(\\.\\./)+(?!\\.\\./|assets/|\\w+\\.json$)',
  message: 'Import other directories of src/ through the @/ alias.',
};
const noImpureCode = {
  regex: `^(?!\\.|@/domain/|(${PURE_PACKAGES.join('|')})(/|$))`,
  allowTypeImports: true,
  message: 'src/domain imports only itself and PURE_PACKAGES.',
};
const sourcePatterns = [noTestCode, noDevCode, noPlatformCode, noParentPaths];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayerImports(layer) {
  const higherNames = LAYERS.slice(LAYERS.indexOf(layer) + 1).flat();
  const noHigherLayers = {
    regex: `^@/(${higherNames.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'This module is in a higher layer; see LAYERS.',
  };
  return restrictImports(
    layer.map(name => `src/${name}{,/**/*}.{ts,tsx}`),
    [...sourcePatterns, noHigherLayers],
  );
}

// A later entry replaces the patterns of an earlier one for the same file.
module.exports = [
  restrictImports(['{bench,dev,scripts}/**/*.{ts,tsx}'], [noTestCode]),
  restrictImports(['index.ts'], [noTestCode, noDevCode]),
  restrictImports(['src/**/*.{ts,tsx}'], sourcePatterns),
  ...LAYERS.slice(1, -1).map(restrictLayerImports),
  restrictImports(['src/domain/**/*.ts'], [...sourcePatterns, noImpureCode]),
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
];
