import { ApiError, hasErrorCode } from '@rumbu/contract';
import { authApi, type UnlockedSession } from '@rumbu/contract/api/auth';
import { MAX_PIN_FAILURES, PIN_LOCKOUT_MESSAGE } from '@rumbu/contract/rules/sign-in';
import { clearSession, signOut, updateState, type SessionCore } from './session-core';
import type { StoredSession } from './stored-session';
import { createPinVerifier } from './verifiers';

/** A stored session always starts locked. */
export async function restoreSession(core: SessionCore): Promise<void> {
  const stored = await core.repository.loadSession();
  if (!stored) return clearSession(core, null);
  const current = { ...stored, accessToken: null };
  updateState(core, { isRestored: true, current, lockReason: 'launch' });
  // The app was killed while it checked the last allowed PIN.
  if (stored.pinFailureCount >= MAX_PIN_FAILURES) await signOut(core, PIN_LOCKOUT_MESSAGE);
}

async function completePinStep(
  core: SessionCore,
  pin: string,
  sendPin: (refreshToken: string) => Promise<UnlockedSession>,
): Promise<void> {
  const { pending } = core.store.getValue();
  if (!pending) throw new ApiError('unauthorized');
  const unlocked = await sendPin(pending.refreshToken).catch(async (error: unknown) => {
    if (hasErrorCode(error, 'session_ended')) await clearSession(core, error.message);
    throw error;
  });
  const current: StoredSession = {
    ...unlocked,
    deviceSecretHash: null,
    pinVerifier: await createPinVerifier(unlocked, pin),
    isPinVerifierStale: false,
    pinFailureCount: 0,
  };
  const biometricsOffer = await core.biometrics.getAvailableKind().catch(() => null);
  const isCancelled = core.store.getValue().pending !== pending;
  if (isCancelled) return;
  await core.repository.insertSession(current);
  updateState(core, { pending: null, current, biometricsOffer, renewedAt: Date.now() });
}

export function confirmPin(core: SessionCore, pin: string): Promise<void> {
  return completePinStep(core, pin, (refreshToken) =>
    core.callApi(authApi.unlock, { body: { refreshToken, proof: { pin } } }),
  );
}

export function setPin(core: SessionCore, pin: string): Promise<void> {
  return completePinStep(core, pin, (refreshToken) =>
    core.callApi(authApi.setPin, { body: { refreshToken, pin } }),
  );
}
