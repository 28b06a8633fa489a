import type { Database } from '../database/connection';
import { definePreparedStatement } from '../database/prepared';
import type { Dependencies, TransactionScope } from '../dependencies';
import { NotFoundError, RefusalError } from '../errors';
import { createId } from '../ids';
import type { AccountValue } from './tables';

export type FundingRefusal = 'account_closed' | 'member_suspended' | 'kyc_required';

/** The `FundingRefusal` of the row `account`, whose owner is the row `users`, or null if it can be funded. */
export const FUNDING_REFUSAL_SQL = `case
  when account.closed_at is not null or users.status = 'closed' then 'account_closed'
  when users.status = 'suspended' then 'member_suspended'
  when account.id is null or users.kyc_status = 'none' then 'kyc_required'
end`;

/** Refuses a PFA that is inactive or has no opening price. `field` names the form field. */
export async function assertPfaSelectable(
  db: Database,
  pfaId: string,
  field = 'pfaId',
): Promise<void> {
  const pfa = await db.selectFrom('pfas').selectAll().where('id', '=', pfaId).executeTakeFirst();
  if (pfa?.isActive && pfa.latestPriceId) return;
  throw new RefusalError('pfa_unavailable', 'Choose a pension fund administrator from the list.', {
    field,
  });
}

export async function openAccount(
  { db, clock }: Dependencies,
  account: { ownerUserId: string; pfaId: string; childId?: string },
): Promise<string> {
  await assertPfaSelectable(db, account.pfaId);
  const id = createId();
  await db
    .insertInto('accounts')
    .values({ ...account, id, createdAt: clock.now() })
    .execute();
  return id;
}

const SELECT_ACCOUNT_VALUES = `
  select id, owner_user_id, child_id, pfa_id, units, paid_in, withdrawn, closed_at, created_at,
    pfa_name, price_id, price, price_date, total_value, balance, growth
  from account_values`;

const selectOwnAccount = definePreparedStatement<{ memberId: string }, AccountValue>(
  'select_own_account',
  `${SELECT_ACCOUNT_VALUES} where owner_user_id = $memberId and child_id is null`,
);

const selectAccount = definePreparedStatement<{ accountId: string }, AccountValue>(
  'select_account',
  `${SELECT_ACCOUNT_VALUES} where id = $accountId`,
);

/** The member's own account, which exists once KYC has been submitted. */
export async function findOwnAccount(
  db: Database,
  memberId: string,
): Promise<AccountValue | undefined> {
  const [account] = await selectOwnAccount(db, { memberId });
  return account;
}

export async function getAccount(db: Database, accountId: string): Promise<AccountValue> {
  const [account] = await selectAccount(db, { accountId });
  if (!account) throw new NotFoundError('account');
  return account;
}

/** The account, if it is the member's own or their child's. */
export async function getOwnedAccount(
  db: Database,
  memberId: string,
  accountId: string,
): Promise<AccountValue> {
  const account = await getAccount(db, accountId);
  if (account.ownerUserId !== memberId) throw new NotFoundError('account');
  return account;
}

/** Blocks every other posting to the account until the transaction ends, then reads the account. */
export async function lockAccount(
  { db }: TransactionScope,
  accountId: string,
): Promise<AccountValue> {
  await db
    .selectFrom('accounts')
    .select('id')
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .execute();
  return getAccount(db, accountId);
}
