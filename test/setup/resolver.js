const resolveModule = require('react-native-reanimated/jest/resolver');

/** These resolve to their ES module source, as in Metro, to allow lazy imports. */
const SOURCE_PACKAGES = /^react-native-(gesture-handler|paper|screens|svg)$/;

module.exports = (request, options) =>
  resolveModule(request, {
    ...options,
    mainFields: SOURCE_PACKAGES.test(request) ? ['react-native'] : ['main'],
  });
