import type * as z from 'zod';
import { createKeyedMutex } from '@/utils/keyed-mutex';
import { createStore, type Store } from '@/utils/store';
import { throwStorageError, type KeyValueStorage } from '../storage';

export interface TextCipher {
  encryptText(plaintext: string): Promise<string>;
  /** Rejects when `ciphertext` was altered or encrypted with another key. */
  decryptText(ciphertext: string): Promise<string>;
}

/** Records under one storage key each. Memory changes only after storage has accepted a write. */
export interface EncryptedCollection<Item> {
  store: Pick<Store<readonly Item[]>, 'getValue' | 'subscribe'>;
  /** How many stored records could not be decrypted or parsed. They stay in storage. */
  unreadableCount: number;
  findRecord(id: string): Item | undefined;
  saveRecord(record: Item): Promise<void>;
  /** Notifies subscribers once. When a write fails, the earlier records stay saved. */
  saveRecords(records: readonly Item[]): Promise<void>;
  deleteRecords(ids: readonly string[]): Promise<void>;
}

export interface EncryptedStorage {
  storage: KeyValueStorage;
  cipher: TextCipher;
}

interface CollectionOptions<Item> extends EncryptedStorage {
  keyPrefix: string;
  schema: z.ZodType<Item>;
}

export async function openEncryptedCollection<Item extends { id: string }>({
  storage,
  cipher,
  keyPrefix,
  schema,
}: CollectionOptions<Item>): Promise<EncryptedCollection<Item>> {
  const recordsById = new Map<string, Item>();
  const runExclusively = createKeyedMutex();

  async function loadRecord(ciphertext: string | null): Promise<void> {
    if (ciphertext === null) return;
    const record = schema.parse(JSON.parse(await cipher.decryptText(ciphertext)));
    recordsById.set(record.id, record);
  }

  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  const loadResults = await Promise.allSettled(entries.map(([, value]) => loadRecord(value)));
  const store = createStore<readonly Item[]>([...recordsById.values()]);

  /** Writes run in call order, so the last of several saves of one record is the one that is kept. */
  function runWrite(write: () => Promise<void>): Promise<void> {
    return runExclusively(keyPrefix, () =>
      write()
        .catch(throwStorageError)
        .finally(() => store.setValue([...recordsById.values()])),
    );
  }

  async function saveRecords(records: readonly Item[]): Promise<void> {
    if (records.length === 0) return;
    await runWrite(async () => {
      for (const record of records) {
        const ciphertext = await cipher.encryptText(JSON.stringify(record));
        await storage.setItem(keyPrefix + record.id, ciphertext);
        recordsById.set(record.id, record);
      }
    });
  }

  async function deleteRecords(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    await runWrite(async () => {
      await storage.multiRemove(ids.map((id) => keyPrefix + id));
      for (const id of ids) recordsById.delete(id);
    });
  }

  return {
    store,
    unreadableCount: loadResults.filter(({ status }) => status === 'rejected').length,
    findRecord: (id) => recordsById.get(id),
    saveRecord: (record) => saveRecords([record]),
    saveRecords,
    deleteRecords,
  };
}
