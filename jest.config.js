const {
  createNativeProject,
  createNodeProject,
} = require('./test/setup/projects');

const nativeTests = {
  testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/conformance/'],
};

module.exports = {
  // The first render of a test file includes Babel's work on a cold cache.
  testTimeout: 120_000,
  projects: [
    createNodeProject({
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [
        '<rootDir>/src/platform/',
        '<rootDir>/test/conformance/',
      ],
    }),
    createNativeProject('ios', nativeTests),
    createNativeProject('android', nativeTests),
  ],
};
