import { hasErrorCode, UserFacingError } from '@rumbu/contract';
import { authApi } from '@rumbu/contract/api/auth';
import { getCurrentSession, saveSession, type SessionCore } from './session-core';
import { unlockSession } from './unlock';
import { hashDeviceSecret } from './verifiers';

async function deleteLocalSecret(core: SessionCore, sessionId: string): Promise<void> {
  await saveSession(core, sessionId, { deviceSecretHash: null });
  await core.biometrics.deleteSecret();
}

async function rejectInvalidSecret(core: SessionCore, sessionId: string): Promise<never> {
  await deleteLocalSecret(core, sessionId);
  throw new UserFacingError(
    'The face or fingerprint on this phone has changed. Use your PIN, then turn it on again in Settings.',
  );
}

export async function enableBiometrics(core: SessionCore): Promise<void> {
  const { sessionId } = getCurrentSession(core);
  const { deviceSecret } = await core.callApi(authApi.createDeviceSecret);
  await core.biometrics.storeSecret(deviceSecret, 'Confirm it is you').catch(() => {
    throw new UserFacingError('Your phone did not confirm it was you. Your PIN still works.');
  });
  await saveSession(core, sessionId, { deviceSecretHash: hashDeviceSecret(deviceSecret) });
}

export async function disableBiometrics(core: SessionCore): Promise<void> {
  await deleteLocalSecret(core, getCurrentSession(core).sessionId);
  // The only copy of the secret is gone, so this works offline too.
  core.callApi(authApi.deleteDeviceSecret).catch(() => undefined);
}

/** Resolves without unlocking when the user cancels the prompt. */
export async function unlockWithBiometrics(core: SessionCore): Promise<void> {
  const { sessionId, deviceSecretHash } = getCurrentSession(core);
  const deviceSecret = await core.biometrics.readSecret('Unlock Rumbu').catch(() => undefined);
  if (deviceSecret === undefined) return;
  if (deviceSecret === null) return rejectInvalidSecret(core, sessionId);
  try {
    await unlockSession(core, { deviceSecret }, async () => {
      const isCorrect = hashDeviceSecret(deviceSecret) === deviceSecretHash;
      if (!isCorrect) await rejectInvalidSecret(core, sessionId);
    });
  } catch (error) {
    if (hasErrorCode(error, 'wrong_device_secret')) await rejectInvalidSecret(core, sessionId);
    throw error;
  }
}
