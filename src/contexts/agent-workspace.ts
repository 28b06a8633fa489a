import { createContext } from 'react';
import { useRequiredContext } from '@/hooks/use-required-context';
import type { AgentWorkspace } from '@/offline/agent/workspace';

export const AgentWorkspaceContext = createContext<AgentWorkspace | null>(null);

export function useAgentWorkspace(): AgentWorkspace {
  return useRequiredContext(AgentWorkspaceContext, 'AgentWorkspaceContext');
}
