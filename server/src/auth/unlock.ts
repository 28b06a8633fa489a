import {
  currentUserSchema,
  type UnlockedSession,
  type UnlockProof,
} from '@rumbu/contract/api/auth';
import { SESSION_DAYS } from '@rumbu/contract/rules/sign-in';
import { addDays } from 'date-fns';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { lockUser } from '../users/lock-user';
import { startSecurityHold } from '../users/security-hold';
import { verifyDeviceSecret } from './device-secret';
import { savePinHash, verifyPin } from './pin';
import { hashSecret } from './secrets';
import { getOpenSession, rotateTokens } from './tokens';
import { getUser } from './user-lookup';

async function grantAccess(
  scope: TransactionScope,
  refreshToken: string,
): Promise<UnlockedSession> {
  const session = await getOpenSession(scope, refreshToken);
  const expiresAt = addDays(session.createdAt, SESSION_DAYS);
  if (session.isPinPending) {
    await scope.db
      .updateTable('sessions')
      .set({ isPinPending: false, expiresAt })
      .where('id', '=', session.id)
      .execute();
  }
  return {
    ...(await rotateTokens(scope, session.id, refreshToken)),
    sessionId: session.id,
    expiresAt: expiresAt.toISOString(),
    user: currentUserSchema.parse(await getUser(scope.db, session.userId)),
  };
}

export async function unlockSession(
  dependencies: Dependencies,
  refreshToken: string,
  proof: UnlockProof,
): Promise<UnlockedSession> {
  const session = await getOpenSession(dependencies, refreshToken);
  if ('pin' in proof) await verifyPin(dependencies, { sessionId: session.id }, proof.pin);
  else verifyDeviceSecret(session, proof.deviceSecret);
  return runInTransaction(dependencies, (scope) => grantAccess(scope, refreshToken));
}

/** Returns null when the session has already passed its PIN step. */
async function saveNewPin(
  scope: TransactionScope,
  userId: string,
  refreshToken: string,
  pinHash: string,
): Promise<UnlockedSession | null> {
  const user = await lockUser(scope, userId);
  const session = await getOpenSession(scope, refreshToken);
  if (!session.isPinPending) return null;
  await savePinHash(scope, { userId, sessionId: session.id }, pinHash);
  if (user.pinHash !== null) await startSecurityHold(scope, userId, 'Your PIN was replaced');
  return grantAccess(scope, refreshToken);
}

/** Finishes a sign-in with a first PIN, or with the replacement of a forgotten one. */
export async function unlockWithNewPin(
  dependencies: Dependencies,
  refreshToken: string,
  pin: string,
): Promise<UnlockedSession> {
  const { userId } = await getOpenSession(dependencies, refreshToken);
  const pinHash = await hashSecret(pin);
  const unlocked = await runInTransaction(dependencies, (scope) =>
    saveNewPin(scope, userId, refreshToken, pinHash),
  );
  // On a retry after a lost reply the PIN is already set, so it has to match.
  return unlocked ?? unlockSession(dependencies, refreshToken, { pin });
}
