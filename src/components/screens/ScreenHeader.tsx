import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

/** The header does not scroll, so its text must leave room for the content. */
const MAX_FONT_SCALE = 1.5;

export interface HeaderContentProps {
  title: string;
  subtitle?: string;
  /** Turns the title into a button whose `label` names the action. */
  titleAction?: { label: string; onPress: () => void };
  /** Icon buttons, a badge or a caption at the end of the header. */
  actions?: ReactNode;
}

interface ScreenHeaderProps extends HeaderContentProps {
  backButton?: ReactNode;
  /** Defaults to `title` after a back button, otherwise to `screenTitle`. */
  titleVariant?: 'screenTitle' | 'title';
}

export function ScreenHeader({
  title,
  subtitle,
  titleAction,
  actions,
  backButton,
  titleVariant = backButton ? 'title' : 'screenTitle',
}: ScreenHeaderProps) {
  const heading = (
    <>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant={titleVariant}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {titleAction && <Icon name="chevron-down" />}
      </View>
      {subtitle !== undefined && (
        <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {subtitle}
        </AppText>
      )}
    </>
  );

  return (
    <View style={[styles.row, styles.header, !backButton && styles.titleInset]}>
      {backButton}
      {titleAction ? (
        <AppPressable
          label={joinLabel([title, subtitle, titleAction.label])}
          onPress={titleAction.onPress}
          style={styles.heading}
        >
          {heading}
        </AppPressable>
      ) : (
        <View style={styles.heading}>{heading}</View>
      )}
      <View style={[styles.row, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  header: { padding: SPACING.sm, paddingTop: SPACING.md },
  titleInset: { paddingLeft: SPACING.lg + SPACING.xs },
  heading: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  title: { flexShrink: 1 },
  actions: { maxWidth: '50%' },
});
