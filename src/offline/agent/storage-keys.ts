import type { KeyValueStorage } from '../storage';

const QUEUE_PREFIX = 'rumbu.agent.queue.v1.';
const CONTRIBUTION_DRAFT_PREFIX = 'rumbu.agent.contribution-draft.v1.';
const CACHE_PREFIX = 'rumbu.agent.cache.v1.';

export function getQueuePrefix(agentId: string): string {
  return `${QUEUE_PREFIX}${agentId}.`;
}

export function getContributionDraftPrefix(agentId: string): string {
  return `${CONTRIBUTION_DRAFT_PREFIX}${agentId}.`;
}

export function getCachePrefix(agentId: string, collection: string): string {
  return `${CACHE_PREFIX}${agentId}.${collection}.`;
}

/** Deletes every agent's cached server data. Queues and drafts are kept. */
export async function deleteAgentCaches(storage: KeyValueStorage): Promise<void> {
  const cacheKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
  if (cacheKeys.length > 0) await storage.multiRemove(cacheKeys);
}
