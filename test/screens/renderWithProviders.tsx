import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { Fragment } from 'react';

import { ActiveSiteGate } from '@/components/site/ActiveSiteGate';
import { AppProviders } from '@/views/root/AppProviders';
import type { TestStoreOptions } from '@test/stores/createTestStore';
import { createTestStore } from '@test/stores/createTestStore';

const Stack = createNativeStackNavigator();

/**
 * Renders `element` as the only screen, without loading the rest of the app.
 * Its navigation actions go to the returned `onNavigate` mock.
 */
export async function renderWithProviders(
  element: ReactElement,
  options: TestStoreOptions = {},
) {
  const testStore = await createTestStore(options);
  const onNavigate = jest.fn();
  const SiteScope = options.sites?.length ? ActiveSiteGate : Fragment;

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders
        store={testStore.store}
        dependencies={testStore.dependencies}
      >
        <NavigationContainer onUnhandledAction={onNavigate}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">
              {() => <SiteScope>{children}</SiteScope>}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  await render(element, { wrapper: Wrapper });
  return { ...testStore, onNavigate };
}
