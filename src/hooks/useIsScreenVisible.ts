import { useIsFocused } from '@react-navigation/native';

import { useIsInForeground } from './useIsInForeground';

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  return isFocused && isInForeground;
}
