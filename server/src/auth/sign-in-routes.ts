import { authApi } from '@rumbu/contract/api/auth';
import { staffAuthApi } from '@rumbu/contract/staff/auth';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { resendCode } from './challenges';
import { limitAttemptsByAddress } from './limits';
import { changePassword, requestPasswordCode, setPasswordByCode } from './passwords';
import { startRegistration } from './registration';
import { createPendingSession } from './sessions';
import { startSignIn, verifySignInCode } from './sign-in';

const REALM_APIS = [
  { realm: 'app', api: authApi },
  { realm: 'office', api: staffAuthApi },
] as const;

/** The routes that work alike for the app and the back office. */
export function registerCredentialRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  for (const { realm, api } of REALM_APIS) {
    registerRoute(app, api.login, async ({ body, request }) => {
      await limitAttemptsByAddress(dependencies, request);
      return startSignIn(dependencies, realm, body);
    });

    registerRoute(app, api.resendCode, async ({ body, request }) => {
      await limitAttemptsByAddress(dependencies, request);
      await resendCode(dependencies, realm, body.challengeToken);
      return {};
    });

    registerRoute(app, api.requestPasswordCode, async ({ body, request }) => {
      await limitAttemptsByAddress(dependencies, request);
      return requestPasswordCode(dependencies, realm, body.email);
    });

    registerRoute(app, api.changePassword, async ({ actor, body }) => {
      await changePassword(dependencies, actor, body);
      return {};
    });
  }
}

export function registerAppSignInRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, authApi.register, async ({ body, request }) => {
    await limitAttemptsByAddress(dependencies, request);
    return startRegistration(dependencies, body);
  });

  registerRoute(app, authApi.verifyCode, async ({ body, request }) => {
    await limitAttemptsByAddress(dependencies, request);
    const user = await verifySignInCode(dependencies, { ...body, realm: 'app' });
    return createPendingSession(dependencies, user, body.deviceName);
  });

  registerRoute(app, authApi.setPassword, async ({ body, request }) => {
    await limitAttemptsByAddress(dependencies, request);
    const user = await setPasswordByCode(dependencies, { ...body, realm: 'app' });
    return createPendingSession(dependencies, user, body.deviceName);
  });
}
