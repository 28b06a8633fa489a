import { instantSchema } from '@rumbu/contract';
import * as z from 'zod';
import type { Store } from '@/utils/store';
import { openEncryptedCollection, type EncryptedStorage } from './encrypted-collection';

const RECORD_ID = 'latest';

/** The last reply of one endpoint, for use without a connection. */
export interface CachedResponse<Data> {
  store: Pick<Store<{ data: Data; savedAt: string } | undefined>, 'getValue' | 'subscribe'>;
  saveResponse: (data: Data) => Promise<void>;
}

export async function openCachedResponse<Data>(
  options: EncryptedStorage & { keyPrefix: string; getNow: () => Date },
  dataSchema: z.ZodType<Data>,
): Promise<CachedResponse<Data>> {
  const schema = z.object({ id: z.string(), data: dataSchema, savedAt: instantSchema });
  const collection = await openEncryptedCollection({ ...options, schema });
  return {
    store: {
      subscribe: collection.store.subscribe,
      getValue: () => collection.findRecord(RECORD_ID),
    },
    saveResponse: (data) =>
      collection.saveRecord({ id: RECORD_ID, data, savedAt: options.getNow().toISOString() }),
  };
}
