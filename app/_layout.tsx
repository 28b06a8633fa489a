import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { CrashReporter } from '@/components/system/crash-reporter';
import { DialogHost, NoticeHost } from '@/components/ui';
import { useSessionValue } from '@/contexts/session';
import { useStackProps } from '@/hooks/use-stack-props';

function RootStack(): ReactNode {
  const role = useSessionValue(({ current, biometricsOffer }) =>
    current && !biometricsOffer ? current.user.role : null,
  );
  return (
    <Stack {...useStackProps()}>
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

export default function RootLayout(): ReactNode {
  return (
    <>
      <CrashReporter />
      <DialogHost>
        <RootStack />
      </DialogHost>
      <NoticeHost />
    </>
  );
}
