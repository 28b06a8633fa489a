import type { Feature } from '../feature';
import { deleteExpiredChallenges } from './challenges';
import { registerSessionRoutes } from './session-routes';
import { deleteExpiredSessions } from './sessions';
import { registerAppSignInRoutes, registerCredentialRoutes } from './sign-in-routes';
import { registerStaffSessionRoutes } from './staff-routes';

export const authFeature: Feature = {
  routes: [
    registerCredentialRoutes,
    registerAppSignInRoutes,
    registerSessionRoutes,
    registerStaffSessionRoutes,
  ],
  sweeps: { deleteExpiredChallenges, deleteExpiredSessions },
};
