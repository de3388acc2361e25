import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { announceMessage } from './announceMessage';

/**
 * Announces `message` on mount and whenever it changes, unless the screen is
 * unfocused. iOS does not support live regions.
 */
export function useAnnouncement(message: string | null | undefined): void {
  // Undefined outside the navigator, as in the restore dialog.
  const navigation = use(NavigationContext);
  const isFocused = useEffectEvent(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (message && isFocused()) announceMessage(message);
  }, [message]);
}
