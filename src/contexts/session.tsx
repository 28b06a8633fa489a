import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CurrentUser } from '@rumbu/contract/api/auth';
import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { clearServerData } from '@/config/query-client';
import { useRequiredContext } from '@/hooks/use-required-context';
import { useStoreValue } from '@/hooks/use-store-value';
import { callApi, setSessionMiddleware } from '@/services/api';
import { deleteMemberData } from '@/services/member-data';
import type { SessionState } from '@/session/session-core';
import { createSessionManager, type SessionManager } from '@/session/session-manager';
import { useDevice } from './device';

export interface Session extends SessionManager, SessionState {
  isLocked: boolean;
  isBiometricsEnabled: boolean;
  /** When a full sign-in is next needed, as an ISO instant. Null while signed out. */
  expiresAt: string | null;
}

const SessionContext = createContext<SessionManager | null>(null);
const CurrentUserContext = createContext<CurrentUser | null>(null);

/** Renders its children once the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const device = useDevice();
  const [manager] = useState(() =>
    createSessionManager({
      callApi,
      secrets: device.secrets,
      biometrics: device.biometrics,
      storage: AsyncStorage,
      deleteMemberData: () => deleteMemberData(device),
    }),
  );
  const { subscribe, getValue } = manager.store;
  const isRestored = useSyncExternalStore(subscribe, () => getValue().isRestored);
  const user = useSyncExternalStore(subscribe, () => getValue().current?.user);

  // A signed-in screen can render once more while the navigator removes it after a sign-out.
  const [latestUser, setLatestUser] = useState<CurrentUser | null>(null);
  if (user && user !== latestUser) setLatestUser(user);

  useEffect(() => {
    setSessionMiddleware(manager.authorizeRequest);
    void manager.restoreSession();
  }, [manager]);

  const userId = user?.id;
  useEffect(() => (userId ? clearServerData : undefined), [userId]);

  if (!isRestored) return null;
  return (
    <SessionContext value={manager}>
      <CurrentUserContext value={latestUser}>{children}</CurrentUserContext>
    </SessionContext>
  );
}

/** The session's state and operations. The operations keep their identity across renders. */
export function useSession(): Session {
  const manager = useRequiredContext(SessionContext, 'SessionContext');
  const state = useStoreValue(manager.store);
  return {
    ...manager,
    ...state,
    isLocked: state.lockReason !== null,
    isBiometricsEnabled: Boolean(state.current?.deviceSecretHash),
    expiresAt: state.current?.expiresAt ?? null,
  };
}

/** One value of the session's state. The component renders again only when that value changes. */
export function useSessionValue<Value>(selectValue: (state: SessionState) => Value): Value {
  const { store } = useRequiredContext(SessionContext, 'SessionContext');
  return useSyncExternalStore(store.subscribe, () => selectValue(store.getValue()));
}

/** The signed-in user as of the last online unlock. Only for screens behind the sign-in. */
export function useCurrentUser(): CurrentUser {
  return useRequiredContext(CurrentUserContext, 'CurrentUserContext');
}
