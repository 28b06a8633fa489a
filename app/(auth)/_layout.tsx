import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '@/contexts/session';
import { useStackProps } from '@/hooks/use-stack-props';

export default function AuthLayout(): ReactNode {
  const { pending, biometricsOffer } = useSession();
  return (
    <Stack {...useStackProps()}>
      <Stack.Protected guard={pending === null && biometricsOffer === null}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="register" />
        <Stack.Screen name="forgot-password" />
        <Stack.Screen name="activate" />
      </Stack.Protected>
      <Stack.Protected guard={pending !== null}>
        <Stack.Screen name="pin" />
      </Stack.Protected>
      <Stack.Protected guard={biometricsOffer !== null}>
        <Stack.Screen name="biometrics" />
      </Stack.Protected>
    </Stack>
  );
}
