import { useAppSelector } from '@/hooks/useStore';
import { selectSites } from '@/slices/sites';
import { WelcomeScreen } from '@/views/welcome/WelcomeScreen';

import { TabNavigator } from './TabNavigator';
import { useNotificationTaps } from './useNotificationTaps';

export function HomeScreen() {
  useNotificationTaps();
  const hasSites = useAppSelector(state => selectSites(state).length > 0);
  return hasSites ? <TabNavigator /> : <WelcomeScreen />;
}
