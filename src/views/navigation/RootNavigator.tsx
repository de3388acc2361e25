import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { navigationThemes } from '@/theme/themes';
import { useAppTheme } from '@/theme/useAppTheme';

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
      </Stack.Navigator>
    </NavigationContainer>
  );
}
