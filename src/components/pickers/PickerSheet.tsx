import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { DialogModal } from '@/components/dialogs/DialogModal';
import { DialogScrollView } from '@/components/dialogs/DialogScrollView';
import { ScreenHeader } from '@/components/screens/ScreenHeader';
import { useIsTablet } from '@/hooks/useIsTablet';
import { MIN_WEEK_WIDTH, RADII, SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

interface PickerSheetProps {
  title: string;
  onDismiss: () => void;
  /** Stays visible when `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet, because seven days need the whole width of a small phone, and
 * a centred dialog on a tablet. It is visible while mounted, and can be the child
 * of a dialog.
 */
export function PickerSheet({
  title,
  onDismiss,
  footer,
  children,
}: PickerSheetProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isTablet = useIsTablet();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const contentStyle = {
    paddingHorizontal: clamp((width - MIN_WEEK_WIDTH) / 2, 0, SPACING.sm),
  };
  const sheetStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outlineVariant,
    marginTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
  };

  return (
    <DialogModal
      title={title}
      onDismiss={onDismiss}
      style={isTablet ? styles.centered : styles.bottomAligned}
    >
      <View
        testID="dialog"
        style={[styles.sheet, sheetStyle, isTablet && styles.dialog]}
      >
        <ScreenHeader
          title={title}
          titleVariant="title"
          actions={
            <LabeledIconButton
              icon="close"
              label={t('common.close')}
              onPress={onDismiss}
            />
          }
        />
        <DialogScrollView>
          <View style={contentStyle}>{children}</View>
        </DialogScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </DialogModal>
  );
}

const styles = StyleSheet.create({
  bottomAligned: { justifyContent: 'flex-end' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    paddingTop: SPACING.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  dialog: {
    width: 420,
    marginBottom: SPACING.xl,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xl,
    borderWidth: 1,
    borderRadius: RADII.hero,
  },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
