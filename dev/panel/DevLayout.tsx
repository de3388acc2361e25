import type { PropsWithChildren, ReactNode } from 'react';
import { useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import { Button, Text, ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { paperThemes } from '@/theme/themes';
import { RADII, SPACING } from '@/theme/tokens';

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const MIN_SIDE_BY_SIDE_WIDTH = 780;

type LayoutProps = PropsWithChildren<{ panel: ReactNode }>;

/**
 * Puts `panel` beside the app on a wide window and above it on a narrow one. Both
 * use one element tree, so resizing the window does not remount the app.
 */
export function DevLayout({ panel, children }: LayoutProps) {
  const theme = paperThemes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isExpanded, setIsExpanded] = useState(false);
  const background = { backgroundColor: theme.colors.surfaceVariant };

  return (
    <SafeAreaProvider>
      <SafeAreaView
        edges={['top']}
        style={[styles.fill, isWide && styles.row, background]}
      >
        <ThemeProvider theme={theme}>
          <View style={isWide ? styles.sidePanel : styles.topPanel}>
            {isWide ? (
              <Text variant="titleLarge" role="heading" style={styles.title}>
                Dev panel
              </Text>
            ) : (
              <Button
                icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                textColor={theme.colors.onSurface}
                onPress={() => setIsExpanded(!isExpanded)}
              >
                Dev panel
              </Button>
            )}
            {(isWide || isExpanded) && (
              <ScrollView contentContainerStyle={styles.sections}>
                {panel}
              </ScrollView>
            )}
          </View>
        </ThemeProvider>
        <View style={isWide ? styles.phone : styles.fill}>{children}</View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row-reverse',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  phone: {
    width: PHONE_WIDTH,
    height: PHONE_HEIGHT,
    maxHeight: '96%',
    alignSelf: 'center',
    marginLeft: SPACING.lg,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    boxShadow: '0 4px 24px rgba(0, 0, 0, 0.18)',
  },
  sidePanel: { flex: 1, maxWidth: 560 },
  topPanel: { maxHeight: '45%' },
  title: { marginTop: SPACING.lg, marginHorizontal: SPACING.lg },
  sections: { padding: SPACING.md, gap: SPACING.sm },
});
