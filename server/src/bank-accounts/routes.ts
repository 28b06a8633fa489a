import { bankAccountsApi } from '@rumbu/contract/api/bank-accounts';
import { staffBankAccountsApi } from '@rumbu/contract/staff/bank-accounts';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyInstance } from 'fastify';
import { verifyPin } from '../auth/pin';
import { runInTransaction, type Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { enforceRateLimit } from '../security/rate-limit';
import { changeBankAccount } from './change';
import { findCurrentBankAccount } from './records';
import { decideBankAccount, listPendingBankAccounts } from './verification';

const CHANGE_LIMIT = {
  maxAttempts: 10,
  windowSeconds: secondsInDay,
  message: 'You have changed your bank account many times today. Please try again tomorrow.',
};

export function registerBankAccountRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, bankAccountsApi.getBankAccount, async ({ actor }) => ({
    bankAccount: (await findCurrentBankAccount(db, actor.userId)) ?? null,
  }));

  registerRoute(app, bankAccountsApi.changeBankAccount, async ({ actor, body }) => {
    await verifyPin(dependencies, actor, body.pin);
    await enforceRateLimit(dependencies, { ...CHANGE_LIMIT, key: `bankAccount:${actor.userId}` });
    await runInTransaction(dependencies, (scope) => changeBankAccount(scope, actor.userId, body));
    return {};
  });

  registerRoute(app, staffBankAccountsApi.listPendingBankAccounts, ({ query }) =>
    listPendingBankAccounts(db, query),
  );

  registerRoute(app, staffBankAccountsApi.decideBankAccount, async ({ actor, params, body }) => {
    await runInTransaction(dependencies, (scope) =>
      decideBankAccount(scope, actor, { ...params, decision: body }),
    );
    return {};
  });
}
