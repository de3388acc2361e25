import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { RestoreProvider } from '@/components/backup/RestoreProvider';
import { SnackbarProvider } from '@/components/feedback/SnackbarProvider';
import { ServicesContext } from '@/hooks/useServices';
import type { AppStore, Dependencies } from '@/store';

import { LocalizationProvider } from './LocalizationProvider';
import { ThemeProvider } from './ThemeProvider';

export interface AppProps {
  store: AppStore;
  dependencies: Dependencies;
}

export function AppProviders({
  store,
  dependencies,
  children,
}: PropsWithChildren<AppProps>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={dependencies}>
            <StoreProvider store={store}>
              <LocalizationProvider>
                <ThemeProvider>
                  <SnackbarProvider>
                    <RestoreProvider>{children}</RestoreProvider>
                  </SnackbarProvider>
                </ThemeProvider>
              </LocalizationProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
