import { ApiError, hasErrorCode, UserFacingError } from '@rumbu/contract';
import { authApi, type UnlockProof } from '@rumbu/contract/api/auth';
import {
  clearSession,
  getCurrentSession,
  saveSession,
  updateState,
  type SessionCore,
} from './session-core';

// An agent can fall back to an offline unlock, so a weak signal is not waited on for long.
const AGENT_UNLOCK_TIMEOUT_MS = 4000;

function isServerUnreachable(error: unknown): boolean {
  return error instanceof ApiError && ['network', 'timeout', 'server'].includes(error.kind);
}

/**
 * Unlocks with the server. When it is unreachable and the user is an agent, `verifyOffline`
 * decides instead: it must reject unless `proof` is correct.
 */
export async function unlockSession(
  core: SessionCore,
  proof: UnlockProof,
  verifyOffline: () => Promise<void>,
): Promise<void> {
  const { sessionId, refreshToken, user, expiresAt } = getCurrentSession(core);
  const isAgent = user.role === 'agent';
  try {
    const unlocked = await core.callApi(authApi.unlock, {
      body: { refreshToken, proof },
      timeoutMs: isAgent ? AGENT_UNLOCK_TIMEOUT_MS : undefined,
    });
    await saveSession(core, sessionId, { ...unlocked, pinFailureCount: 0 });
    updateState(core, { lockReason: null, renewedAt: Date.now() });
  } catch (error) {
    const isSignedOutMeanwhile = core.store.getValue().current?.sessionId !== sessionId;
    if (isSignedOutMeanwhile) throw error;
    if (hasErrorCode(error, 'session_ended')) await clearSession(core, error.message);
    if (!isAgent || !isServerUnreachable(error)) throw error;
    if (Date.now() >= Date.parse(expiresAt)) {
      throw new UserFacingError('Your session has expired. Connect to the internet to sign in.');
    }
    await verifyOffline();
    await saveSession(core, sessionId, { pinFailureCount: 0 });
    updateState(core, { lockReason: null, offlineProof: proof });
  }
}
