import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';
import { StyleSheet } from 'react-native';

import { Adjustable } from '@/components/accessibility/Adjustable';
import type { NumberRange } from '@/domain/entities/primitives';
import { MIN_TOUCH_SIZE } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';
import type { QuantityParts } from '@/translations/numberFormatters';
import { joinQuantity } from '@/translations/numberFormatters';

/** The native slider reports floats such as 0.30000001192 for a step of 0.1. */
const VALUE_DIGIT_COUNT = 3;

export interface AppSliderProps {
  label: string;
  /** Can lie between two steps or outside `range`, until the thumb moves. */
  value: number;
  /** `value` as it is displayed and spoken. */
  quantity: QuantityParts;
  range: NumberRange;
  step: number;
  onChange: (value: number) => void;
}

export function AppSlider({
  label,
  value,
  quantity,
  range: { min, max },
  step,
  onChange,
}: AppSliderProps) {
  const { colors } = useAppTheme();
  const stepCount = Math.round((clamp(value, min, max) - min) / step);
  const thumbValue = round(min + stepCount * step, VALUE_DIGIT_COUNT);

  function moveThumb(position: number) {
    const newValue = round(clamp(position, min, max), VALUE_DIGIT_COUNT);
    if (newValue !== thumbValue) onChange(newValue);
  }

  return (
    <Adjustable
      label={label}
      valueText={joinQuantity(quantity)}
      onStep={direction => moveThumb(thumbValue + direction * step)}
    >
      <Slider
        testID="slider"
        tapToSeek
        value={thumbValue}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={moveThumb}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outlineVariant}
        thumbTintColor={colors.primary}
        thumbSize={22}
        style={styles.slider}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
