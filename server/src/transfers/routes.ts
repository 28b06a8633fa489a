import { transfersApi } from '@rumbu/contract/api/transfers';
import { staffTransfersApi } from '@rumbu/contract/staff/transfers';
import type { FastifyInstance } from 'fastify';
import type { Actor } from '../auth/actor';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { findOwnAccount } from '../ledger/accounts';
import { decideTransfer, type TransferDecision } from './decisions';
import { getTransferEligibility } from './eligibility';
import { cancelTransfer, requestTransfer } from './member-actions';
import { listTransfers } from './queries';
import { countWaitingTransfers, getStaffTransfer, listTransferQueue } from './queue';

export function registerTransferRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, transfersApi.getEligibility, ({ actor }) =>
    getTransferEligibility(dependencies, actor.userId),
  );

  registerRoute(app, transfersApi.requestTransfer, ({ actor, body }) =>
    runInTransaction(dependencies, (scope) => requestTransfer(scope, actor, body)),
  );

  registerRoute(app, transfersApi.listTransfers, async ({ actor, query }) => {
    const page = await listTransfers(dependencies.db, actor, query);
    const account = await findOwnAccount(dependencies.db, actor.userId);
    return { ...page, currentPfaName: account?.pfaName ?? null };
  });

  registerRoute(app, transfersApi.cancelTransfer, ({ actor, params }) =>
    runInTransaction(dependencies, (scope) => cancelTransfer(scope, actor, params.transferId)),
  );
}

export function registerStaffTransferRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): void {
  async function runDecision(
    actor: Actor,
    decision: TransferDecision,
  ): Promise<Record<string, never>> {
    await runInTransaction(dependencies, (scope) => decideTransfer(scope, actor, decision));
    return {};
  }

  registerRoute(app, staffTransfersApi.listTransfers, ({ actor, query }) =>
    listTransferQueue(dependencies, actor, query),
  );

  registerRoute(app, staffTransfersApi.countWaiting, ({ actor }) =>
    countWaitingTransfers(dependencies, actor),
  );

  registerRoute(app, staffTransfersApi.getTransfer, ({ actor, params }) =>
    getStaffTransfer(dependencies, actor, params.transferId),
  );

  registerRoute(app, staffTransfersApi.startReview, ({ actor, params }) =>
    runDecision(actor, { ...params, action: 'startReview' }),
  );

  registerRoute(app, staffTransfersApi.approveTransfer, ({ actor, params }) =>
    runDecision(actor, { ...params, action: 'approve' }),
  );

  registerRoute(app, staffTransfersApi.completeTransfer, ({ actor, params }) =>
    runDecision(actor, { ...params, action: 'complete' }),
  );

  registerRoute(app, staffTransfersApi.rejectTransfer, ({ actor, params, body }) =>
    runDecision(actor, { ...params, ...body, action: 'reject' }),
  );

  registerRoute(app, staffTransfersApi.revokeApproval, ({ actor, params, body }) =>
    runDecision(actor, { ...params, ...body, action: 'revoke' }),
  );

  registerRoute(app, staffTransfersApi.reinstateTransfer, ({ actor, params, body }) =>
    runDecision(actor, { ...params, ...body, action: 'reinstate' }),
  );
}
