const path = require('node:path');

/** Name prefixes of packages that ship ES modules, Flow or TypeScript. */
const TRANSFORMED_PACKAGE_PREFIXES = [
  '@expo',
  '@noble',
  '@peculiar',
  '@react-native',
  '@react-navigation',
  '@scure',
  '@shopify',
  'asn1js',
  'color',
  'country-to-currency',
  'd3-',
  'expo',
  'fast-check',
  'immer',
  'internmap',
  'is-any-array',
  'micro-',
  'ml-array-',
  'nanoid',
  'p-queue',
  'p-timeout',
  'pure-rand',
  'react-native',
  'react-redux',
  'standard-navigation',
  'victory',
];

const baseProject = {
  rootDir: path.resolve(__dirname, '../..'),
  roots: ['src', 'dev', 'scripts', 'test'].map(name => `<rootDir>/${name}`),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Returns a Jest project for code that does not import React Native. */
function createNodeProject(options) {
  return {
    ...baseProject,
    displayName: 'unit',
    testEnvironment: 'node',
    globals: { __DEV__: true },
    transform: {
      '\\.m?[jt]s$': [
        'babel-jest',
        {
          configFile: false,
          presets: ['@babel/preset-typescript'],
          plugins: ['@babel/plugin-transform-modules-commonjs'],
        },
      ],
    },
    ...options,
  };
}

/** Returns a Jest project on the jest-expo preset of `platform`. */
function createNativeProject(platform, options) {
  const babelTransform = [
    'babel-jest',
    {
      configFile: require.resolve('./babel.config'),
      caller: { name: 'metro', bundler: 'jest', platform },
    },
  ];
  return {
    ...baseProject,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/setup/skiaEnvironment.js',
    resolver: '<rootDir>/test/setup/resolver.js',
    moduleNameMapper: {
      ...baseProject.moduleNameMapper,
      // Jest has no XMLHttpRequest; the Node build reaches loopback servers.
      '^axios$': require.resolve('axios'),
    },
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    setupFiles: [
      '@shopify/flash-list/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
      'react-native-gesture-handler/jestSetup.js',
      '<rootDir>/test/setup/nativeModules.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/testingLibrary.js'],
    ...options,
  };
}

module.exports = { createNativeProject, createNodeProject };
