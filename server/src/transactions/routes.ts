import { transactionsApi } from '@rumbu/contract/api/transactions';
import type { FastifyInstance } from 'fastify';
import type { Dependencies } from '../dependencies';
import { registerRoute } from '../http/route';
import { findOwnAccount, getOwnedAccount } from '../ledger/accounts';
import { listTransactions } from './list';
import { getReceipt } from './receipt';

export function registerTransactionRoutes(app: FastifyInstance, dependencies: Dependencies): void {
  const { db } = dependencies;

  registerRoute(app, transactionsApi.listTransactions, async ({ actor, query }) => {
    const account = query.accountId
      ? await getOwnedAccount(db, actor.userId, query.accountId)
      : await findOwnAccount(db, actor.userId);
    return account ? listTransactions(db, account.id, query) : { items: [], nextCursor: null };
  });

  registerRoute(app, transactionsApi.getReceipt, ({ actor, params }) =>
    getReceipt(dependencies, actor.userId, params.transactionId),
  );
}
