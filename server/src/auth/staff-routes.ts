import { staffAuthApi, type StaffUser } from '@rumbu/contract/staff/auth';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import type { User } from '../users/create-user';
import { limitAttemptsByAddress } from './limits';
import { setPasswordByCode } from './passwords';
import { createStaffSession, endSessionByToken } from './sessions';
import { verifySignInCode } from './sign-in';
import { clearStaffCookie, readStaffCookie, setStaffCookie } from './staff-cookie';
import { getStaffUser } from './user-lookup';

export function registerStaffSessionRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { settings } = dependencies;

  async function openSession(reply: FastifyReply, user: User): Promise<StaffUser> {
    setStaffCookie(reply, settings, await createStaffSession(dependencies, user.id));
    return getStaffUser(dependencies, user.id);
  }

  registerRoute(app, staffAuthApi.verifyCode, async ({ body, request, reply }) => {
    await limitAttemptsByAddress(dependencies, request);
    return openSession(reply, await verifySignInCode(dependencies, { ...body, realm: 'office' }));
  });

  registerRoute(app, staffAuthApi.setPassword, async ({ body, request, reply }) => {
    await limitAttemptsByAddress(dependencies, request);
    return openSession(reply, await setPasswordByCode(dependencies, { ...body, realm: 'office' }));
  });

  registerRoute(app, staffAuthApi.getCurrentUser, ({ actor }) =>
    getStaffUser(dependencies, actor.userId),
  );

  registerRoute(app, staffAuthApi.signOut, async ({ request, reply }) => {
    const token = readStaffCookie(request);
    if (token) await endSessionByToken(dependencies, token);
    clearStaffCookie(reply, settings);
    return {};
  });
}
