import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

interface PickerOptionProps {
  text: string;
  /** Read by screen readers in place of `text`. */
  label: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A day, month, year, hour or minute in a picker. It fills its column. */
export function PickerOption({ text, checked, ...control }: PickerOptionProps) {
  const background = useBackgroundStyle(checked ? 'primary' : undefined);

  return (
    <AppPressable
      {...control}
      role="radio"
      aria-checked={checked}
      style={styles.option}
    >
      <View style={[styles.indicator, background]}>
        <AppText
          variant="bodyStrong"
          color={checked ? 'onPrimary' : 'onSurface'}
          align="center"
        >
          {text}
        </AppText>
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: MIN_TOUCH_SIZE, padding: SPACING.xxs },
  indicator: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADII.field,
    overflow: 'hidden',
  },
});
