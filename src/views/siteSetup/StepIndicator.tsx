import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

/** Decorative: the header states the step as text. */
export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps) {
  const reachedBackground = useBackgroundStyle('primary');
  const remainingBackground = useBackgroundStyle('outlineVariant');

  return (
    <View aria-hidden style={styles.row}>
      {range(stepCount).map(index => (
        <View
          key={index}
          style={[
            styles.segment,
            index <= stepIndex ? reachedBackground : remainingBackground,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  segment: { flex: 1, height: SPACING.xs, borderRadius: RADII.pill },
});
