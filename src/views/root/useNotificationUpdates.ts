import { useEffect } from 'react';

import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectAlertRules } from '@/slices/alertRules';
import { selectLinks } from '@/slices/links';
import { selectRecalculations } from '@/slices/recalculations';
import { selectSettings } from '@/slices/settings';
import { selectSites } from '@/slices/sites';
import { updateNotifications } from '@/workflows/alerts/updateNotifications';

/** Updates the notifications when the app opens or closes, and after each edit that affects them. */
export function useNotificationUpdates(): void {
  const dispatch = useAppDispatch();
  const isInForeground = useIsInForeground();
  const rules = useAppSelector(selectAlertRules);
  const sites = useAppSelector(selectSites);
  const links = useAppSelector(selectLinks);
  const settings = useAppSelector(selectSettings);
  // After a tariff change, today's savings change when the recalculation ends.
  const recalculations = useAppSelector(selectRecalculations);

  useEffect(() => {
    void dispatch(updateNotifications());
  }, [dispatch, isInForeground, links, recalculations, rules, settings, sites]);
}
