import { agentContributionsApi } from '@rumbu/contract/api/agent-contributions';
import { agentDashboardApi } from '@rumbu/contract/api/agent-dashboard';
import { agentMembersApi } from '@rumbu/contract/api/agent-members';
import { commissionsApi } from '@rumbu/contract/api/commissions';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { createAgentCreditPoster } from '../ledger/agent-credit';
import { getKycOverview } from '../kyc/overview';
import { getVisibleMember } from '../users/visibility';
import { getCommissionTotals, listCommissions } from './commissions';
import { getContributionOutcome } from './contribution-status';
import { getDashboard } from './dashboard';
import {
  correctContactDetails,
  enrolMember,
  resendActivationMail,
  submitMemberKyc,
} from './enrolment';
import { listKycChanges } from './kyc-changes';
import { getMemberDetail, listAssignedMembers, listMemberDetails } from './members';
import { recordContribution } from './record-contribution';

export function registerAgentMoneyRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, agentDashboardApi.getDashboard, ({ actor }) =>
    getDashboard(dependencies, actor.userId),
  );

  const postAgentCredit = createAgentCreditPoster(dependencies.db);
  registerRoute(app, agentContributionsApi.recordContribution, ({ actor, idempotencyKey, body }) =>
    recordContribution(dependencies, postAgentCredit, actor.userId, idempotencyKey, body),
  );

  registerRoute(app, agentContributionsApi.getOutcome, ({ actor, params }) =>
    getContributionOutcome(dependencies.db, actor.userId, params.contributionId),
  );

  registerRoute(app, commissionsApi.getTotals, ({ actor, params }) =>
    getCommissionTotals(dependencies, actor.userId, params.month),
  );

  registerRoute(app, commissionsApi.listCommissions, ({ actor, params, query }) =>
    listCommissions(dependencies, actor.userId, params.month, query),
  );
}

export function registerAgentMemberRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, agentMembersApi.listMembers, ({ actor, query }) =>
    listAssignedMembers(db, actor.userId, query),
  );

  registerRoute(app, agentMembersApi.getMember, ({ actor, params }) =>
    getMemberDetail(db, actor.userId, params.memberId),
  );

  registerRoute(app, agentMembersApi.getOfflineMembers, async ({ actor, body }) => ({
    members: await listMemberDetails(db, actor.userId, body.memberIds),
  }));

  registerRoute(app, agentMembersApi.enrolMember, async ({ actor, idempotencyKey, body }) => {
    await enrolMember(dependencies, actor.userId, idempotencyKey, body);
    return { memberId: body.memberId };
  });

  registerRoute(app, agentMembersApi.correctContactDetails, async ({ actor, params, body }) => {
    await correctContactDetails(dependencies, actor.userId, params.memberId, body);
    return {};
  });

  registerRoute(app, agentMembersApi.resendActivation, async ({ actor, params }) => {
    await resendActivationMail(dependencies, actor.userId, params.memberId);
    return {};
  });

  registerRoute(app, agentMembersApi.listKycChanges, ({ actor, query }) =>
    listKycChanges(db, actor.userId, query),
  );

  registerRoute(app, agentMembersApi.getMemberKyc, async ({ actor, params }) => {
    const member = await getVisibleMember(db, actor, params.memberId);
    const overview = await getKycOverview(dependencies, member.id);
    const submission = overview.status === 'rejected' ? overview.submission : null;
    return { ...overview, submission, memberName: member.fullName };
  });

  registerRoute(app, agentMembersApi.submitMemberKyc, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      submitMemberKyc(scope, actor.userId, params.memberId, body),
    );
    return {};
  });
}
