import { referralsApi } from '@rumbu/contract/api/referrals';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { inviteFriend } from './invitations';
import { getReferralSummary, listReferrals } from './listing';

export function registerReferralRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, referralsApi.listReferrals, async ({ actor, query }) => ({
    ...(await listReferrals(dependencies.db, actor.userId, query)),
    summary: await getReferralSummary(dependencies, actor.userId),
  }));

  registerRoute(app, referralsApi.inviteFriend, async ({ actor, body }) => {
    await inviteFriend(dependencies, actor.userId, body.email);
    return {};
  });
}
