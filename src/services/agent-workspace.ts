import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@rumbu/contract';
import type { ApiClient } from '@rumbu/contract/client';
import type { EndpointQuery } from '@rumbu/contract/react/queries';
import { CODE_ALPHABET } from '@rumbu/contract/rules/readable-code';
import { getRandomBytes, randomUUID } from 'expo-crypto';
import { invalidateServerData } from '@/config/query-client';
import type { Device } from '@/device/types';
import type { AgentQueue } from '@/offline/agent/queue';
import { countItemsByState } from '@/offline/agent/queue-items';
import { openAgentWorkspace, type AgentWorkspace } from '@/offline/agent/workspace';
import { createAgentCipher } from './agent-cipher';
import { callApi } from './api';

const REFERENCE_CODE_LENGTH = 10;

/**
 * A client that stops working when its session ends. Otherwise a run in progress could send one
 * agent's item with the next user's token, or write to a cache that sign-out has deleted.
 */
function createSessionClient(isSessionCurrent: () => boolean): ApiClient {
  function assertSessionCurrent(): void {
    if (!isSessionCurrent()) throw new ApiError('unauthorized');
  }
  return async (endpoint, ...callArguments) => {
    assertSessionCurrent();
    const response = await callApi(endpoint, ...callArguments);
    assertSessionCurrent();
    return response;
  };
}

export async function openDeviceWorkspace(
  { secrets, files }: Device,
  agentId: string,
  isSessionCurrent: () => boolean,
): Promise<AgentWorkspace> {
  return openAgentWorkspace({
    agentId,
    files,
    storage: AsyncStorage,
    cipher: await createAgentCipher(secrets, agentId),
    callApi: createSessionClient(isSessionCurrent),
    createId: randomUUID,
    getNow: () => new Date(),
  });
}

export function createRefreshQuery(workspace: AgentWorkspace): EndpointQuery<null> {
  return {
    queryKey: ['agent-workspace-refresh'],
    queryFn: () => workspace.refreshStaleData().then(() => null),
  };
}

/** Never rejects: `queue.statusStore` holds what stopped the run. */
export async function sendQueueAndRefetch(queue: AgentQueue): Promise<void> {
  const countSentItems = (): number => countItemsByState(queue.store.getValue()).sent;
  const previousSentCount = countSentItems();
  await queue.sendQueue().catch(() => undefined);
  if (countSentItems() !== previousSentCount) void invalidateServerData();
}

export function createPaymentReference(): string {
  const characters = Array.from(
    getRandomBytes(REFERENCE_CODE_LENGTH),
    (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length],
  );
  return `AG${characters.join('')}`;
}
