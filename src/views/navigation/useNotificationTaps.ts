import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { setActiveSite } from '@/slices/sites';

/** Opens the Dashboard of a tapped notification's site, also when the tap launched the app. */
export function useNotificationTaps(): void {
  const { notifier } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifier.subscribeToTaps(siteId => {
        dispatch(setActiveSite(siteId));
        navigation.navigate('Home', { screen: 'Dashboard' }, { pop: true });
      }),
    [dispatch, navigation, notifier],
  );
}
