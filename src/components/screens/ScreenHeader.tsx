import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/accessibility/joinLabel';
import { AppText } from '@/components/AppText';
import { AppPressable } from '@/components/buttons/AppPressable';
import { Icon } from '@/components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/tokens';

/** The header does not scroll, so its text must leave room for the content. */
const MAX_FONT_SCALE = 1.5;
const MAX_BUTTON_LINE_COUNT = 2;

/** A longer title needs a second line as `screenTitle` on a 320-point screen. */
const MAX_SCREEN_TITLE_LENGTH = 16;

export interface HeaderContentProps {
  title: string;
  subtitle?: string;
  /** Turns the title into a button whose `label` names the action. */
  titleAction?: { label: string; onPress: () => void };
  /** Follows the title, or wraps below it when the row is too narrow. */
  badge?: ReactNode;
  /** Icon buttons or a caption at the end of the header. */
  actions?: ReactNode;
}

interface ScreenHeaderProps extends HeaderContentProps {
  backButton?: ReactNode;
  /** Defaults to `screenTitle` for a short title without a back button. */
  titleVariant?: 'screenTitle' | 'title';
}

export function ScreenHeader({
  title,
  subtitle,
  titleAction,
  badge,
  actions,
  backButton,
  titleVariant = backButton || title.length > MAX_SCREEN_TITLE_LENGTH
    ? 'title'
    : 'screenTitle',
}: ScreenHeaderProps) {
  const heading = (
    <>
      <View style={styles.row}>
        <AppText
          role="heading"
          variant={titleVariant}
          numberOfLines={titleAction && MAX_BUTTON_LINE_COUNT}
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
    <View
      style={[styles.row, styles.header, !backButton && styles.noBackButton]}
    >
      {backButton}
      <View style={[styles.row, styles.content]}>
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
        {badge}
      </View>
      <View style={[styles.row, styles.actions]}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  header: { padding: SPACING.sm, paddingTop: SPACING.md },
  noBackButton: {
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg + SPACING.xs,
  },
  content: { flex: 1, flexWrap: 'wrap' },
  heading: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
  actions: { minHeight: MIN_TOUCH_SIZE, maxWidth: '50%' },
});
