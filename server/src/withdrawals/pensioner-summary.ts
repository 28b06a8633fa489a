import type { PensionerSummary } from '@rumbu/contract/api/withdrawals';
import type { Dependencies } from '../dependencies';
import { getWithdrawalEligibility } from './eligibility';
import { listWithdrawals } from './queries';

const RECENT_WITHDRAWAL_COUNT = 3;

/** What a pensioner's Home leads with, or null for any other member. */
export async function getPensionerSummary(
  dependencies: Dependencies,
  memberId: string,
): Promise<PensionerSummary | null> {
  const { isPensioner, withdrawableBalance, restrictions } = await getWithdrawalEligibility(
    dependencies,
    memberId,
  );
  if (!isPensioner) return null;
  const { items } = await listWithdrawals(dependencies.db, memberId, {
    limit: RECENT_WITHDRAWAL_COUNT,
  });
  return { withdrawableBalance, restrictions, recentWithdrawals: items };
}
