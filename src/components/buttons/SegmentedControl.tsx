import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import { AppPressable } from './AppPressable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const trackBackground = useBackgroundStyle('surfaceVariant');
  const selectedBackground = useBackgroundStyle('primary');
  const hasTwoColumns = useHasLargeText() && options.length > 2;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, trackBackground]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <AppPressable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasTwoColumns && styles.halfWidth]}
          >
            <View style={[styles.indicator, isSelected && selectedBackground]}>
              <AppText
                variant="bodyStrong"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
                align="center"
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.hero },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
  },
  halfWidth: { minWidth: '50%' },
  indicator: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.hero - SPACING.xs,
    overflow: 'hidden',
  },
  label: { fontSize: 14 },
});
