import { millisecondsInWeek } from 'date-fns/constants';
import { groupItems, type Evidence, type Posting } from './evidence';

const LAGOS_OFFSET = '+01:00';

function getWeekIndex(startDate: string, instant: Date) {
  const startMs = Date.parse(`${startDate}T00:00${LAGOS_OFFSET}`);
  return Math.floor((instant.getTime() - startMs) / millisecondsInWeek);
}

/** Matches the gateway's charges to card postings by member and total, not by the server's links. */
export function checkCharges({ charges, history }: Evidence, postings: Posting[]) {
  const chargesByKey = groupItems(charges, ({ total, customerId }) => `${total} of ${customerId}`);
  const postingsByKey = groupItems(
    postings.filter(({ kind }) => kind === 'self'),
    ({ total, memberId }) => `${total} of ${memberId}`,
  );

  const unmatchedCharge: string[] = [];
  const doubledScheduleRun: string[] = [];
  for (const key of new Set([...chargesByKey.keys(), ...postingsByKey.keys()])) {
    const charged = chargesByKey.get(key) ?? [];
    const posted = postingsByKey.get(key) ?? [];
    if (charged.length !== posted.length) {
      unmatchedCharge.push(`${key} has ${charged.length} charges and ${posted.length} postings`);
    }
    const startDate = history.operationsByAmount.get(posted[0]?.amount)?.startDate;
    if (!startDate) continue;
    const weeks = new Set(charged.map(({ createdAt }) => getWeekIndex(startDate, createdAt)));
    if (weeks.size < charged.length) {
      doubledScheduleRun.push(`${key} has ${charged.length} charges in ${weeks.size} weeks`);
    }
  }
  return { unmatchedCharge, doubledScheduleRun };
}
