import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Quantity } from '@/components/figures/Quantity';
import { SPACING } from '@/theme/tokens';

import type { AppSliderProps } from './AppSlider';
import { AppSlider } from './AppSlider';

/** A slider cannot hold invalid text, so it takes a number and no form binding. */
export function SliderField(props: AppSliderProps) {
  const { label, quantity } = props;

  return (
    <View>
      <View aria-hidden style={styles.labelRow}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
        </AppText>
        <Quantity {...quantity} size={18} />
      </View>
      <AppSlider {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flex: 1 },
});
