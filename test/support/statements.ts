import { postCredits } from '../../server/src/ledger/credits';

/** Posts `rowCount` contributions of ₦1,000.01 in one statement. */
export function postStatementRows(stack, accountId: string, rowCount: number) {
  const credit = {
    accountId,
    kind: 'self',
    contributionType: 'self',
    amount: '1000.01',
    fee: '15.00',
    sourceReference: 'Visa •••• 4242',
    clearsAt: stack.clock.now(),
  };
  return postCredits(stack.dependencies, Array(rowCount).fill(credit));
}
