import { currentUserSchema } from '@rumbu/contract/api/auth';
import * as z from 'zod';
import { createKeyedMutex } from '@/utils/keyed-mutex';
import type { SecretStore } from '../device/types';
import type { KeyValueStorage } from '../offline/storage';
import { pinVerifierSchema } from './verifiers';

const SESSION_KEY = 'rumbu.session.v1';
// The iOS keychain outlives a reinstall and ordinary storage does not, so a session needs both.
const INSTALLATION_KEY = 'rumbu.session-id.v1';

const storedSessionSchema = z.object({
  sessionId: z.string(),
  user: currentUserSchema,
  expiresAt: z.string(),
  refreshToken: z.string(),
  /** Null while locked, and after an offline unlock. */
  accessToken: z.string().nullable(),
  /** Null while biometrics are off. */
  deviceSecretHash: z.string().nullable(),
  /** Null for a member, who cannot unlock offline. */
  pinVerifier: pinVerifierSchema.nullable(),
  /** True when a PIN change may have reached the server without updating `pinVerifier`. */
  isPinVerifierStale: z.boolean(),
  pinFailureCount: z.number(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export interface SessionRepository {
  /** Null when there is no session, or it is unreadable or from an earlier installation. */
  loadSession(): Promise<StoredSession | null>;
  insertSession(session: StoredSession): Promise<void>;
  updateSession(session: StoredSession): Promise<void>;
  deleteSession(): Promise<void>;
}

export function createSessionRepository(
  secrets: SecretStore,
  storage: KeyValueStorage,
): SessionRepository {
  const runExclusively = createKeyedMutex();

  /** Keeps writes in order, so that a slow update cannot restore a deleted session. */
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return runExclusively(SESSION_KEY, write);
  }

  return {
    async loadSession() {
      try {
        const [json, sessionId] = await Promise.all([
          secrets.getSecret(SESSION_KEY),
          storage.getItem(INSTALLATION_KEY),
        ]);
        const session = json === null ? null : storedSessionSchema.parse(JSON.parse(json));
        return session?.sessionId === sessionId ? session : null;
      } catch {
        // The Android keystore cannot decrypt a value that was restored from another phone.
        return null;
      }
    },
    insertSession: (session) =>
      enqueueWrite(async () => {
        await secrets.setSecret(SESSION_KEY, JSON.stringify(session));
        await storage.setItem(INSTALLATION_KEY, session.sessionId);
      }),
    updateSession: (session) =>
      enqueueWrite(() => secrets.setSecret(SESSION_KEY, JSON.stringify(session))),
    deleteSession: () =>
      enqueueWrite(async () => {
        await Promise.all([
          storage.removeItem(INSTALLATION_KEY),
          secrets.deleteSecret(SESSION_KEY),
        ]);
      }),
  };
}
