import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import type { ApiClient } from '@rumbu/contract/client';
import type { TextCipher } from '@/offline/agent/encrypted-collection';
import type { NewContribution } from '@/offline/agent/queue';
import type { RegistrationValues } from '@/offline/agent/queue-items';
import { openAgentWorkspace, type WorkspaceOptions } from '@/offline/agent/workspace';
import { SAMPLE_BANK } from '../../dev/factories/kyc';
import { createReadableCode } from '../../server/src/ids';
import { createMemoryFiles } from './memory-files';
import { createMemoryStorage } from './memory-storage';

const IV_LENGTH = 12;

/** The app's ciphertext format (IV, data, tag, in base64) on Node's Web Crypto. */
export async function createTestCipher(keyBytes: Buffer<ArrayBuffer>): Promise<TextCipher> {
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
