import { Keyboard, StyleSheet } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { SPACING } from '@/theme/tokens';

import type { FieldTextProps } from './FieldFrame';
import { FieldFrame } from './FieldFrame';

interface PickerButtonProps extends FieldTextProps {
  value: string;
  /** Null leaves the whole width to `value`. */
  icon?: IconName | null;
  onPress: () => void;
}

/** Looks like a field, shows the current value and opens a picker. */
export function PickerButton({
  value,
  icon = 'chevron-down',
  onPress,
  ...frame
}: PickerButtonProps) {
  return (
    <FieldFrame {...frame}>
      <AppPressable
        label={joinLabel([frame.label, value])}
        accessibilityHint={frame.error}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={styles.button}
      >
        <AppText style={styles.value}>{value}</AppText>
        {icon && <Icon name={icon} size={22} color="onSurfaceVariant" />}
      </AppPressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  value: { flex: 1, fontSize: 16 },
});
