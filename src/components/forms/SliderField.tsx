import Slider from '@react-native-community/slider';
import { round } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Quantity } from '@/components/Quantity';
import type { NumberRange } from '@/domain/entities/primitives';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';
import type { QuantityParts } from '@/translations/numberFormatters';
import { joinQuantity } from '@/translations/numberFormatters';

/** The native slider reports floats such as 0.30000001192 for a step of 0.1. */
const VALUE_DIGIT_COUNT = 3;

interface SliderFieldProps {
  label: string;
  value: number;
  /** `value` as it is displayed and spoken. */
  quantity: QuantityParts;
  range: NumberRange;
  step: number;
  onChange: (value: number) => void;
}

/** A slider cannot hold invalid text, so it takes a number and no form binding. */
export function SliderField({
  label,
  value,
  quantity,
  range,
  step,
  onChange,
}: SliderFieldProps) {
  const { colors } = useAppTheme();

  return (
    <View>
      <View aria-hidden style={styles.labelRow}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <Quantity {...quantity} size={18} />
      </View>
      <Slider
        accessible
        role="slider"
        // The native slider is no View, so it does not translate aria-* props.
        accessibilityLabel={label}
        accessibilityValue={{ text: joinQuantity(quantity) }}
        aria-valuemin={range.min}
        aria-valuemax={range.max}
        aria-valuenow={value}
        tapToSeek
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        onValueChange={sliderValue => {
          onChange(round(sliderValue, VALUE_DIGIT_COUNT));
        }}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        thumbSize={22}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  slider: { height: MIN_TOUCH_SIZE, marginVertical: -SPACING.xs },
});
