import { kycApi } from '@rumbu/contract/api/kyc';
import { staffKycApi } from '@rumbu/contract/staff/kyc';
import { secondsInHour } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { enforceRateLimit } from '../security/rate-limit';
import { decideKyc } from './decisions';
import { getKycOverview } from './overview';
import { getKycReview, listSubmissions, revealNationalId } from './review';
import { submitKyc } from './submit';

// A refusal reveals that a national ID is in use, so attempts are limited.
const SUBMISSION_LIMIT = { maxAttempts: 10, windowSeconds: secondsInHour };

export function registerKycRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, kycApi.getKyc, ({ actor }) => getKycOverview(dependencies, actor.userId));

  registerRoute(app, kycApi.submitKyc, async ({ actor: { userId }, body }) => {
    await enforceRateLimit(dependencies, { ...SUBMISSION_LIMIT, key: `kyc:${userId}` });
    await runInTransaction(dependencies, (scope) =>
      submitKyc(scope, { memberId: userId, submittedByUserId: userId, submission: body }),
    );
    return getKycOverview(dependencies, userId);
  });
}

export function registerStaffKycRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, staffKycApi.listSubmissions, ({ actor, query }) =>
    listSubmissions(dependencies.db, actor, query),
  );

  registerRoute(app, staffKycApi.getReview, ({ actor, params }) =>
    getKycReview(dependencies, actor, params.memberId),
  );

  registerRoute(app, staffKycApi.revealNationalId, async ({ actor, params }) => ({
    nationalId: await revealNationalId(dependencies, actor, params.submissionId),
  }));

  for (const endpoint of [staffKycApi.decideKyc, staffKycApi.overruleKyc]) {
    const isOverrule = endpoint === staffKycApi.overruleKyc;
    registerRoute(app, endpoint, async ({ actor, params, body }) => {
      await runInTransaction(dependencies, (scope) =>
        decideKyc(scope, actor, { ...params, decision: body, isOverrule }),
      );
      return {};
    });
  }
}
