import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { LockGate } from '@/components/auth/lock-gate';
import { AppFrame } from '@/components/common/app-frame';
import { ScreenBreadcrumbs } from '@/components/system/screen-breadcrumbs';
import { UpdateGate } from '@/components/system/update-gate';
import { SessionProvider, useSession } from '@/contexts/session';
import { useHomePrefetch } from '@/hooks/use-home-prefetch';
import { useStackOptions } from '@/hooks/use-stack-options';

export { CrashScreen as ErrorBoundary } from '@/components/system/crash-screen';

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactNode {
  const { current, biometricsOffer } = useSession();
  const role = current && !biometricsOffer ? current.user.role : null;
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="index" options={{ animation: 'none' }} />
      <Stack.Protected guard={role === null}>
        <Stack.Screen name="(auth)" options={{ animation: 'none' }} />
      </Stack.Protected>
      <Stack.Protected guard={role === 'member'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'agent'}>
        <Stack.Screen name="(agent)" />
      </Stack.Protected>
      <Stack.Protected guard={role !== null}>
        <Stack.Screen name="(account)" />
      </Stack.Protected>
    </Stack>
  );
}

/** Mounts once the theme and the stored session are loaded. */
function AppContent(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  useHomePrefetch();
  return (
    <UpdateGate>
      <LockGate>
        <RootStack />
      </LockGate>
    </UpdateGate>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <ScreenBreadcrumbs />
      <SessionProvider>
        <AppContent />
      </SessionProvider>
    </AppFrame>
  );
}
