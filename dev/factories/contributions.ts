import { quoteContribution, type ContributionType } from '@rumbu/contract';
import type { Dependencies } from '../../server/src/dependencies';
import { postCredit, type Credit, type PostedCredit } from '../../server/src/ledger/credits';

/** Posts a contribution straight to the ledger, with no gateway charge. It clears at once by default. */
export function postContribution(
  dependencies: Dependencies,
  accountId: string,
  amount: string,
  { type = 'self', ...overrides }: Partial<Credit> & { type?: ContributionType } = {},
): Promise<PostedCredit> {
  const quote = quoteContribution(amount);
  return postCredit(dependencies, {
    accountId,
    kind: type,
    contributionType: type,
    amount: quote.amount,
    fee: quote.fee,
    sourceReference: 'Visa •••• 4242',
    clearsAt: dependencies.clock.now(),
    ...overrides,
  });
}
