import { ApiError, UserFacingError } from '@rumbu/contract';
import { idempotencyApi, type VoidResult } from '@rumbu/contract/api/idempotency';
import type { ApiClient } from '@rumbu/contract/client';
import { throwStorageError, type KeyValueStorage } from './storage';

/** A money request whose outcome this device has not learned. `body` never holds a PIN. */
export interface UnresolvedRequest<Body> {
  idempotencyKey: string;
  body: Body;
}

/** Keeps at most one unresolved request per user and operation, across restarts. It never resends. */
export interface RequestJournal<Body> {
  loadRequest(): Promise<UnresolvedRequest<Body> | null>;
  /**
   * Saves the key, then calls `transmit`. The same `body` reuses the unresolved key; another body is
   * refused. The key is freed when `transmit` resolves or the server has recorded a refusal.
   */
  sendRequest<Result>(
    body: Body,
    transmit: (request: UnresolvedRequest<Body>) => Promise<Result>,
  ): Promise<Result>;
  /** Voids the unresolved key on the server, which answers with the record if it took effect. */
  cancelRequest(): Promise<VoidResult>;
}

export interface RequestJournalOptions {
  storage: KeyValueStorage;
  callApi: ApiClient;
  createKey: () => string;
  userId: string;
  operation: string;
}

export function createRequestJournal<Body>(options: RequestJournalOptions): RequestJournal<Body> {
  const { storage, callApi, createKey } = options;
  const storageKey = `rumbu.unresolved.v1.${options.userId}.${options.operation}`;
  let isSending = false;

  async function loadRequest(): Promise<UnresolvedRequest<Body> | null> {
    const json = await storage.getItem(storageKey);
    return json ? (JSON.parse(json) as UnresolvedRequest<Body>) : null;
  }

  async function saveRequest(body: Body): Promise<UnresolvedRequest<Body>> {
    const request = (await loadRequest()) ?? { idempotencyKey: createKey(), body };
    if (JSON.stringify(request.body) !== JSON.stringify(body)) {
      throw new UserFacingError('Retry or cancel your earlier request first.');
    }
    await storage.setItem(storageKey, JSON.stringify(request)).catch(throwStorageError);
    return request;
  }

  /** Compares the key, because a late reply must not free the key of a newer request. */
  async function releaseKey({ idempotencyKey }: UnresolvedRequest<Body>): Promise<void> {
    try {
      const stored = await loadRequest();
      if (stored?.idempotencyKey === idempotencyKey) await storage.removeItem(storageKey);
    } catch {
      // A storage error must not hide the outcome. It leaves a Retry that returns the same outcome.
    }
  }

  async function awaitOutcome<Result>(
    request: UnresolvedRequest<Body>,
    response: Promise<Result>,
  ): Promise<Result> {
    try {
      const result = await response;
      await releaseKey(request);
      return result;
    } catch (error) {
      if (error instanceof ApiError && error.recorded) await releaseKey(request);
      throw error;
    }
  }

  return {
    loadRequest,
    async sendRequest(body, transmit) {
      if (isSending) throw new UserFacingError('This request is already being sent.');
      isSending = true;
      try {
        const request = await saveRequest(body);
        return await awaitOutcome(request, transmit(request));
      } finally {
        isSending = false;
      }
    },
    async cancelRequest() {
      const request = await loadRequest();
      if (!request) return { outcome: 'voided' };
      const result = await callApi(idempotencyApi.voidKey, {
        params: { key: request.idempotencyKey },
      });
      await releaseKey(request);
      return result;
    },
  };
}
