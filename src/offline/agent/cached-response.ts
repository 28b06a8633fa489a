import { instantSchema } from '@rumbu/contract';
import * as z from 'zod';
import { openEncryptedCollection, type EncryptedStorage } from './encrypted-collection';

const RECORD_ID = 'latest';

/** The last reply of one endpoint, for use without a connection. */
export interface CachedResponse<Data> {
  findResponse: () => { data: Data; savedAt: string } | undefined;
  saveResponse: (data: Data) => Promise<void>;
}

export async function openCachedResponse<Data>(
  options: EncryptedStorage & { keyPrefix: string; getNow: () => Date },
  dataSchema: z.ZodType<Data>,
): Promise<CachedResponse<Data>> {
  const schema = z.object({ id: z.string(), data: dataSchema, savedAt: instantSchema });
  const collection = await openEncryptedCollection({ ...options, schema });
  return {
    findResponse: () => collection.findRecord(RECORD_ID),
    saveResponse: (data) =>
      collection.saveRecord({ id: RECORD_ID, data, savedAt: options.getNow().toISOString() }),
  };
}
