import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, ErrorBanner, Inline, Text } from '@/components/ui';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useDashboard } from '@/hooks/use-agent-data';
import { useStoreValue } from '@/hooks/use-store-value';

/** How many members are ready offline, with one button that prepares or refreshes them all. */
export function OfflineSummary(): ReactNode {
  const { members } = useAgentWorkspace();
  const offlineCount = useStoreValue(members.store).length;
  const memberCount = Math.max(useDashboard().data?.memberCount ?? 0, offlineCount);
  const areAllOffline = offlineCount === memberCount;
  const { mutate, error, isPending } = useMutation({
    mutationFn: () => (areAllOffline ? members.refreshMembers() : members.markAllMembers()),
  });
  if (memberCount === 0) return null;
  return (
    <>
      <Inline justify="space-between">
        <Text variant="capitals" tone="muted">
          {offlineCount} of {memberCount} ready offline
        </Text>
        <Button
          label={areAllOffline ? 'Refresh all' : 'Prepare all'}
          icon={areAllOffline ? 'refresh-cw' : 'download'}
          variant="text"
          isBusy={isPending}
          onPress={mutate}
        />
      </Inline>
      <ErrorBanner error={error} onRetry={mutate} />
    </>
  );
}
