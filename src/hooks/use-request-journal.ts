import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useCurrentUser } from '@/contexts/session';
import {
  createRequestJournal,
  type RequestJournal,
  type UnresolvedRequest,
} from '@/offline/request-journal';
import { callApi } from '@/services/api';

export interface RequestJournalState<Body> extends Omit<RequestJournal<Body>, 'loadRequest'> {
  /** Undefined while the journal loads. It changes only when a send or a cancellation ends. */
  unresolvedRequest: UnresolvedRequest<Body> | null | undefined;
}

/** The signed-in user's journal of one kind of money request. */
export function useRequestJournal<Body>(operation: string): RequestJournalState<Body> {
  const userId = useCurrentUser().id;
  const journal = useMemo(
    () =>
      createRequestJournal<Body>({
        storage: AsyncStorage,
        callApi,
        createKey: randomUUID,
        userId,
        operation,
      }),
    [userId, operation],
  );
  const [unresolvedRequest, setUnresolvedRequest] = useState<UnresolvedRequest<Body> | null>();

  // Ignoring a read error is safe: `sendRequest` reads again, and sends nothing if that fails.
  const reloadRequest = useCallback(
    () => journal.loadRequest().then(setUnresolvedRequest, () => setUnresolvedRequest(null)),
    [journal],
  );
  useEffect(() => void reloadRequest(), [reloadRequest]);

  async function reloadRequestAfter<Result>(action: Promise<Result>): Promise<Result> {
    try {
      return await action;
    } finally {
      await reloadRequest();
    }
  }

  return {
    unresolvedRequest,
    sendRequest: (body, transmit) => reloadRequestAfter(journal.sendRequest(body, transmit)),
    cancelRequest: () => reloadRequestAfter(journal.cancelRequest()),
  };
}
