import type { PensionerSummary } from '@rumbu/contract/api/withdrawals';
import type { Dependencies } from '../dependencies';
import { getRequester } from '../requests/requester';
import { getWithdrawalEligibility } from './eligibility';
import { listWithdrawals } from './queries';
import { isPensioner } from './retirement';

const RECENT_WITHDRAWAL_COUNT = 3;

/** What a pensioner's Home leads with, or null for any other member. */
export async function getPensionerSummary(
  dependencies: Dependencies,
  memberId: string,
): Promise<PensionerSummary | null> {
  const { db } = dependencies;
  if (!isPensioner(dependencies, await getRequester(db, memberId))) return null;
  const { withdrawableBalance, restrictions } = await getWithdrawalEligibility(
    dependencies,
    memberId,
  );
  const { items } = await listWithdrawals(db, memberId, { limit: RECENT_WITHDRAWAL_COUNT });
  return { withdrawableBalance, restrictions, recentWithdrawals: items };
}
