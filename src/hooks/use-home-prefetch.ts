import { useEffect } from 'react';
import { queryClient } from '@/config/query-client';
import { useSession } from '@/contexts/session';
import { homeQuery } from '@/services/home';

/** Requests Home at a member's first unlock, so that the reply travels while the screens mount. */
export function useHomePrefetch(): void {
  const { lockReason, store } = useSession();
  const isAwaitingFirstUnlock = lockReason === 'launch';
  useEffect(() => {
    if (!isAwaitingFirstUnlock) return;
    return store.subscribe(() => {
      const session = store.getValue();
      const isMemberUnlocked = session.current?.user.role === 'member' && !session.lockReason;
      if (isMemberUnlocked) void queryClient.prefetchQuery(homeQuery);
    });
  }, [isAwaitingFirstUnlock, store]);
}
