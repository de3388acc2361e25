import type { Settings } from '@/domain/entities/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectSettings, updateSettings } from '@/slices/settings';

/** Returns the value of one setting and its setter, as `useState` does. */
export function useSetting<Name extends keyof Settings>(name: Name) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectSettings(state)[name]);

  function setValue(newValue: Settings[Name]) {
    dispatch(updateSettings({ [name]: newValue }));
  }

  return [value, setValue] as const;
}
