import type { SharedValue } from 'react-native-reanimated';
import { Easing, useDerivedValue, withTiming } from 'react-native-reanimated';

const INTERPOLATION_MS = 60;

/** Interpolates 50 Hz samples to the display's frame rate, on the UI thread. */
export function useSmoothedAngle(angleDeg: SharedValue<number>) {
  return useDerivedValue(() =>
    withTiming(angleDeg.get(), {
      duration: INTERPOLATION_MS,
      easing: Easing.linear,
    }),
  );
}
