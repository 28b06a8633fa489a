import { useNavigation } from 'expo-router';
import { goBack } from '@/utils/navigation';

/** Returns a `goBack` for use after a request. It does nothing if the user has left meanwhile. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) goBack();
  };
}
