import { Platform } from 'react-native';

import { loadCanvasKit } from './browser/loadCanvasKit';

// `require` defers evaluation: the app must not load before CanvasKit, and the
// native adapters must not load in a browser.
if (Platform.OS === 'web') {
  void loadCanvasKit().then(() => {
    require('./browser/browserEntry');
  });
} else {
  require('./phoneEntry');
}
