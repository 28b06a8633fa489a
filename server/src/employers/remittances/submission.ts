import { addCalendarMonths } from '@rumbu/contract';
import type { RemittancePreview } from '@rumbu/contract/staff/remittances';
import { PREVIEW_ROW_COUNT } from '@rumbu/contract/staff/spreadsheets';
import { sql } from 'kysely';
import { recordAuditEvent } from '../../audit/record';
import type { Actor } from '../../auth/actor';
import { getToday } from '../../clock';
import type { Database } from '../../database/connection';
import type { Dependencies, TransactionScope } from '../../dependencies';
import { ConflictError, RefusalError } from '../../errors';
import { createId, createReadableCode } from '../../ids';
import { enforceEmployerLimit, getEmployerId } from '../access';
import { FileError } from '../spreadsheets/sheet';
import { readContributionsFile, type ContributionsFile } from './contributions-file';
import { listLinkedMembers } from './linked-members';

/** The states in which a remittance's content cannot be submitted again for its month. */
const ACTIVE_STATES = ['awaitingPayment', 'posted'] as const;

type Upload = ContributionsFile & { employerId: string; month: string };

export async function readUpload(
  dependencies: Dependencies,
  actor: Actor,
  month: string,
  bytes: Uint8Array,
): Promise<Upload> {
  await enforceEmployerLimit(dependencies, actor, 'uploads');
  if (`${month}-01` > addCalendarMonths(getToday(dependencies), 1)) {
    throw new RefusalError('future_month', 'You can pay at most one month ahead.');
  }
  const employerId = getEmployerId(actor);
  const members = await listLinkedMembers(dependencies.db, employerId);
  return { ...(await readContributionsFile(bytes, members)), employerId, month };
}

async function findIdenticalRemittance(
  db: Database,
  upload: Upload,
): Promise<RemittancePreview['identicalRemittance']> {
  const remittance = await db
    .selectFrom('remittances')
    .select(['id', 'reference', 'month'])
    .where('employerId', '=', upload.employerId)
    .where('contentHash', '=', upload.contentHash)
    .where('state', 'in', ACTIVE_STATES)
    .orderBy(sql`month = ${upload.month}`, 'desc')
    .orderBy('month', 'desc')
    .limit(1)
    .executeTakeFirst();
  return remittance ?? null;
}

async function countRepeatedMembers(db: Database, upload: Upload): Promise<number> {
  const rows = await db
    .selectFrom('remittances')
    .innerJoin('remittanceRows', 'remittanceRows.remittanceId', 'remittances.id')
    .select('accountId')
    .distinct()
    .where('employerId', '=', upload.employerId)
    .where('month', '=', upload.month)
    .where('state', 'in', ACTIVE_STATES)
    .execute();
  const accountIds = new Set(rows.map((row) => row.accountId));
  return upload.records.filter((record) => accountIds.has(record.accountId)).length;
}

export async function previewRemittance(db: Database, upload: Upload): Promise<RemittancePreview> {
  const { totals, problems, skippedLines, records } = upload;
  return {
    totals,
    problems,
    skippedLines,
    firstRows: records.slice(0, PREVIEW_ROW_COUNT),
    identicalRemittance: problems.length === 0 ? await findIdenticalRemittance(db, upload) : null,
    repeatedMemberCount: await countRepeatedMembers(db, upload),
  };
}

async function insertRows(
  { db, clock }: TransactionScope,
  remittanceId: string,
  { records }: Upload,
): Promise<void> {
  // Ids ascend, so keyset order is file order.
  const rows = records.map((record) => ({ ...record, id: createId() }));
  await sql`
    insert into remittance_rows (
      id, line, account_id, full_name, member_number, amount, fee, remittance_id, created_at
    )
    select *, ${remittanceId}, ${clock.now()} from json_to_recordset(${JSON.stringify(rows)}) as input (
      id uuid, line integer, "accountId" uuid, "fullName" text, "memberNumber" text,
      amount numeric, fee numeric
    )
  `.execute(db);
}

/** Returns the id of the new remittance, or of the active one with the same content and month. */
export async function submitRemittance(
  scope: TransactionScope,
  actor: Actor,
  upload: Upload,
): Promise<string> {
  const {
    employerId,
    month,
    contentHash,
    totals,
    problems: [problem],
  } = upload;
  // Paying only the valid rows would invite paying them again from the corrected file.
  if (problem) throw new FileError(`Line ${problem.line} needs correcting. ${problem.message}`);

  const reference = `RE${createReadableCode(8)}`;
  const inserted = await scope.db
    .insertInto('remittances')
    .values({
      ...totals,
      id: createId(),
      reference,
      employerId,
      month,
      contentHash,
      submittedByUserId: actor.userId,
      createdAt: scope.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) {
    const existing = await findIdenticalRemittance(scope.db, upload);
    if (existing?.month === month) return existing.id;
    throw new ConflictError(
      'remittance_changed',
      'Your remittances just changed. Please try again.',
    );
  }
  await insertRows(scope, inserted.id, upload);
  await recordAuditEvent(scope, {
    actorId: actor.userId,
    action: 'remittance.submitted',
    subjectId: inserted.id,
    details: { reference, month, total: totals.total },
  });
  return inserted.id;
}
