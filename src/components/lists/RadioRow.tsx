import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

interface RadioRowProps {
  label: string;
  description?: string;
  checked: boolean;
  onPress: () => void;
}

export function RadioRow({
  label,
  description,
  checked,
  onPress,
}: RadioRowProps) {
  return (
    <AppPressable
      role="radio"
      label={joinLabel([label, description])}
      aria-checked={checked}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={checked ? 'radiobox-marked' : 'radiobox-blank'}
        color={checked ? 'primary' : 'outline'}
      />
      <View style={styles.text}>
        <AppText variant={checked ? 'bodyStrong' : 'body'}>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption">{description}</AppText>
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
