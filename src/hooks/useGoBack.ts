import { useNavigation } from '@react-navigation/native';

/** A second tap or a late response must not pop another screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
