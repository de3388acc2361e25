import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { selectSites } from '@/slices/sites';
import type { StackProps } from '@/views/navigation/routes';

/** Returns to the site list once the site is deleted, or to Welcome after the last one. */
export function useLeaveDeletedSite(siteId: string): void {
  const navigation = useNavigation<StackProps<'Site'>['navigation']>();
  const sites = useAppSelector(selectSites);

  useFocusEffect(
    useCallback(() => {
      if (sites.some(site => site.id === siteId)) return;
      if (sites.length === 0) navigation.popTo('Home');
      else navigation.goBack();
    }, [navigation, siteId, sites]),
  );
}
