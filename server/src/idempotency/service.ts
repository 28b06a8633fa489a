import type { VoidResult } from '@rumbu/contract/api/idempotency';
import type { Insertable, JSONColumnType, Selectable } from 'kysely';
import type { Database } from '../database/connection';
import { runInTransaction, type Dependencies, type TransactionScope } from '../dependencies';
import { RecordedRefusalError, RefusalError, RequestError } from '../errors';
import { createId } from '../ids';

type StoredRefusal = Pick<RequestError, 'status' | 'code' | 'message' | 'fields'>;

interface IdempotencyKeyTable {
  userId: string;
  key: string;
  operation: string | null;
  requestHash: Buffer | null;
  recordId: string | null;
  refusal: JSONColumnType<StoredRefusal | null, string | null>;
  createdAt: Date;
}

declare module '../database/tables' {
  interface Tables {
    idempotencyKeys: IdempotencyKeyTable;
  }
}

export interface IdempotentRequest {
  userId: string;
  key: string;
  operation: string;
  /** The validated request, without any PIN. A repeat must match it. */
  body: object;
}

const VOIDED_REFUSAL: StoredRefusal = {
  status: 409,
  code: 'key_voided',
  message: 'This request was cancelled.',
};

export function hashRequest({ cipher }: Dependencies, request: IdempotentRequest): Buffer {
  return cipher.computeDigest(JSON.stringify([request.operation, request.body]));
}

/** Returns false when the key exists. Waits for a concurrent transaction that is inserting it. */
async function insertKey(db: Database, row: Insertable<IdempotencyKeyTable>): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('idempotencyKeys')
    .values(row)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

function findKey(
  db: Database,
  userId: string,
  key: string,
): Promise<Selectable<IdempotencyKeyTable> | undefined> {
  return db
    .selectFrom('idempotencyKeys')
    .selectAll()
    .where('userId', '=', userId)
    .where('key', '=', key)
    .executeTakeFirst();
}

/**
 * The id of the record that this key already made, or null for a new key. Throws the key's stored
 * refusal. Call it first when a step, such as a PIN check, must precede `runIdempotently`.
 */
export async function findIdempotentRecordId(
  dependencies: Dependencies,
  request: IdempotentRequest,
): Promise<string | null> {
  const stored = await findKey(dependencies.db, request.userId, request.key);
  if (!stored) return null;
  if (stored.requestHash && !stored.requestHash.equals(hashRequest(dependencies, request))) {
    throw new RequestError(409, 'key_reused', 'This request was already sent with other details.');
  }
  if (stored.refusal) {
    const { status, code, message, fields } = stored.refusal;
    throw new RecordedRefusalError(status, code, message, fields);
  }
  return stored.recordId;
}

/**
 * Runs `createRecord` at most once per key, in the transaction that stores the key, and returns the
 * record's id. `createRecord` must insert its record with the `recordId` that it is given.
 * A `RefusalError` rolls the work back and is stored against the key, so a late duplicate of a
 * refused request cannot succeed.
 */
export async function runIdempotently(
  dependencies: Dependencies,
  request: IdempotentRequest,
  createRecord: (scope: TransactionScope, recordId: string) => Promise<void>,
): Promise<{ recordId: string; isReplay: boolean }> {
  const { userId, key, operation } = request;
  const requestHash = hashRequest(dependencies, request);
  const row = { userId, key, operation, requestHash, createdAt: dependencies.clock.now() };
  const recordId = createId();
  try {
    const isNewKey = await runInTransaction(dependencies, async (scope) => {
      const isInserted = await insertKey(scope.db, { ...row, recordId });
      if (isInserted) await createRecord(scope, recordId);
      return isInserted;
    });
    if (isNewKey) return { recordId, isReplay: false };
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error;
    const { status, code, message, fields } = error;
    const refusal = JSON.stringify({ status, code, message, fields });
    await insertKey(dependencies.db, { ...row, refusal });
  }
  const storedRecordId = await findIdempotentRecordId(dependencies, request);
  if (!storedRecordId) throw new Error(`Idempotency key of operation ${operation} was not stored`);
  return { recordId: storedRecordId, isReplay: true };
}

export async function voidIdempotencyKey(
  { db, clock }: Dependencies,
  userId: string,
  key: string,
): Promise<VoidResult> {
  const refusal = JSON.stringify(VOIDED_REFUSAL);
  await insertKey(db, { userId, key, refusal, createdAt: clock.now() });
  const recordId = (await findKey(db, userId, key))?.recordId;
  return recordId ? { outcome: 'completed', recordId } : { outcome: 'voided' };
}
