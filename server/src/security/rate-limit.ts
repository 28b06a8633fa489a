import { addSeconds, differenceInSeconds } from 'date-fns';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import { RateLimitError } from '../errors';

declare module '../database/tables' {
  interface Tables {
    rateLimits: { keyHash: Buffer; attemptCount: number; resetsAt: Date };
  }
}

export interface RateLimit {
  /** The action and its subject, such as `login:${email}`. Stored as a keyed hash. */
  key: string;
  maxAttempts: number;
  windowSeconds: number;
  message?: string;
}

/**
 * Counts one attempt in a fixed window shared by all processes, and throws past the limit.
 * Call it outside a transaction: it takes its own connection, so a rollback cannot undo the count.
 */
export async function enforceRateLimit(
  dependencies: Dependencies,
  limit: RateLimit,
): Promise<void> {
  const { db, cipher, clock } = dependencies;
  const now = clock.now();
  const isExpired = sql`rate_limits.resets_at <= ${now}`;
  const { attemptCount, resetsAt } = await db
    .insertInto('rateLimits')
    .values({
      keyHash: cipher.computeDigest(limit.key),
      attemptCount: 1,
      resetsAt: addSeconds(now, limit.windowSeconds),
    })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else rate_limits.attempt_count + 1 end`,
        resetsAt: sql`case when ${isExpired} then excluded.resets_at else rate_limits.resets_at end`,
      }),
    )
    .returning(['attemptCount', 'resetsAt'])
    .executeTakeFirstOrThrow();
  if (attemptCount > limit.maxAttempts) {
    throw new RateLimitError(differenceInSeconds(resetsAt, now) + 1, limit.message);
  }
}

export async function deleteExpiredRateLimits({ db, clock }: Dependencies): Promise<void> {
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', clock.now()).execute();
}
