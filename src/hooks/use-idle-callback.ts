import { useEffect, useEffectEvent } from 'react';

const IDLE_TIMEOUT_MS = 3000;

/** Calls `callback` when the JavaScript thread is next idle, each time `isEnabled` becomes true. */
export function useIdleCallback(callback: () => void, isEnabled = true): void {
  const runCallback = useEffectEvent(callback);
  useEffect(() => {
    if (!isEnabled) return;
    const handle = requestIdleCallback(() => runCallback(), { timeout: IDLE_TIMEOUT_MS });
    return () => cancelIdleCallback(handle);
  }, [isEnabled]);
}
