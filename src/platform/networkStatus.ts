import type { NetInfoState } from '@react-native-community/netinfo';
import * as NetInfo from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/services';

/** An unknown state counts as online, so that it never blocks a request. */
function isOnline({ isConnected }: NetInfoState): boolean {
  return isConnected !== false;
}

export function createNetworkStatus(): NetworkStatus {
  // The default reachability check polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // The state that NetInfo.fetch caches can be stale after a suspension.
    fetchIsOnline: async () => isOnline(await NetInfo.refresh()),

    subscribeToChanges(listener) {
      let wasOnline: boolean | null = null;
      // NetInfo also emits when details such as the signal strength change.
      return NetInfo.addEventListener(state => {
        if (isOnline(state) === wasOnline) return;
        wasOnline = isOnline(state);
        listener(wasOnline);
      });
    },
  };
}
