import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { LockGate } from '@/components/auth/lock-gate';
import { AppFrame } from '@/components/common/app-frame';
import { SessionProvider } from '@/contexts/session';
import { useHomePrefetch } from '@/hooks/use-home-prefetch';
import { CrashScreen } from './crash-screen';
import { UpdateGate } from './update-gate';

void SplashScreen.preventAutoHideAsync();

/** Mounts once the theme and the stored session are loaded. */
function AppGates({ children }: PropsWithChildren): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  useHomePrefetch();
  return (
    <UpdateGate>
      <LockGate>{children}</LockGate>
    </UpdateGate>
  );
}

/** Everything that Unlock needs. It does not use the router, so Unlock shows before that loads. */
export function AppShell({ children }: PropsWithChildren): ReactNode {
  return (
    <AppFrame>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        <SessionProvider>
          <AppGates>{children}</AppGates>
        </SessionProvider>
      </ErrorBoundary>
    </AppFrame>
  );
}
