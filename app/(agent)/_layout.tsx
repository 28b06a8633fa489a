import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AgentWorkspaceProvider } from '@/components/agent/workspace-provider';
import { useStackOptions } from '@/hooks/use-stack-options';

export const unstable_settings = { anchor: '(tabs)' };

export default function AgentLayout(): ReactNode {
  return (
    <AgentWorkspaceProvider>
      <Stack screenOptions={useStackOptions()} />
    </AgentWorkspaceProvider>
  );
}
