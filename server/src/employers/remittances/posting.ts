import { formatMonth, formatNaira } from '@rumbu/contract';
import type { Remittance } from '@rumbu/contract/staff/remittances';
import { sql } from 'kysely';
import type { TransactionScope } from '../../dependencies';
import { RefusalError } from '../../errors';
import { postMatchedCredits } from '../../ledger/bank-credits';
import { notifyUsers } from '../../notifications/notify';
import type { RemittanceRowTable } from '../tables';

const ROWS_PER_STATEMENT = 1000;

type PayableRow = Pick<RemittanceRowTable, 'id' | 'accountId' | 'amount' | 'fee'> & {
  memberId: string;
};
type BankMatch = Parameters<typeof postMatchedCredits>[2];

/** Locks every account in id order, as the ledger does, so that none closes before it is paid. */
async function lockPayableRows(
  { db }: TransactionScope,
  remittanceId: string,
): Promise<PayableRow[]> {
  const rows = await db
    .selectFrom('remittanceRows')
    .innerJoin('accounts', 'accounts.id', 'remittanceRows.accountId')
    .select(['remittanceRows.id', 'accountId', 'amount', 'fee', 'ownerUserId as memberId'])
    .select(['line', 'fullName', 'closedAt'])
    .where('remittanceId', '=', remittanceId)
    .orderBy('accounts.id')
    .forNoKeyUpdate('accounts')
    .execute();
  const closedRow = rows.find((row) => row.closedAt !== null);
  if (!closedRow) return rows;
  throw new RefusalError(
    'account_closed',
    `${closedRow.fullName}, on line ${closedRow.line}, has closed their account. Reject this remittance so that the employer can send it without that line.`,
  );
}

async function postRows(
  scope: TransactionScope,
  { employerName, month }: Remittance,
  rows: PayableRow[],
  match: BankMatch,
): Promise<void> {
  const credits = await postMatchedCredits(
    scope,
    rows.map(({ accountId, amount, fee }) => ({
      accountId,
      amount,
      fee,
      kind: 'voluntary',
      contributionType: 'voluntary',
      sourceReference: employerName,
    })),
    match,
  );
  const transactionIds = credits.map((credit) => credit.id);
  await sql`
    insert into remittance_postings (row_id, transaction_id)
    select * from unnest(${rows.map((row) => row.id)}::uuid[], ${transactionIds}::uuid[])
  `.execute(scope.db);
  const monthName = formatMonth(month);
  await notifyUsers(
    scope,
    rows.map((row, index) => ({
      userId: row.memberId,
      subject: 'transaction',
      subjectId: transactionIds[index],
      title: 'Your employer paid into your pension',
      body: `${employerName} paid ${formatNaira(row.amount)} for ${monthName}.`,
    })),
  );
}

/** Posts and clears every row in the caller's transaction, so all of them post or none does. */
export async function postRemittance(
  scope: TransactionScope,
  remittance: Remittance,
  match: BankMatch,
): Promise<void> {
  const rows = await lockPayableRows(scope, remittance.id);
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await postRows(scope, remittance, rows.slice(start, start + ROWS_PER_STATEMENT), match);
  }
}
