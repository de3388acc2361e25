import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { navigationThemes } from '@/theme/themes';
import { useAppTheme } from '@/theme/useAppTheme';
import { InverterLinkScreen } from '@/views/inverterLink/InverterLinkScreen';
import { SiteSetupScreen } from '@/views/siteSetup/SiteSetupScreen';
import { TariffScreen } from '@/views/tariff/TariffScreen';
import { OrientationScreen } from '@/views/orientation/OrientationScreen';

import { HomeScreen } from './HomeScreen';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const theme = useAppTheme();

  return (
    <NavigationContainer
      theme={theme.dark ? navigationThemes.dark : navigationThemes.light}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="SiteSetup" component={SiteSetupScreen} />
        <Stack.Screen name="InverterLink" component={InverterLinkScreen} />
        <Stack.Screen name="Tariff" component={TariffScreen} />
        <Stack.Screen name="Orientation" component={OrientationScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
