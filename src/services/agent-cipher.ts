import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as z from 'zod';
import type { SecretStore } from '@/device/types';
import type { TextCipher } from '@/offline/agent/encrypted-collection';

/** A failed read rejects: replacing the key would make the agent's stored queue unreadable. */
async function loadOrCreateKey(secrets: SecretStore, agentId: string): Promise<AESEncryptionKey> {
  const secretName = `rumbu.agent-key.v1.${agentId}`;
  const storedKey = await secrets.getSecret(secretName);
  if (storedKey) return AESEncryptionKey.import(storedKey, 'hex');
  const key = await AESEncryptionKey.generate();
  await secrets.setSecret(secretName, await key.encoded('hex'));
  return key;
}

/** AES-256-GCM with the agent's own key. A ciphertext is the IV, the data and the tag, in base64. */
export async function createAgentCipher(
  secrets: SecretStore,
  agentId: string,
): Promise<TextCipher> {
  const key = await loadOrCreateKey(secrets, agentId);
  return {
    async encryptText(plaintext) {
      const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), key);
      return sealedData.combined('base64');
    },
    async decryptText(ciphertext) {
      // The Android module accepts only bytes here, although its type also allows base64.
      const sealedData = AESSealedData.fromCombined(z.util.base64ToUint8Array(ciphertext));
      return new TextDecoder().decode(await aesDecryptAsync(sealedData, key));
    },
  };
}
