import { RootNavigator } from '@/views/navigation/RootNavigator';
import { AppEffects } from '@/views/root/AppEffects';
import { AppErrorBoundary } from '@/views/root/AppErrorBoundary';
import type { AppProps } from '@/views/root/AppProviders';
import { AppProviders } from '@/views/root/AppProviders';
import { StartupGate } from '@/views/root/StartupGate';

export function App({ store, dependencies }: AppProps) {
  return (
    <AppProviders store={store} dependencies={dependencies}>
      <StartupGate>
        <AppErrorBoundary>
          <AppEffects />
          <RootNavigator />
        </AppErrorBoundary>
      </StartupGate>
    </AppProviders>
  );
}
