import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/tokens';
import { useBackgroundStyle } from '@/theme/useBackgroundStyle';

import type { TabRoutes } from './routes';
import { TabBarItem } from './TabBarItem';

const TAB_ITEMS = {
  Dashboard: { labelKey: 'navigation.dashboard', icon: 'solar-power-variant' },
  History: { labelKey: 'navigation.history', icon: 'chart-bar' },
  Calendar: { labelKey: 'navigation.calendar', icon: 'calendar-month-outline' },
  Insights: { labelKey: 'navigation.insights', icon: 'chart-timeline-variant' },
  More: { labelKey: 'navigation.more', icon: 'dots-horizontal' },
} as const;

/** iOS has no trait for a tab: VoiceOver derives it from a `tabbar` parent view. */
const CONTAINER_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const background = useBackgroundStyle('surface');
  const safeArea = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[background, safeArea]}>
      <Divider />
      <View
        collapsable={false}
        accessibilityRole={CONTAINER_ROLE}
        style={styles.row}
      >
        {state.routes.map((route, index) => {
          const { labelKey, icon } = TAB_ITEMS[route.name as keyof TabRoutes];
          return (
            <TabBarItem
              key={route.key}
              label={t(labelKey)}
              icon={icon}
              isSelected={index === state.index}
              onPress={() => navigation.navigate(route.name, route.params)}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    padding: SPACING.xxs,
  },
});
