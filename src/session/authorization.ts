import { ApiError, hasErrorCode, isRefusal } from '@rumbu/contract';
import { authApi } from '@rumbu/contract/api/auth';
import type { ApiMiddleware } from '@rumbu/contract/client';
import { ACCESS_TOKEN_MINUTES } from '@rumbu/contract/rules/sign-in';
import {
  clearSession,
  getCurrentSession,
  lockSession,
  saveSession,
  updateState,
  type SessionCore,
} from './session-core';
import type { StoredSession } from './stored-session';

const RENEWAL_AGE_MS = (ACCESS_TOKEN_MINUTES - 2) * 60_000;

export interface Authorizer {
  /** Adds the access token. While the app is locked it rejects, so nothing is sent later by itself. */
  authorizeRequest: ApiMiddleware;
  /** Keeps the session of a user who is active, but makes no requests, from going inactive. */
  renewAgingToken: () => Promise<void>;
}

function getUnlockedSession(core: SessionCore, sessionId?: string): StoredSession {
  if (core.store.getValue().lockReason) throw new ApiError('unauthorized');
  return getCurrentSession(core, sessionId);
}

async function requestTokens(core: SessionCore): Promise<void> {
  const { sessionId, refreshToken } = getUnlockedSession(core);
  const { offlineProof } = core.store.getValue();
  const response = offlineProof
    ? core.callApi(authApi.unlock, { body: { refreshToken, proof: offlineProof } })
    : core.callApi(authApi.refresh, { body: { refreshToken } });
  const tokens = await response.catch((error: unknown) => {
    // A refused proof must not look like a refusal of the request that waits for the token.
    throw isRefusal(error) ? new ApiError('unauthorized') : error;
  });
  const isSuperseded = getUnlockedSession(core, sessionId).refreshToken !== refreshToken;
  if (isSuperseded) return;
  updateState(core, { offlineProof: null, renewedAt: Date.now() });
  await saveSession(core, sessionId, tokens);
}

/** A 401 leads to Unlock, or to Sign in when the session is over. */
async function handleUnauthorized(
  core: SessionCore,
  sessionId: string,
  error: unknown,
): Promise<void> {
  if (core.store.getValue().current?.sessionId !== sessionId) return;
  if (hasErrorCode(error, 'session_ended')) await clearSession(core, error.message);
  else if (hasErrorCode(error, 'unauthorized')) await lockSession(core, 'expired');
}

export function createAuthorizer(core: SessionCore): Authorizer {
  const renewals = new Map<string, Promise<void>>();

  /** Concurrent callers share one request. */
  function renewTokens(sessionId: string): Promise<void> {
    const renewal =
      renewals.get(sessionId) ?? requestTokens(core).finally(() => renewals.delete(sessionId));
    renewals.set(sessionId, renewal);
    return renewal;
  }

  async function getAccessToken(sessionId: string, rejectedToken?: string): Promise<string> {
    const storedToken = getUnlockedSession(core, sessionId).accessToken;
    if (storedToken !== null && storedToken !== rejectedToken) return storedToken;
    await renewTokens(sessionId);
    return getAccessToken(sessionId);
  }

  return {
    async authorizeRequest(endpoint, request, send) {
      if (endpoint.access === 'public') return send(request);
      const { sessionId } = getUnlockedSession(core);
      try {
        const accessToken = await getAccessToken(sessionId);
        return await send({ ...request, accessToken }).catch(async (error: unknown) => {
          if (!hasErrorCode(error, 'unauthorized')) throw error;
          // The server checks the token before it acts, so repeating the request is safe.
          return send({ ...request, accessToken: await getAccessToken(sessionId, accessToken) });
        });
      } catch (error) {
        await handleUnauthorized(core, sessionId, error);
        throw error;
      }
    },

    async renewAgingToken() {
      const { current, lockReason, offlineProof, renewedAt } = core.store.getValue();
      const isDue = offlineProof !== null || Date.now() - renewedAt >= RENEWAL_AGE_MS;
      if (!current || lockReason || !isDue) return;
      await renewTokens(current.sessionId).catch((error: unknown) =>
        handleUnauthorized(core, current.sessionId, error),
      );
    },
  };
}
