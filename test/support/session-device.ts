import { ApiError } from '@rumbu/contract';
import { createApiClient } from '@rumbu/contract/client';
import axios from 'axios';
import type { Biometrics, SecretStore } from '@/device/types';
import { createSessionManager } from '@/session/session-manager';
import { createSampleUser, SAMPLE_PIN } from '../../dev/factories/users';
import { createMemoryStorage } from './memory-storage';
import { openPendingSession } from './sign-in';
import type { TestStack } from './stack';

const BIOMETRIC_KEY = 'biometric';

/** A phone that runs the app's session logic against `stack`. Each `launchApp` is a restart. */
export function createSessionDevice(stack: TestStack) {
  const storage = createMemoryStorage();
  const secretValues = new Map<string, string>();
  const secrets: SecretStore = {
    getSecret: async (key) => secretValues.get(key) ?? null,
    setSecret: async (key, value) => void secretValues.set(key, value),
    deleteSecret: async (key) => void secretValues.delete(key),
  };
  const biometrics: Biometrics = {
    getAvailableKind: async () => 'face',
    storeSecret: (value) => secrets.setSecret(BIOMETRIC_KEY, value),
    readSecret: () => secrets.getSecret(BIOMETRIC_KEY),
    deleteSecret: () => secrets.deleteSecret(BIOMETRIC_KEY),
  };
  const network = {
    isOffline: false,
    dropsReplies: false,
    sentPaths: [] as string[],
    /** Runs before each request is sent. A test replaces it to delay one. */
    beforeSend: async (_path: string) => {},
  };

  async function sendOverNetwork(path: string, send: () => Promise<unknown>) {
    if (network.isOffline) throw new ApiError('network');
    network.sentPaths.push(path);
    await network.beforeSend(path);
    const response = await send();
    if (network.dropsReplies) throw new ApiError('network');
    return response;
  }

  async function launchApp() {
    const http = axios.create({ baseURL: stack.apiUrl, proxy: false });
    const callApi = createApiClient(http, (endpoint, request, send) =>
      session.authorizeRequest(endpoint, request, (authorized) =>
        sendOverNetwork(endpoint.path, () => send(authorized)),
      ),
    );
    const session = createSessionManager({
      callApi,
      secrets,
      storage,
      biometrics,
      deleteMemberData: async () => {},
    });
    await session.restoreSession();
    return { ...session, callApi, getState: session.store.getValue };
  }

  return { storage, secrets, secretValues, biometrics, network, launchApp };
}

export async function signInToApp(stack: TestStack, app, user: { email: string }) {
  app.startPinStep(await openPendingSession(stack, user));
  await app.confirmPin(SAMPLE_PIN);
}

export async function createSignedInDevice(stack: TestStack, role: 'member' | 'agent') {
  // The app compares the session's expiry with the system's time.
  stack.clock.setTime(new Date());
  const user = await createSampleUser(stack.dependencies, role);
  const device = createSessionDevice(stack);
  const app = await device.launchApp();
  await signInToApp(stack, app, user);
  device.network.sentPaths.length = 0;
  return { user, device, app };
}
