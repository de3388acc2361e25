import type { ReactNode } from 'react';
import { useState } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSnackbarOffset } from '@/components/feedback/useSnackbarOffset';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

/** Keeps a focused field's lower border and error text above the footer. */
const CARET_BOTTOM_OFFSET = 56;

export interface ScreenContentProps {
  /** Stays visible above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  refresh?: { isRefreshing: boolean; onRefresh: () => void };
  /** Pass false when a child scrolls, such as a FlashList. */
  scrollable?: boolean;
  children: ReactNode;
}

interface ScreenProps extends ScreenContentProps {
  header?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
}

/** The layout of every screen. `TabScreen` and `StackScreen` add a header. */
export function Screen({
  header,
  footer,
  refresh,
  scrollable = true,
  hasTabBar = false,
  children,
}: ScreenProps) {
  const { colors } = useAppTheme();
  const background = useBackgroundStyle('background');
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const footerHeight = footer ? measuredHeight : 0;
  useSnackbarOffset(footerHeight);

  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const screenInsets = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentInsets = {
    paddingTop: header ? SPACING.xs : SPACING.lg,
    paddingBottom: SPACING.lg + (footer ? 0 : bottomInset),
  };
  const footerInsets = { paddingBottom: bottomInset };

  return (
    <View style={[styles.fill, background, screenInsets]}>
      <View style={styles.column}>{header}</View>
      {scrollable ? (
        <KeyboardAwareScrollView
          testID="screen-scroll-view"
          // Lets a hardware keyboard scroll a screen that has no controls.
          tabIndex={0}
          bottomOffset={CARET_BOTTOM_OFFSET + footerHeight}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.scrollContent}
          refreshControl={
            refresh && (
              <RefreshControl
                refreshing={refresh.isRefreshing}
                onRefresh={refresh.onRefresh}
                tintColor={colors.onSurfaceVariant}
                colors={[colors.primary]}
                progressBackgroundColor={colors.surface}
              />
            )
          }
        >
          <View style={[styles.column, styles.content, contentInsets]}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[styles.fill, styles.column, styles.content, contentInsets]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[background, footerInsets]}
        >
          <View
            testID="screen-footer"
            onLayout={event =>
              setMeasuredHeight(event.nativeEvent.layout.height)
            }
            style={[styles.column, styles.footer]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
