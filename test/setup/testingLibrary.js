const { configure } = require('@testing-library/react-native');

// On a cold cache, Babel compiles a screen while a query waits for it.
configure({ asyncUtilTimeout: 15_000 });
