// Each mock is the one that its library publishes for Jest.
jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/lib/module/mock'),
  // victory-native sets state through runOnJS one frame after a chart mounts.
  runOnJS:
    callback =>
    (...args) =>
      queueMicrotask(() => {
        const runCallback = () => void callback(...args);
        if (globalThis.IS_REACT_ACT_ENVIRONMENT)
          require('react').act(runCallback);
        else runCallback();
      }),
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
