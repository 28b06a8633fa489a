import { useSyncExternalStore } from 'react';
import type { Store } from '@/utils/store';

export function useStoreValue<Value>(store: Pick<Store<Value>, 'getValue' | 'subscribe'>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
