import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ActiveSiteGate } from '@/components/site/ActiveSiteGate';
import { CalendarScreen } from '@/views/calendar/CalendarScreen';
import { DashboardScreen } from '@/views/dashboard/DashboardScreen';
import { HistoryScreen } from '@/views/history/HistoryScreen';
import { InsightsScreen } from '@/views/insights/InsightsScreen';
import { MoreScreen } from '@/views/more/MoreScreen';

import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator() {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ActiveSiteGate>{children}</ActiveSiteGate>
      )}
      tabBar={props => <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
