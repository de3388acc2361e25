import type { ReactNode } from 'react';
import { View } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps {
  label: string;
  valueText: string;
  /** The position of the value in its range, from 0 to 1. */
  fraction: number;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** Presents a dragged control to screen readers as one value that a swipe steps. */
export function Adjustable({
  label,
  valueText,
  fraction,
  onStep,
  children,
}: AdjustableProps) {
  return (
    <View
      accessible
      // iOS maps `role="slider"` to no trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      // The native range holds integers only.
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
      }}
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}
