import { AppState } from 'react-native';

import type { AppLifecycle } from '@/services';

/** iOS is "inactive", but visible, under a system prompt or Control Centre. */
function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

export const lifecycle: AppLifecycle = {
  isInForeground,

  subscribeToChanges(listener) {
    let wasInForeground = isInForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isInForeground() === wasInForeground) return;
      wasInForeground = isInForeground();
      listener(wasInForeground);
    });
    return () => {
      subscription.remove();
    };
  },
};
