import { staffMembersApi } from '@rumbu/contract/staff/members';
import type { FastifyInstance } from 'fastify';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { getOwnedAccount } from '../ledger/accounts';
import { listTransactions } from '../transactions/list';
import { getVisibleMember } from '../users/visibility';
import { correctMember } from './corrections';
import { getMemberRecord, searchMembers } from './records';

export function registerMemberRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, staffMembersApi.searchMembers, ({ query }) => searchMembers(db, query));

  registerRoute(app, staffMembersApi.getMember, async ({ actor, params }) =>
    getMemberRecord(db, await getVisibleMember(db, actor, params.memberId)),
  );

  registerRoute(app, staffMembersApi.correctMember, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      correctMember(scope, actor, params.memberId, body),
    );
    return {};
  });

  registerRoute(app, staffMembersApi.listTransactions, async ({ params, query }) => {
    const account = await getOwnedAccount(db, params.memberId, query.accountId);
    return listTransactions(db, account.id, query);
  });
}
