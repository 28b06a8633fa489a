import { hasErrorCode, UserFacingError } from '@rumbu/contract';
import { authApi, type PinChange } from '@rumbu/contract/api/auth';
import {
  describeWrongPin,
  MAX_PIN_FAILURES,
  PIN_LOCKOUT_MESSAGE,
} from '@rumbu/contract/rules/sign-in';
import { getCurrentSession, saveSession, signOut, type SessionCore } from './session-core';
import { unlockSession } from './unlock';
import { createPinVerifier, isPinCorrect } from './verifiers';

async function incrementFailureCount(core: SessionCore, sessionId: string): Promise<number> {
  const pinFailureCount = getCurrentSession(core, sessionId).pinFailureCount + 1;
  await saveSession(core, sessionId, { pinFailureCount });
  return pinFailureCount;
}

async function rejectWrongPin(core: SessionCore, failureCount: number): Promise<never> {
  if (failureCount < MAX_PIN_FAILURES) throw new UserFacingError(describeWrongPin(failureCount));
  await signOut(core, PIN_LOCKOUT_MESSAGE);
  throw new UserFacingError(PIN_LOCKOUT_MESSAGE);
}

/** Adds a PIN that the server refused to an agent's local count, so five is the total of both. */
async function countRefusedPin(
  core: SessionCore,
  sessionId: string,
  error: unknown,
): Promise<never> {
  const isCounted = hasErrorCode(error, 'wrong_pin') && getCurrentSession(core).pinVerifier;
  if (!isCounted) throw error;
  return rejectWrongPin(core, await incrementFailureCount(core, sessionId));
}

async function verifyPinOffline(core: SessionCore, sessionId: string, pin: string): Promise<void> {
  const { pinVerifier } = getCurrentSession(core, sessionId);
  // Counted first, so that killing the app during the check gains no extra guess.
  const failureCount = await incrementFailureCount(core, sessionId);
  const isCorrect = pinVerifier !== null && (await isPinCorrect(pinVerifier, pin));
  if (!isCorrect) await rejectWrongPin(core, failureCount);
}

async function savePinVerifier(core: SessionCore, sessionId: string, pin: string): Promise<void> {
  const pinVerifier = await createPinVerifier(getCurrentSession(core, sessionId), pin);
  await saveSession(core, sessionId, {
    pinVerifier,
    isPinVerifierStale: false,
    pinFailureCount: 0,
  });
}

export async function unlockWithPin(core: SessionCore, pin: string): Promise<void> {
  const { sessionId, isPinVerifierStale } = getCurrentSession(core);
  await unlockSession(core, { pin }, () => verifyPinOffline(core, sessionId, pin)).catch(
    (error: unknown) => countRefusedPin(core, sessionId, error),
  );
  const isConfirmedByServer = core.store.getValue().offlineProof === null;
  if (isPinVerifierStale && isConfirmedByServer) await savePinVerifier(core, sessionId, pin);
}

export async function changePin(core: SessionCore, change: PinChange): Promise<void> {
  const { sessionId } = getCurrentSession(core);
  await saveSession(core, sessionId, { isPinVerifierStale: true });
  await core
    .callApi(authApi.changePin, { body: change })
    .catch((error: unknown) => countRefusedPin(core, sessionId, error));
  await savePinVerifier(core, sessionId, change.newPin);
}
