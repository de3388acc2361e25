import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LabeledIconButton } from '@/components/buttons/LabeledIconButton';
import { DialogModal } from '@/components/dialogs/DialogModal';
import { ScreenHeader } from '@/components/screens/ScreenHeader';
import { DAYS_PER_WEEK } from '@/domain/time/durations';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

/** One week of days with a small gap between them. */
const CONTENT_WIDTH = DAYS_PER_WEEK * (MIN_TOUCH_SIZE + SPACING.xs);

interface PickerSheetProps {
  title: string;
  onDismiss: () => void;
  /** Stays visible when `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet, because seven days need the whole width of a small phone. It
 * is visible while mounted, and can be the child of a dialog.
 */
export function PickerSheet({
  title,
  onDismiss,
  footer,
  children,
}: PickerSheetProps) {
  const { t } = useTranslation();
  const surface = useBackgroundStyle('surface');
  const insets = useSafeAreaInsets();
  const sheetInsets = {
    marginTop: insets.top + SPACING.lg,
    paddingBottom: insets.bottom + SPACING.lg,
  };

  return (
    <DialogModal title={title} onDismiss={onDismiss} style={styles.container}>
      <View testID="dialog" style={[styles.sheet, surface, sheetInsets]}>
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
        <ScrollView alwaysBounceVertical={false}>
          <View style={styles.content}>{children}</View>
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </DialogModal>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    gap: SPACING.md,
    paddingTop: SPACING.sm,
  },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
