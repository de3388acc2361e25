import { NativeModules } from 'react-native';

/** Makes jest-expo's mock of the native module report a connection. */
export function mockNetworkConnection() {
  const nativeModule = NativeModules.RNCNetInfo as {
    getCurrentState: jest.Mock;
  };
  nativeModule.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
  });
}
