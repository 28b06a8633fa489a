import { useEffect, useState } from 'react';

const SPINNER_DELAY_MS = 400;

/** True once `isWaiting` has lasted long enough for a spinner not to be a mere flash. */
export function useIsWaitNoticeable(isWaiting: boolean): boolean {
  const [isNoticeable, setIsNoticeable] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsNoticeable(true), SPINNER_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsNoticeable(false);
    };
  }, [isWaiting]);
  return isWaiting && isNoticeable;
}
