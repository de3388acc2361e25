import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import type { ButtonAction } from '@/components/buttons/PillButton';
import { PillButton } from '@/components/buttons/PillButton';
import { RADII, SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import { DialogModal } from './DialogModal';
import { DialogScrollView } from './DialogScrollView';
import { useDialogQueue } from './useDialogQueue';

/** As in a screen's header. Above it, a long word exceeds the dialog's width. */
const MAX_TITLE_FONT_SCALE = 1.5;

export interface DialogProps {
  visible: boolean;
  title: string;
  /** Called by the dismiss button, the backdrop and Android's back button. */
  onDismiss: () => void;
}

export interface AppDialogProps extends DialogProps {
  /** The main button, after the dismiss button. */
  action?: ButtonAction & { destructive?: boolean };
  /** Defaults to "Cancel" with an `action`, otherwise to "Close". */
  dismissLabel?: string;
  /** Pass false for a form: a tap outside then only closes the keyboard. */
  dismissOnBackdrop?: boolean;
  /** Pass false when a child scrolls, such as a FlashList. */
  scrollable?: boolean;
  children: ReactNode;
}

/**
 * Its children are mounted only while it is visible, so their state resets. It
 * waits for other dialogs to close, so it cannot be the child of one.
 */
export function AppDialog({
  visible,
  title,
  onDismiss,
  action,
  dismissLabel,
  dismissOnBackdrop = true,
  scrollable = true,
  children,
}: AppDialogProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const surface = useBackgroundStyle('surface');
  const { colors } = useAppTheme();
  const isPresented = useDialogQueue(visible);
  if (!isPresented) return null;

  // In the dark theme, the backdrop alone does not separate a dialog from the cards.
  const border = { borderColor: colors.outlineVariant };
  const dialogInsets = {
    marginTop: insets.top + SPACING.lg,
    marginBottom: insets.bottom + SPACING.lg,
  };
  const content = (
    <View style={styles.content}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {title}
      </AppText>
      {children}
    </View>
  );

  return (
    <DialogModal
      title={title}
      onDismiss={onDismiss}
      onBackdropPress={dismissOnBackdrop ? onDismiss : () => Keyboard.dismiss()}
      style={styles.container}
    >
      <View
        testID="dialog"
        style={[styles.dialog, surface, border, dialogInsets]}
      >
        {scrollable ? <DialogScrollView>{content}</DialogScrollView> : content}
        <View style={styles.buttons}>
          <PillButton
            variant="tonal"
            size="small"
            label={dismissLabel ?? t(action ? 'common.cancel' : 'common.close')}
            onPress={onDismiss}
            style={styles.button}
          />
          {action && (
            <PillButton
              {...action}
              variant={action.destructive ? 'danger' : 'primary'}
              size="small"
              style={styles.button}
            />
          )}
        </View>
      </View>
    </DialogModal>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADII.hero,
  },
  content: {
    flexShrink: 1,
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  buttons: {
    flexDirection: 'row',
    // Stacked buttons have the main one on top, as in a screen's footer.
    flexWrap: 'wrap-reverse',
    gap: SPACING.sm,
    padding: SPACING.xl,
    paddingTop: SPACING.md,
  },
  button: { flexGrow: 1, minWidth: '48%', paddingHorizontal: SPACING.md },
});
