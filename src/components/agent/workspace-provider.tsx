import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { SignOutButton } from '@/components/auth/sign-out-button';
import { QueryFallback } from '@/components/common/query-view';
import { Screen } from '@/components/common/screen';
import { AgentWorkspaceContext } from '@/contexts/agent-workspace';
import { useDevice } from '@/contexts/device';
import { useCurrentUser, useSession } from '@/contexts/session';
import { useAgentSync } from '@/hooks/use-agent-sync';
import { openDeviceWorkspace } from '@/services/agent-workspace';

function AgentSync(): ReactNode {
  useAgentSync();
  return null;
}

export function AgentWorkspaceProvider({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const { id: agentId } = useCurrentUser();
  const { current, store } = useSession();
  const sessionId = current?.sessionId;
  const isSessionCurrent = (): boolean => store.getValue().current?.sessionId === sessionId;
  // A link can mount a second agent navigator. The query cache gives both the same workspace.
  const query = useQuery({
    queryKey: ['agent-workspace', sessionId],
    queryFn: () => openDeviceWorkspace(device, agentId, isSessionCurrent),
    enabled: sessionId !== undefined,
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });
  if (!query.data) {
    return (
      <Screen title="Opening your saved work" navigation="none">
        <QueryFallback query={query} />
        {query.error && <SignOutButton />}
      </Screen>
    );
  }
  return (
    <AgentWorkspaceContext value={query.data}>
      <AgentSync />
      {children}
    </AgentWorkspaceContext>
  );
}
