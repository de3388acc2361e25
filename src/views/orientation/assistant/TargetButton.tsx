import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';
import type { Target } from '@/views/orientation/dialogs/TargetDialog';

interface TargetButtonProps {
  target: Target;
  onPress: () => void;
}

export function TargetButton({ target, onPress }: TargetButtonProps) {
  const { t } = useTranslation();
  const background = useBackgroundStyle('surfaceVariant');
  const name = t(`orientation.target.${target.kind}`);

  return (
    <AppPressable
      label={t('orientation.target.button', { target: name })}
      onPress={onPress}
      style={styles.button}
    >
      <View style={[styles.chip, background]}>
        <AppText variant="captionStrong" style={styles.label}>
          {name}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
