import { useAutomaticSync } from './useAutomaticSync';
import { useNotificationUpdates } from './useNotificationUpdates';
import { useStatePersistence } from './useStatePersistence';

/** Runs the effects that do not belong to a screen. */
export function AppEffects() {
  useStatePersistence();
  useAutomaticSync();
  useNotificationUpdates();
  return null;
}
