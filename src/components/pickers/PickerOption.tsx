import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

/** Two digits at this scale fill a seventh of a 320-point screen. */
export const MAX_OPTION_FONT_SCALE = 2;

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
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_OPTION_FONT_SCALE}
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
