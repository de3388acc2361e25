import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // From iOS 26, a swipe back can start anywhere, also on a slider or a chart.
  fullScreenGestureEnabled: false,
};
