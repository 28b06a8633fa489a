import type { ApiClient } from '@rumbu/contract/client';
import type { FileStore } from '@/device/types';
import type { KeyedMutex } from '@/utils/keyed-mutex';
import type { EncryptedCollection } from './encrypted-collection';
import type { QueueItem } from './queue-items';

export interface QueueDependencies {
  callApi: ApiClient;
  files: Pick<FileStore, 'readBytes' | 'deleteFile'>;
  /** Returns a random (version 4) UUID. */
  createId: () => string;
  getNow: () => Date;
}

export interface QueueContext extends QueueDependencies {
  items: EncryptedCollection<QueueItem>;
  /** Keyed by item id, so that an item is never edited or deleted while it is being sent. */
  runExclusively: KeyedMutex;
}
