import { staffWithdrawalsApi } from '@rumbu/contract/staff/withdrawals';
import type { FastifyInstance } from 'fastify';
import type { Actor } from '../auth/actor';
import { runInTransaction, type Dependencies } from '../dependencies';
import { createCsvDownload } from '../http/download';
import { registerRoute } from '../http/route';
import { decideWithdrawal, type WithdrawalDecision } from './decisions';
import {
  exportPaymentFile,
  getPayoutSummary,
  issuePaymentFile,
  listPaymentFiles,
} from './payment-files';
import { countWaitingWithdrawals, getStaffWithdrawal, listWithdrawalQueue } from './queue';

export function registerStaffWithdrawalRoutes(
  app: FastifyInstance,
  dependencies: Dependencies,
): void {
  async function runDecision(
    actor: Actor,
    decision: WithdrawalDecision,
  ): Promise<Record<string, never>> {
    await runInTransaction(dependencies, (scope) => decideWithdrawal(scope, actor, decision));
    return {};
  }

  registerRoute(app, staffWithdrawalsApi.listWithdrawals, ({ actor, query }) =>
    listWithdrawalQueue(dependencies, actor, query),
  );

  registerRoute(app, staffWithdrawalsApi.countWaiting, ({ actor }) =>
    countWaitingWithdrawals(dependencies, actor),
  );

  registerRoute(app, staffWithdrawalsApi.getWithdrawal, ({ actor, params }) =>
    getStaffWithdrawal(dependencies, actor, params.withdrawalId),
  );

  registerRoute(app, staffWithdrawalsApi.approveWithdrawal, ({ actor, params }) =>
    runDecision(actor, { ...params, action: 'approve' }),
  );

  registerRoute(app, staffWithdrawalsApi.rejectWithdrawal, ({ actor, params, body }) =>
    runDecision(actor, { ...params, ...body, action: 'reject' }),
  );

  registerRoute(app, staffWithdrawalsApi.revokeApproval, ({ actor, params, body }) =>
    runDecision(actor, { ...params, ...body, action: 'revoke' }),
  );

  registerRoute(app, staffWithdrawalsApi.reinstateWithdrawal, ({ actor, params, body }) =>
    runDecision(actor, { ...params, ...body, action: 'reinstate' }),
  );

  registerRoute(app, staffWithdrawalsApi.recordPayment, ({ actor, params, body }) =>
    runDecision(actor, { ...params, ...body, action: 'recordPayment' }),
  );

  registerRoute(app, staffWithdrawalsApi.recordRefusal, ({ actor, params, body }) =>
    runDecision(actor, { ...params, ...body, action: 'recordRefusal' }),
  );
}

export function registerPaymentFileRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  registerRoute(app, staffWithdrawalsApi.getPayoutSummary, ({ actor }) =>
    getPayoutSummary(dependencies, actor),
  );

  registerRoute(app, staffWithdrawalsApi.listPaymentFiles, ({ query }) =>
    listPaymentFiles(dependencies.db, query),
  );

  registerRoute(app, staffWithdrawalsApi.issuePaymentFile, ({ actor }) =>
    runInTransaction(dependencies, (scope) => issuePaymentFile(scope, actor)),
  );

  registerRoute(app, staffWithdrawalsApi.downloadPaymentFile, async ({ actor, params, reply }) => {
    const { reference, ...table } = await exportPaymentFile(
      dependencies,
      actor,
      params.paymentFileId,
    );
    return createCsvDownload(reply, `${reference}.csv`, table);
  });
}
