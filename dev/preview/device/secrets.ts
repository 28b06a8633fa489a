import type { SecretStore } from '@/device/types';

const PREFIX = 'preview.secret.';

export const secrets: SecretStore = {
  getSecret: async (key) => localStorage.getItem(PREFIX + key),
  setSecret: async (key, value) => localStorage.setItem(PREFIX + key, value),
  deleteSecret: async (key) => localStorage.removeItem(PREFIX + key),
};
