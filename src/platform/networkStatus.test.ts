import { DeviceEventEmitter } from 'react-native';

import { mockNetworkConnection } from '@test/nativeModules/netInfo';

import { createNetworkStatus } from './networkStatus';

// Only the native module is replaced, so NetInfo's reachability logic runs.
mockNetworkConnection();

function emitConnectionChange(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
}

it('reports a connection without sending a request', async () => {
  const fetchSpy = jest.fn().mockRejectedValue(new Error('Unexpected request'));
  globalThis.fetch = fetchSpy;

  expect(await createNetworkStatus().fetchIsOnline()).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('reports only transitions between online and offline', async () => {
  const network = createNetworkStatus();
  await network.fetchIsOnline();
  const listener = jest.fn();
  network.subscribeToChanges(listener);

  [true, null, false, false, true].forEach(emitConnectionChange);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});
