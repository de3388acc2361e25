const { testTimeout } = require('./jest.config');
const {
  createNativeProject,
  createNodeProject,
} = require('./test/setup/projects');

module.exports = {
  testTimeout,
  projects: [
    createNodeProject({
      testMatch: ['<rootDir>/test/conformance/**/*.test.ts'],
    }),
    createNativeProject('ios', {
      testMatch: ['<rootDir>/test/conformance/**/*.test.tsx'],
    }),
  ],
};
