import type { ReactNode } from 'react';
import { View } from 'react-native';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableProps {
  label: string;
  valueText: string;
  onStep: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** Presents a dragged control to screen readers as one value that a swipe steps. */
export function Adjustable({
  label,
  valueText,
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
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
      }}
    >
      <View aria-hidden>{children}</View>
    </View>
  );
}
