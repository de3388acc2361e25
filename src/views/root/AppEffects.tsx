import { useNotificationUpdates } from '@/views/alerts/useNotificationUpdates';

import { useAutomaticSync } from './useAutomaticSync';
import { useStatePersistence } from './useStatePersistence';

/** Runs the effects that do not belong to a screen. */
export function AppEffects() {
  useStatePersistence();
  useAutomaticSync();
  useNotificationUpdates();
  return null;
}
