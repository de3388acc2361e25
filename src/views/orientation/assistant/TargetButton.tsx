import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';
import type { TargetSelection } from '@/views/orientation/dialogs/TargetDialog';
import { TargetDialog } from '@/views/orientation/dialogs/TargetDialog';

export function TargetButton(selection: TargetSelection) {
  const { t } = useTranslation();
  const background = useBackgroundStyle('surfaceVariant');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const name = t(`orientation.target.${selection.target.kind}`);

  return (
    <>
      <AppPressable
        label={t('orientation.target.button', { target: name })}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      >
        <View style={[styles.chip, background]}>
          <AppText variant="captionStrong" style={styles.label}>
            {name}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </View>
      </AppPressable>
      {isDialogOpen && (
        <TargetDialog {...selection} onDismiss={() => setIsDialogOpen(false)} />
      )}
    </>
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
