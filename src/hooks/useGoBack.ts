import { useNavigation } from '@react-navigation/native';

/** The returned function does nothing once the user has left the screen. */
export function useGoBack(): () => void {
  const navigation = useNavigation();

  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
