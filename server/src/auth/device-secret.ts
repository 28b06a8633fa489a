import type { Dependencies } from '../dependencies';
import { CredentialError } from '../errors';
import { createToken, hashToken } from './secrets';
import type { Session } from './tokens';

async function saveDeviceSecretHash(
  { db }: Dependencies,
  sessionId: string,
  deviceSecretHash: Buffer | null,
): Promise<void> {
  await db.updateTable('sessions').set({ deviceSecretHash }).where('id', '=', sessionId).execute();
}

export async function createDeviceSecret(
  dependencies: Dependencies,
  sessionId: string,
): Promise<string> {
  const deviceSecret = createToken();
  await saveDeviceSecretHash(dependencies, sessionId, hashToken(deviceSecret));
  return deviceSecret;
}

export function deleteDeviceSecret(dependencies: Dependencies, sessionId: string): Promise<void> {
  return saveDeviceSecretHash(dependencies, sessionId, null);
}

export function verifyDeviceSecret(session: Session, deviceSecret: string): void {
  if (session.deviceSecretHash?.equals(hashToken(deviceSecret))) return;
  throw new CredentialError('wrong_device_secret', 'Use your PIN to unlock this time.', 'pin');
}
