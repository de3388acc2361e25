import type { PropsWithChildren } from 'react';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { SystemBars } from 'react-native-edge-to-edge';
import { PaperProvider } from 'react-native-paper';

import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectSettings } from '@/slices/settings';
import { paperThemes } from '@/theme/themes';

export function ThemeProvider({ children }: PropsWithChildren) {
  const { device } = useServices();
  const themeSetting = useAppSelector(state => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const isDark =
    (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  const theme = isDark ? paperThemes.dark : paperThemes.light;

  useEffect(() => {
    device.setWindowBackground(theme.colors.background);
  }, [device, theme]);

  return (
    <PaperProvider theme={theme}>
      <SystemBars style={isDark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
