import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAgentWorkspace } from '@/contexts/agent-workspace';
import { useSession } from '@/contexts/session';
import { createRefreshQuery, sendQueueAndRefetch } from '@/services/agent-workspace';
import { onlineStore } from '@/services/connectivity';
import { useStoreValue } from './use-store-value';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const REFRESH_INTERVAL_MS = 15 * 60_000;

/** Sends the queue and refreshes the offline data whenever the app is online and unlocked. */
export function useAgentSync(): void {
  const workspace = useAgentWorkspace();
  const { queue } = workspace;
  const { isLocked } = useSession();
  const isOnline = useStoreValue(onlineStore);
  const hasQueuedItems = useSyncExternalStore(queue.store.subscribe, () =>
    queue.store.getValue().some((item) => item.state === 'queued'),
  );
  const shouldSend = hasQueuedItems && isOnline && !isLocked;

  useQuery({
    ...createRefreshQuery(workspace),
    enabled: !isLocked,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  useEffect(() => {
    if (!shouldSend) return;
    let isCancelled = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function sendWithBackoff(retryDelayMs: number): Promise<void> {
      await sendQueueAndRefetch(queue);
      if (isCancelled) return;
      const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(() => void sendWithBackoff(nextDelayMs), retryDelayMs);
    }

    void sendWithBackoff(FIRST_RETRY_DELAY_MS);
    return () => {
      isCancelled = true;
      clearTimeout(retryTimer);
    };
  }, [queue, shouldSend]);
}
