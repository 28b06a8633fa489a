import { formatCount } from '@rumbu/contract';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useQueueCounts } from './use-agent-data';
import { useStoreValue } from './use-store-value';

/** What an agent should know before signing out, or undefined when nothing is at stake. */
export function useSignOutWarning(): string | undefined {
  const { unsent: unsentCount } = useQueueCounts();
  const offlineMemberCount = useStoreValue(useAgentWorkspace().members.store).length;
  const warnings = [
    unsentCount > 0 &&
      `You have ${formatCount(unsentCount, 'unsent item')}. Nothing is lost, but nothing is sent until you sign in on this phone again.`,
    offlineMemberCount > 0 &&
      `You will need to prepare ${formatCount(offlineMemberCount, 'member')} for offline use again.`,
  ];
  return warnings.filter(Boolean).join(' ') || undefined;
}
