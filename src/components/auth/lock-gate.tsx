import { useDeferredValue, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { invalidateServerData } from '@/config/query-client';
import { useDevice } from '@/contexts/device';
import { useSession } from '@/contexts/session';
import { useIdleLock } from '@/hooks/use-idle-lock';
import { useIsPainted } from '@/hooks/use-is-painted';
import { recordUserActivity } from '@/utils/user-activity';
import { UnlockScreen } from './unlock-screen';

/** Observes every touch without becoming its responder. */
function recordTouch(): boolean {
  recordUserActivity();
  return false;
}

/** Covers `children` while the app is locked. They stay mounted, so forms keep their text. */
export function LockGate({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const { isLocked, lockReason, store } = useSession();
  const isCoveringScreen = isLocked && lockReason !== 'launch';
  useIdleLock();

  // At launch, Unlock is painted first, and `children` mount behind it while the PIN is typed.
  const areChildrenMounted = useDeferredValue(useIsPainted()) || lockReason !== 'launch';

  useEffect(() => {
    void device.hideFromAppSwitcher();
  }, [device]);

  useEffect(() => {
    if (isLocked) return;
    // Runs before Unlock renders and takes the focus. An open keyboard would hide its keypad.
    return store.subscribe(() => {
      if (store.getValue().lockReason) Keyboard.dismiss();
    });
  }, [isLocked, store]);

  useEffect(() => {
    if (!isCoveringScreen) return;
    return () => {
      // Requests fail while the app is locked, so the uncovered screen loads its data again.
      if (store.getValue().current) void invalidateServerData();
    };
  }, [isCoveringScreen, store]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked}
        onStartShouldSetResponderCapture={recordTouch}
        style={[styles.fill, isLocked && styles.covered]}
      >
        {areChildrenMounted && children}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <UnlockScreen />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
