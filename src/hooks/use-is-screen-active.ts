import { useNavigation } from 'expo-router';
import { startTransition, useEffect, useState } from 'react';
import { useSessionValue } from '@/contexts/session';

/** Whether the enclosing screen is covered by neither another screen nor the launch's Unlock. */
export function useIsScreenActive(): boolean {
  const navigation = useNavigation();
  const isLaunching = useSessionValue(({ lockReason }) => lockReason === 'launch');
  const [isFocused, setIsFocused] = useState(() => navigation.isFocused());

  useEffect(() => navigation.addListener('focus', () => setIsFocused(true)), [navigation]);
  // Unlike `useIsFocused`, this lets the next screen paint before the covered one renders again.
  useEffect(
    () => navigation.addListener('blur', () => startTransition(() => setIsFocused(false))),
    [navigation],
  );

  return isFocused && !isLaunching;
}
