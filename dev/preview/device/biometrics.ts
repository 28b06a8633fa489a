import type { Biometrics } from '@/device/types';
import { secrets } from './secrets';

const KEY = 'biometric';

/** The browser's confirm box stands in for the face prompt. */
export const biometrics: Biometrics = {
  getAvailableKind: async () => 'face',
  storeSecret: (value) => secrets.setSecret(KEY, value),
  async readSecret(prompt) {
    const isRecognised = window.confirm(`${prompt}\n\nOK stands in for a recognised face.`);
    if (!isRecognised) throw new Error('Biometric prompt was cancelled');
    return secrets.getSecret(KEY);
  },
  deleteSecret: () => secrets.deleteSecret(KEY),
};
