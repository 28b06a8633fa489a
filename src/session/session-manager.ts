import type { PendingSession, PinChange } from '@rumbu/contract/api/auth';
import type { Store } from '../utils/store';
import { createAuthorizer, type Authorizer } from './authorization';
import { disableBiometrics, enableBiometrics, unlockWithBiometrics } from './biometrics';
import { changePin, unlockWithPin } from './pin';
import {
  createSessionCore,
  lockSession,
  signOut,
  updateState,
  type SessionDependencies,
  type SessionState,
} from './session-core';
import { confirmPin, restoreSession, setPin } from './sign-in';

export interface SessionManager extends Authorizer {
  store: Pick<Store<SessionState>, 'getValue' | 'subscribe'>;
  restoreSession: () => Promise<void>;
  /** Takes the reply to a verified code. `confirmPin` or `setPin` then finishes the sign-in. */
  startPinStep: (pending: PendingSession, options?: { isNewMember: boolean }) => void;
  confirmPin: (pin: string) => Promise<void>;
  setPin: (pin: string) => Promise<void>;
  changePin: (change: PinChange) => Promise<void>;
  closeBiometricsOffer: () => void;
  clearNewMemberFlag: () => void;
  enableBiometrics: () => Promise<void>;
  disableBiometrics: () => Promise<void>;
  lockApp: () => Promise<void>;
  unlockWithPin: (pin: string) => Promise<void>;
  unlockWithBiometrics: () => Promise<void>;
  signOut: () => Promise<void>;
}

/** The device's session, free of React and of native modules. */
export function createSessionManager(dependencies: SessionDependencies): SessionManager {
  const core = createSessionCore(dependencies);
  return {
    ...createAuthorizer(core),
    store: core.store,
    restoreSession: () => restoreSession(core),
    startPinStep: (pending, options) =>
      updateState(core, { pending, signOutReason: null, ...options }),
    confirmPin: (pin) => confirmPin(core, pin),
    setPin: (pin) => setPin(core, pin),
    changePin: (change) => changePin(core, change),
    closeBiometricsOffer: () => updateState(core, { biometricsOffer: null }),
    clearNewMemberFlag: () => updateState(core, { isNewMember: false }),
    enableBiometrics: () => enableBiometrics(core),
    disableBiometrics: () => disableBiometrics(core),
    lockApp: () => lockSession(core, 'idle'),
    unlockWithPin: (pin) => unlockWithPin(core, pin),
    unlockWithBiometrics: () => unlockWithBiometrics(core),
    signOut: () => signOut(core),
  };
}
