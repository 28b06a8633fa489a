import { postContribution } from '../../dev/factories/contributions';
import { createPfa, publishTodaysPrice } from '../../dev/factories/pfas';
import { createMember } from '../../dev/factories/users';
import { runInTransaction } from '../../server/src/dependencies';
import { getAccount } from '../../server/src/ledger/accounts';
import { reverseTransaction } from '../../server/src/ledger/reversals';
import { postPfaTransfer } from '../../server/src/ledger/transfers';
import { postWithdrawal } from '../../server/src/ledger/withdrawals';

/** An account at a PFA priced at 3.0000, with the ledger's operations bound to it. */
export async function createLedgerAccount({ dependencies, db }) {
  const pfa = await createPfa(dependencies, { price: '3.0000' });
  const member = await createMember(dependencies, { pfaId: pfa.id });
  const { accountId } = member;
  const runScoped = (work) => runInTransaction(dependencies, work);
  return {
    member,
    getValue: () => getAccount(db, accountId),
    publishPrice: (price) => publishTodaysPrice(dependencies, pfa.id, price),
    postContribution: (amount, options?) =>
      postContribution(dependencies, accountId, amount, options),
    postWithdrawal: (amount) =>
      runScoped((scope) => postWithdrawal(scope, { accountId, amount, sourceReference: 'Bank' })),
    postReversal: (transactionId, amount?) =>
      runScoped((scope) => reverseTransaction(scope, { transactionId, amount, reason: 'Refund' })),
    async postTransfer(price) {
      const target = await createPfa(dependencies, { price });
      return runScoped((scope) => postPfaTransfer(scope, accountId, target.id));
    },
  };
}
