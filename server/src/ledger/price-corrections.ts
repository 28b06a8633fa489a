import { Decimal } from '@rumbu/contract';
import { sql } from 'kysely';
import type { TransactionScope } from '../dependencies';
import { selectHistory, type RestatedTransaction } from './history';
import { restateHistory } from './restatement';
import { toUnits } from './units';

const ACCOUNT_BATCH_SIZE = 500;

interface UnitAdjustment {
  transactionId: string;
  accountId: string;
  pfaId: string;
  units: string;
}

function listAdjustments(history: readonly RestatedTransaction[]): UnitAdjustment[] {
  return restateHistory(history).flatMap(
    ({ id, accountId, pfaId, direction, currentUnits }, index) => {
      const change = Decimal.sub(currentUnits, history[index]?.currentUnits ?? 0);
      if (change.isZero()) return [];
      const units = toUnits(direction === 'in' ? change : change.negated());
      return [{ transactionId: id, accountId, pfaId, units }];
    },
  );
}

async function restateAccounts(
  { db, clock }: TransactionScope,
  accountIds: string[],
): Promise<void> {
  const histories = new Map(accountIds.map((id): [string, RestatedTransaction[]] => [id, []]));
  for (const transaction of await selectHistory(db)
    .where('accountId', 'in', accountIds)
    .execute()) {
    histories.get(transaction.accountId)?.push(transaction);
  }
  const adjustments = [...histories.values()].flatMap(listAdjustments);
  await sql`
    with adjustment as (
      insert into ledger_entries (transaction_id, account_id, pfa_id, units, amount, created_at)
      select *, 0, ${clock.now()} from json_to_recordset(${JSON.stringify(adjustments)})
        as input ("transactionId" uuid, "accountId" uuid, "pfaId" uuid, units numeric)
      returning account_id, units
    )
    update accounts set units = accounts.units + total.units
    from (select account_id, sum(units) as units from adjustment group by account_id) as total
    where accounts.id = total.account_id
  `.execute(db);
}

/**
 * Replaces a published price and appends unit entries to each transaction that traded at it, and to
 * the later transfers and reversals that depend on those. Returns the ids of the affected members.
 */
export async function correctPrice(
  scope: TransactionScope,
  priceId: string,
  price: string,
): Promise<string[]> {
  const { db } = scope;
  // Waits for postings in progress and holds back new ones, which would trade at the old price.
  await sql`lock table accounts in exclusive mode`.execute(db);
  await db.updateTable('unitPrices').set({ price }).where('id', '=', priceId).execute();
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'ownerUserId'])
    .where(
      'id',
      'in',
      db.selectFrom('transactions').select('accountId').where('priceId', '=', priceId),
    )
    .execute();
  for (let start = 0; start < accounts.length; start += ACCOUNT_BATCH_SIZE) {
    const batch = accounts.slice(start, start + ACCOUNT_BATCH_SIZE);
    await restateAccounts(
      scope,
      batch.map(({ id }) => id),
    );
  }
  return [...new Set(accounts.map((account) => account.ownerUserId))];
}
