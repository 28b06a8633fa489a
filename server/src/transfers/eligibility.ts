import {
  addCalendarDays,
  addCalendarMonths,
  formatCount,
  toBusinessDate,
  toLocalDate,
} from '@rumbu/contract';
import type { Restriction } from '@rumbu/contract/api/requests';
import type { TransferEligibility } from '@rumbu/contract/api/transfers';
import { lastDayOfQuarter, parseISO } from 'date-fns';
import { getToday } from '../clock';
import type { Dependencies } from '../dependencies';
import { findOwnAccount } from '../ledger/accounts';
import { getKycRestriction, getRequester } from '../requests/requester';
import { hasOpenTransfer } from './queries';

const OPEN_TRANSFER_RESTRICTION: Restriction = {
  code: 'transfer_open',
  title: 'You already have a transfer in progress',
  advice: 'You can have only one open transfer at a time.',
  endsAt: null,
  remedy: 'transfers',
};

/** The end of the quarter of `requestDate`, or of the next one when it is in a quarter's third month. */
export function getExpectedTransferDate(requestDate: string): string {
  return toLocalDate(lastDayOfQuarter(parseISO(addCalendarMonths(requestDate, 1))));
}

async function getIntervalRestriction(
  dependencies: Dependencies,
  memberId: string,
): Promise<Restriction | null> {
  const { timeZone, transferIntervalDays } = dependencies.settings.policy;
  const { lastCompletedAt } = await dependencies.db
    .selectFrom('pfaTransfers')
    .select(({ fn }) => fn.max('completedAt').as('lastCompletedAt'))
    .where('memberId', '=', memberId)
    .executeTakeFirstOrThrow();
  if (!lastCompletedAt) return null;
  const endsAt = addCalendarDays(toBusinessDate(lastCompletedAt, timeZone), transferIntervalDays);
  if (endsAt <= getToday(dependencies)) return null;
  return {
    code: 'transfer_interval',
    title: 'You moved your pension recently',
    advice: `You can move it again ${formatCount(transferIntervalDays, 'day')} after your last transfer.`,
    endsAt,
    remedy: null,
  };
}

export async function getTransferEligibility(
  dependencies: Dependencies,
  memberId: string,
): Promise<TransferEligibility> {
  const { db } = dependencies;
  const account = await findOwnAccount(db, memberId);
  const restrictions = [
    getKycRestriction(await getRequester(db, memberId)),
    (await hasOpenTransfer(db, memberId)) ? OPEN_TRANSFER_RESTRICTION : null,
    await getIntervalRestriction(dependencies, memberId),
  ];
  return {
    restrictions: restrictions.filter((restriction) => restriction !== null),
    currentPfa: account ? { id: account.pfaId, name: account.pfaName } : null,
    expectedDate: getExpectedTransferDate(getToday(dependencies)),
    transferIntervalDays: dependencies.settings.policy.transferIntervalDays,
  };
}
