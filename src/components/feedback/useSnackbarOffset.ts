import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useSnackbar } from './SnackbarProvider';

/** Keeps a snackbar above the screen's footer while the screen is focused. */
export function useSnackbarOffset(footerHeight: number): void {
  const { setFooterHeight } = useSnackbar();
  // Undefined outside the navigator, as on the recovery screen.
  const navigation = use(NavigationContext);

  useEffect(() => {
    const reportHeight = () => setFooterHeight(footerHeight);
    if (navigation?.isFocused() ?? true) reportHeight();
    return navigation?.addListener('focus', reportHeight);
  }, [navigation, footerHeight, setFooterHeight]);
}
