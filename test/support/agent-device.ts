import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import type { ApiError, Endpoint } from '@rumbu/contract';
import type { ApiClient } from '@rumbu/contract/client';
import type { TextCipher } from '@/offline/agent/encrypted-collection';
import type { NewContribution } from '@/offline/agent/queue';
import type { RegistrationValues } from '@/offline/agent/queue-items';
import { openAgentWorkspace, type WorkspaceOptions } from '@/offline/agent/workspace';
import { SAMPLE_BANK } from '../../dev/factories/kyc';
import { createReadableCode } from '../../server/src/ids';
import { createAgentScenario } from './agents';
import { createMemoryFiles } from './memory-files';
import { createMemoryStorage } from './memory-storage';
import type { TestStack } from './stack';

const IV_LENGTH = 12;

/** The app's ciphertext format (IV, data, tag, in base64) on Node's Web Crypto. */
async function createTestCipher(keyBytes: Buffer<ArrayBuffer>): Promise<TextCipher> {
  const { subtle } = globalThis.crypto;
  const key = await subtle.importKey('raw', keyBytes, 'AES-GCM', false, ['encrypt', 'decrypt']);
  return {
    async encryptText(plaintext) {
      const iv = randomBytes(IV_LENGTH);
      const sealed = await subtle.encrypt({ name: 'AES-GCM', iv }, key, Buffer.from(plaintext));
      return Buffer.concat([iv, Buffer.from(sealed)]).toString('base64');
    },
    async decryptText(ciphertext) {
      const bytes = Buffer.from(ciphertext, 'base64');
      const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, IV_LENGTH) };
      const plaintext = await subtle.decrypt(algorithm, key, bytes.subarray(IV_LENGTH));
      return Buffer.from(plaintext).toString();
    },
  };
}

/** A phone's storage, files and keys. Opening a workspace again is a restart of the app. */
export function createAgentDevice() {
  const storage = createMemoryStorage();
  const files = createMemoryFiles();
  const keysByAgentId = new Map<string, Buffer<ArrayBuffer>>();
  return {
    storage,
    files,
    keysByAgentId,
    async openWorkspace(
      agentId: string,
      callApi: ApiClient,
      overrides: Partial<WorkspaceOptions> = {},
    ) {
      if (!keysByAgentId.has(agentId)) keysByAgentId.set(agentId, randomBytes(32));
      return openAgentWorkspace({
        agentId,
        callApi,
        storage,
        files,
        cipher: await createTestCipher(keysByAgentId.get(agentId)),
        createId: randomUUID,
        getNow: () => new Date(),
        ...overrides,
      });
    },
    listStoredEntries: async () => storage.multiGet(await storage.getAllKeys()),
    buildRegistration: (overrides: Partial<RegistrationValues>): RegistrationValues => ({
      fullName: 'Hauwa Garba',
      email: `Hauwa.${createReadableCode(8)}@example.com`,
      phone: '0805 555 0123',
      dateOfBirth: '09/03/1988',
      nationalId: String(randomInt(10_000_000_000, 99_999_999_999)),
      idPhoto: files.addDocument('id'),
      selfie: files.addDocument('selfie'),
      bankCode: SAMPLE_BANK.code,
      accountNumber: '0123456789',
      accountName: 'Hauwa Garba',
      pfaId: '',
      hasConsented: true,
      ...overrides,
    }),
  };
}

export function buildQueuedContribution(
  memberId: string,
  overrides: Partial<NewContribution> = {},
): NewContribution {
  return {
    id: `AG${createReadableCode(10)}`,
    memberId,
    memberName: 'Ada Okafor',
    memberNumber: null,
    type: 'self',
    amount: '5000.00',
    channel: 'pos',
    ...overrides,
  };
}

/** An agent's open workspace. A test replaces `network.intercept` to lose or refuse requests. */
export async function createQueueScenario(stack: TestStack) {
  const scenario = await createAgentScenario(stack);
  const device = createAgentDevice();
  const network = { intercept: (send: () => Promise<unknown>, _endpoint: Endpoint) => send() };
  const callApi = ((endpoint, request) =>
    network.intercept(() => scenario.callApi(endpoint, request), endpoint)) as ApiClient;
  const openWorkspace = (overrides: Partial<WorkspaceOptions> = {}) =>
    device.openWorkspace(scenario.agent.id, callApi, { getNow: stack.clock.now, ...overrides });
  const workspace = await openWorkspace();
  const { queue } = workspace;
  return {
    ...scenario,
    device,
    network,
    workspace,
    queue,
    openWorkspace,
    listStates: () => queue.store.getValue().map((item) => item.state),
    restoreNetwork() {
      network.intercept = (send) => send();
    },
    /** Fails money requests with `error`, before or after the server handles them. */
    failRequests(error: ApiError, { reachesServer = false } = {}) {
      network.intercept = async (send, endpoint) => {
        if (!endpoint.idempotent) return send();
        if (reachesServer) await send();
        throw error;
      };
    },
    async queueContribution(
      memberId = scenario.member.id,
      overrides: Partial<NewContribution> = {},
    ) {
      const contribution = buildQueuedContribution(memberId, overrides);
      await queue.addContribution(contribution);
      return contribution.id;
    },
  };
}
