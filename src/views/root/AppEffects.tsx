import { useStatePersistence } from './useStatePersistence';

/** Runs the effects that do not belong to a screen. */
export function AppEffects() {
  useStatePersistence();
  return null;
}
