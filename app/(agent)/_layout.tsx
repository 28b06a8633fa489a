import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AgentWorkspaceProvider } from '@/components/agent/workspace-provider';
import { useStackProps } from '@/hooks/use-stack-props';

export const unstable_settings = { anchor: '(tabs)' };

export default function AgentLayout(): ReactNode {
  return (
    <AgentWorkspaceProvider>
      <Stack {...useStackProps()} />
    </AgentWorkspaceProvider>
  );
}
