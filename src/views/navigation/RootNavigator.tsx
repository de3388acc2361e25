import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { navigationThemes } from '@/theme/themes';
import { useAppTheme } from '@/theme/useAppTheme';
import { AboutScreen } from '@/views/about/AboutScreen';
import { PackageLicensesScreen } from '@/views/about/PackageLicensesScreen';
import { AlertsScreen } from '@/views/alerts/AlertsScreen';
import { BackupScreen } from '@/views/backup/BackupScreen';
import { DayScreen } from '@/views/history/DayScreen';
import { InverterLinkScreen } from '@/views/inverterLink/InverterLinkScreen';
import { OrientationScreen } from '@/views/orientation/OrientationScreen';
import { ReportsScreen } from '@/views/reports/ReportsScreen';
import { SettingsScreen } from '@/views/settings/SettingsScreen';
import { SimulatorScreen } from '@/views/simulator/SimulatorScreen';
import { SiteScreen } from '@/views/sites/SiteScreen';
import { SitesScreen } from '@/views/sites/SitesScreen';
import { SiteSetupScreen } from '@/views/siteSetup/SiteSetupScreen';
import { TariffScreen } from '@/views/tariff/TariffScreen';

import { HomeScreen } from './HomeScreen';
import type { StackRoutes } from './routes';
import { STACK_SCREEN_OPTIONS } from './stackScreenOptions';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const theme = useAppTheme();

  return (
    <NavigationContainer
      theme={theme.dark ? navigationThemes.dark : navigationThemes.light}
    >
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="SiteSetup" component={SiteSetupScreen} />
        <Stack.Screen name="InverterLink" component={InverterLinkScreen} />
        <Stack.Screen name="Simulator" component={SimulatorScreen} />
        <Stack.Screen name="Tariff" component={TariffScreen} />
        <Stack.Screen name="Day" component={DayScreen} />
        <Stack.Screen name="Alerts" component={AlertsScreen} />
        <Stack.Screen name="Orientation" component={OrientationScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Sites" component={SitesScreen} />
        <Stack.Screen name="Site" component={SiteScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={PackageLicensesScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
