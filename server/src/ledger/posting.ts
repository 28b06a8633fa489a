import { Decimal, toAmount } from '@rumbu/contract';
import { sql, type Insertable } from 'kysely';
import type { TransactionScope } from '../dependencies';
import { createId } from '../ids';
import { createTransactionReference } from './reference';
import type { AccountValue, HouseAccount, LedgerTransaction, TransactionTable } from './tables';
import { toUnits } from './units';

type TransactionDetails = Pick<
  Insertable<TransactionTable>,
  | 'kind'
  | 'direction'
  | 'amount'
  | 'fee'
  | 'units'
  | 'sourceReference'
  | 'reversedTransactionId'
  | 'reversalReason'
> & { id?: string };

export interface Posting {
  transaction: TransactionDetails;
  /** The value of the units at today's price, when it differs from the transaction's amount. */
  marketValue?: string;
  /** Signed amounts that balance the member's entry. */
  houseEntries: Partial<Record<HouseAccount, Decimal>>;
  /** Signed changes to the account's running totals. */
  paidInChange?: Decimal;
  withdrawnChange?: Decimal;
}

/** Writes one transaction, its entries and the running totals. `account` must be locked. */
export async function writePosting(
  { db, clock }: TransactionScope,
  account: AccountValue,
  posting: Posting,
): Promise<LedgerTransaction> {
  const { id: accountId, pfaId, priceId, price } = account;
  const { direction, amount, units } = posting.transaction;
  const sign = direction === 'in' ? 1 : -1;
  const unitsChange = toUnits(new Decimal(units).times(sign));
  const valueChange = toAmount(new Decimal(posting.marketValue ?? amount).times(sign));
  const paidInChange = toAmount(posting.paidInChange ?? '0');
  const withdrawnChange = toAmount(posting.withdrawnChange ?? '0');
  const createdAt = clock.now();

  const transaction = await db
    .insertInto('transactions')
    .values({
      ...posting.transaction,
      id: posting.transaction.id ?? createId(),
      paidInChange,
      withdrawnChange,
      reference: createTransactionReference(),
      accountId,
      pfaId,
      priceId,
      price,
      createdAt,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const entry = { transactionId: transaction.id, createdAt };
  const houseEntries = Object.entries(posting.houseEntries)
    .filter(([, houseAmount]) => !houseAmount.isZero())
    .map(([houseAccount, houseAmount]) => ({
      ...entry,
      houseAccount: houseAccount as HouseAccount,
      amount: toAmount(houseAmount),
    }));
  await db
    .insertInto('ledgerEntries')
    .values([
      { ...entry, accountId, pfaId, amount: valueChange, units: unitsChange },
      ...houseEntries,
    ])
    .execute();

  await db
    .updateTable('accounts')
    .set({
      units: sql`units + ${unitsChange}`,
      paidIn: sql`paid_in + ${paidInChange}`,
      withdrawn: sql`withdrawn + ${withdrawnChange}`,
    })
    .where('id', '=', accountId)
    .execute();
  return transaction;
}
