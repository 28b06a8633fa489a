import { CURRENCY, type Page, type PageQuery } from '@rumbu/contract';
import type { PaymentFile, PayoutSummary } from '@rumbu/contract/staff/withdrawals';
import { sql, type SelectQueryBuilder } from 'kysely';
import { recordAuditEvent } from '../audit/record';
import type { Actor } from '../auth/actor';
import { getToday } from '../clock';
import type { Database } from '../database/connection';
import { fetchPage, mapPage } from '../database/pagination';
import type { Tables } from '../database/tables';
import type { Dependencies, TransactionScope } from '../dependencies';
import { ConflictError, NotFoundError } from '../errors';
import { createId, createReadableCode } from '../ids';
import { selectWithdrawals } from './queries';
import { QUEUE_CONDITIONS, selectPaymentHold } from './queue';

const MAX_FILE_ROW_COUNT = 5000;
const FILE_HEADERS = [
  'Reference',
  'Account name',
  'Account number',
  'Bank code',
  'Bank name',
  'Amount',
  'Currency',
];

type PaymentFileRow = Omit<PaymentFile, 'createdAt'> & { createdAt: Date };

function selectPayableWithdrawals({
  db,
  clock,
}: Dependencies): SelectQueryBuilder<Tables, 'withdrawals' | 'users' | 'bankAccounts', object> {
  return db
    .selectFrom('withdrawals')
    .innerJoin('users', 'users.id', 'withdrawals.memberId')
    .innerJoin('bankAccounts', 'bankAccounts.id', 'withdrawals.bankAccountId')
    .where(QUEUE_CONDITIONS.approved)
    .where(selectPaymentHold(clock.now()), 'is', null);
}

function selectPaymentFiles(
  db: Database,
): SelectQueryBuilder<Tables, 'paymentFiles' | 'users', PaymentFileRow> {
  const fromFileRows = sql`from withdrawals where withdrawals.payment_file_id = payment_files.id`;
  return db
    .selectFrom('paymentFiles')
    .innerJoin('users', 'users.id', 'paymentFiles.issuedByUserId')
    .select([
      'paymentFiles.id',
      'paymentFiles.reference',
      'paymentFiles.createdAt',
      'users.fullName as issuedByName',
      sql<number>`(select count(*) ${fromFileRows})`.as('withdrawalCount'),
      sql<number>`(select count(*) ${fromFileRows} and state = 'processing')`.as('unansweredCount'),
      sql<string>`(select sum(amount) ${fromFileRows})`.as('totalAmount'),
    ]);
}

function toPaymentFile(row: PaymentFileRow): PaymentFile {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

async function getPaymentFile(db: Database, paymentFileId: string): Promise<PaymentFile> {
  const row = await selectPaymentFiles(db)
    .where('paymentFiles.id', '=', paymentFileId)
    .executeTakeFirstOrThrow(() => new NotFoundError('payment file'));
  return toPaymentFile(row);
}

export async function listPaymentFiles(
  db: Database,
  pageQuery: PageQuery,
): Promise<Page<PaymentFile>> {
  const page = await fetchPage(selectPaymentFiles(db), pageQuery, { table: 'paymentFiles' });
  return mapPage(page, toPaymentFile);
}

export async function getPayoutSummary(
  dependencies: Dependencies,
  actor: Actor,
): Promise<PayoutSummary> {
  const totals = await selectPayableWithdrawals(dependencies)
    .select([
      sql<number>`count(*)`.as('payableCount'),
      sql<string>`coalesce(sum(withdrawals.amount), 0.00)`.as('payableAmount'),
    ])
    .executeTakeFirstOrThrow();
  const secondAdministrator = await dependencies.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', 'administrator')
    .where('status', '=', 'active')
    .where('passwordHash', 'is not', null)
    .where('id', '<>', actor.userId)
    .limit(1)
    .executeTakeFirst();
  return { ...totals, hasSecondAdministrator: secondAdministrator !== undefined };
}

/** A concurrent call waits for the row locks, then finds those withdrawals already issued. */
export async function issuePaymentFile(
  scope: TransactionScope,
  actor: Actor,
): Promise<PaymentFile> {
  const { db, clock } = scope;
  const withdrawals = await selectPayableWithdrawals(scope)
    .select('withdrawals.id')
    .orderBy('withdrawals.createdAt')
    .orderBy('withdrawals.id')
    .limit(MAX_FILE_ROW_COUNT)
    .forUpdate('withdrawals')
    .execute();
  if (withdrawals.length === 0) {
    throw new ConflictError(
      'nothing_to_issue',
      'No withdrawal is waiting for a payment file. Check the list: one may just have been issued.',
    );
  }

  const id = createId();
  const reference = `PF-${getToday(scope).replaceAll('-', '')}-${createReadableCode(6)}`;
  await db
    .insertInto('paymentFiles')
    .values({ id, reference, issuedByUserId: actor.userId, createdAt: clock.now() })
    .execute();
  await db
    .updateTable('withdrawals')
    .set({
      paymentFileId: id,
      authorisedByUserId: sql`coalesce(authorised_by_user_id, ${actor.userId})`,
    })
    .where(
      'id',
      'in',
      withdrawals.map((withdrawal) => withdrawal.id),
    )
    .execute();
  const paymentFile = await getPaymentFile(db, id);
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'paymentFile.issued',
    subjectId: id,
    details: {
      reference,
      withdrawalCount: String(withdrawals.length),
      amount: paymentFile.totalAmount,
    },
  });
  return paymentFile;
}

/** The file's rows in their issued order. Each export is audited: it holds full account numbers. */
export async function exportPaymentFile(
  dependencies: Dependencies,
  actor: Actor,
  paymentFileId: string,
): Promise<{ reference: string; headers: string[]; rows: string[][] }> {
  const { reference } = await getPaymentFile(dependencies.db, paymentFileId);
  const withdrawals = await selectWithdrawals(dependencies.db)
    .select(['bankAccounts.number', 'bankAccounts.bankCode'])
    .where('withdrawals.paymentFileId', '=', paymentFileId)
    .orderBy('withdrawals.createdAt')
    .orderBy('withdrawals.id')
    .execute();
  await recordAuditEvent(dependencies, {
    actorId: actor.userId,
    action: 'paymentFile.downloaded',
    subjectId: paymentFileId,
    details: { reference },
  });
  const rows = withdrawals.map((withdrawal) => [
    withdrawal.reference,
    withdrawal.payoutAccount.accountName,
    withdrawal.number,
    withdrawal.bankCode,
    withdrawal.payoutAccount.bankName,
    withdrawal.amount,
    CURRENCY,
  ]);
  return { reference, headers: FILE_HEADERS, rows };
}
