import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useAndroidBackButton } from '@/hooks/use-android-back-button';

/**
 * For a step inside a route, which the system's back would close whole. Android's back button calls
 * `onBack`. The iOS swipe can only close a route, so it is disabled.
 */
export function BackOverride({ onBack }: { onBack: () => void }): ReactNode {
  const navigation = useNavigation();
  useAndroidBackButton(onBack, useIsFocused());

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return null;
}
