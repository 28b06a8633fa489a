import { authApi } from '@rumbu/contract/api/auth';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { createDeviceSecret, deleteDeviceSecret } from './device-secret';
import { changePin } from './pin';
import { endSession, endSessionByToken, endUserSessions, listSignedInDevices } from './sessions';
import { refreshTokens, revokeAccessToken } from './tokens';
import { unlockSession, unlockWithNewPin } from './unlock';

export function registerSessionRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, authApi.setPin, ({ body }) =>
    unlockWithNewPin(dependencies, body.refreshToken, body.pin),
  );

  registerRoute(app, authApi.unlock, ({ body }) =>
    unlockSession(dependencies, body.refreshToken, body.proof),
  );

  registerRoute(app, authApi.refresh, ({ body }) => refreshTokens(dependencies, body.refreshToken));

  registerRoute(app, authApi.lock, async ({ body }) => {
    await revokeAccessToken(dependencies, body.refreshToken);
    return {};
  });

  registerRoute(app, authApi.signOut, async ({ body }) => {
    await endSessionByToken(dependencies, body.refreshToken);
    return {};
  });

  registerRoute(app, authApi.changePin, async ({ actor, body }) => {
    await changePin(dependencies, actor, body);
    return {};
  });

  registerRoute(app, authApi.createDeviceSecret, async ({ actor }) => ({
    deviceSecret: await createDeviceSecret(dependencies, actor.sessionId),
  }));

  registerRoute(app, authApi.deleteDeviceSecret, async ({ actor }) => {
    await deleteDeviceSecret(dependencies, actor.sessionId);
    return {};
  });

  registerRoute(app, authApi.listDevices, async ({ actor }) => ({
    currentSessionId: actor.sessionId,
    items: await listSignedInDevices(dependencies, actor.userId),
  }));

  registerRoute(app, authApi.revokeDevice, async ({ actor, params }) => {
    await endSession(dependencies, actor.userId, params.sessionId);
    return {};
  });

  registerRoute(app, authApi.revokeOtherDevices, async ({ actor }) => {
    await endUserSessions(dependencies, actor.userId, { exceptSessionId: actor.sessionId });
    return {};
  });
}
