import { ApiError } from '@rumbu/contract';
import { authApi, type PendingSession, type UnlockProof } from '@rumbu/contract/api/auth';
import type { ApiClient } from '@rumbu/contract/client';
import type { BiometricKind, Biometrics, SecretStore } from '../device/types';
import { deleteAgentCaches } from '../offline/agent/storage-keys';
import type { KeyValueStorage } from '../offline/storage';
import { createStore, type Store } from '../utils/store';
import {
  createSessionRepository,
  type SessionRepository,
  type StoredSession,
} from './stored-session';

export interface SessionDependencies {
  /** Must run its requests through the session's `authorizeRequest`. */
  callApi: ApiClient;
  secrets: SecretStore;
  storage: KeyValueStorage;
  biometrics: Biometrics;
  /** Runs when a session ends, and at each launch without one. */
  deleteMemberData: () => Promise<void>;
}

export type LockReason = 'launch' | 'idle' | 'expired';

export interface SessionState {
  isRestored: boolean;
  /** Set between the emailed code and the PIN step. */
  pending: PendingSession | null;
  /** Set while a user is signed in, locked or not. */
  current: StoredSession | null;
  lockReason: LockReason | null;
  /** What unlocked the app offline. It is never stored, and is exchanged for an access token. */
  offlineProof: UnlockProof | null;
  /** When the access token arrived, in epoch milliseconds. */
  renewedAt: number;
  /** Set while the last step of a sign-in offers biometrics. */
  biometricsOffer: BiometricKind | null;
  /** True from a registration until the app has opened KYC. */
  isNewMember: boolean;
  /** Why the session ended, unless the user ended it. */
  signOutReason: string | null;
}

const SIGNED_OUT_STATE: SessionState = {
  isRestored: true,
  pending: null,
  current: null,
  lockReason: null,
  offlineProof: null,
  renewedAt: 0,
  biometricsOffer: null,
  isNewMember: false,
  signOutReason: null,
};

/** What every session operation takes as its first argument. */
export interface SessionCore extends SessionDependencies {
  store: Store<SessionState>;
  repository: SessionRepository;
}

export function createSessionCore(dependencies: SessionDependencies): SessionCore {
  return {
    ...dependencies,
    store: createStore<SessionState>({ ...SIGNED_OUT_STATE, isRestored: false }),
    repository: createSessionRepository(dependencies.secrets, dependencies.storage),
  };
}

export function updateState({ store }: SessionCore, changes: Partial<SessionState>): void {
  store.setValue({ ...store.getValue(), ...changes });
}

/** Pass `sessionId` after an await: another user may have signed in meanwhile. */
export function getCurrentSession({ store }: SessionCore, sessionId?: string): StoredSession {
  const { current } = store.getValue();
  if (current && (sessionId === undefined || current.sessionId === sessionId)) return current;
  throw new ApiError('unauthorized');
}

export function saveSession(
  core: SessionCore,
  sessionId: string,
  changes: Partial<StoredSession>,
): Promise<void> {
  const current = { ...getCurrentSession(core, sessionId), ...changes };
  updateState(core, { current });
  return core.repository.updateSession(current);
}

/** Forgets the session on this device. Agents' queues and unresolved requests are kept. */
export async function clearSession(core: SessionCore, signOutReason: string | null): Promise<void> {
  core.store.setValue({ ...SIGNED_OUT_STATE, signOutReason });
  // A deletion that fails is repeated at the next launch.
  await Promise.allSettled([
    core.repository.deleteSession(),
    core.biometrics.deleteSecret(),
    deleteAgentCaches(core.storage),
    core.deleteMemberData(),
  ]);
}

/** Never waits for the server, which expires an inactive session by itself. */
function notifyServer(core: SessionCore, action: 'lock' | 'signOut', refreshToken: string): void {
  core.callApi(authApi[action], { body: { refreshToken } }).catch(() => undefined);
}

export function signOut(core: SessionCore, reason: string | null = null): Promise<void> {
  const { current, pending } = core.store.getValue();
  const session = current ?? pending;
  if (session) notifyServer(core, 'signOut', session.refreshToken);
  return clearSession(core, reason);
}

export async function lockSession(core: SessionCore, lockReason: LockReason): Promise<void> {
  const state = core.store.getValue();
  if (!state.current || state.lockReason) return;
  updateState(core, { lockReason, offlineProof: null });
  notifyServer(core, 'lock', state.current.refreshToken);
  await saveSession(core, state.current.sessionId, { accessToken: null });
}
