import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AgentWorkspaceProvider } from '@/components/agent/workspace-provider';

export const unstable_settings = { anchor: '(tabs)' };

export default function AgentLayout(): ReactNode {
  return (
    <AgentWorkspaceProvider>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="record-contribution" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
    </AgentWorkspaceProvider>
  );
}
