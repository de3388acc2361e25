/**
 * Jest evaluates every imported module again for each test file. Files in these
 * directories load an import on first use instead, as with Metro's inline
 * requires, so a test loads only the components that it renders.
 */
const LAZY_IMPORT_DIRECTORIES = [
  'src/components',
  'src/views',
  'node_modules/@react-navigation',
  'node_modules/@shopify',
  'node_modules/react-native-gesture-handler',
  'node_modules/react-native-paper',
  'node_modules/react-native-reanimated',
  'node_modules/react-native-screens',
  'node_modules/react-native-svg',
  'node_modules/victory-native',
];

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    {
      include: LAZY_IMPORT_DIRECTORIES.map(directory => `../../${directory}`),
      // Testing Library registers its hooks on import, before any test runs.
      exclude: /\.test\.tsx?$/,
      presets: [['babel-preset-expo', { lazyImports: () => true }]],
    },
  ],
};
