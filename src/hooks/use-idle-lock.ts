import { IDLE_LOCK_MINUTES } from '@rumbu/contract/rules/sign-in';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '@/contexts/session';
import { lastActivityStore } from '@/utils/user-activity';

const IDLE_TIMEOUT_MS = IDLE_LOCK_MINUTES * 60_000;
const IDLE_CHECK_INTERVAL_MS = 1000;
const RENEWAL_CHECK_INTERVAL_MS = 60_000;

/** Locks the app after inactivity, and keeps the access token fresh until then. Mount it once. */
export function useIdleLock(): void {
  const { current, pending, isLocked, lockApp, signOut, renewAgingToken } = useSession();
  const isInUse = pending !== null || (current !== null && !isLocked);
  // An abandoned PIN step is cancelled, because whoever finds it could replace the PIN.
  const handleIdle = pending ? signOut : lockApp;

  useEffect(() => {
    if (!isInUse) return;
    let lastActiveAt = Date.now();

    // Timers stop in the background, so timestamps decide. A clock that was set back counts too.
    function checkIdleTime(): void {
      if (Math.abs(Date.now() - lastActiveAt) >= IDLE_TIMEOUT_MS) void handleIdle();
    }

    const idleTimer = setInterval(checkIdleTime, IDLE_CHECK_INTERVAL_MS);
    const renewalTimer = setInterval(() => {
      checkIdleTime();
      void renewAgingToken();
    }, RENEWAL_CHECK_INTERVAL_MS);
    const appStateSubscription = AppState.addEventListener('change', checkIdleTime);
    const unsubscribeFromActivity = lastActivityStore.subscribe(() => {
      checkIdleTime();
      lastActiveAt = lastActivityStore.getValue();
    });
    return () => {
      clearInterval(idleTimer);
      clearInterval(renewalTimer);
      appStateSubscription.remove();
      unsubscribeFromActivity();
    };
  }, [isInUse, handleIdle, renewAgingToken]);
}
