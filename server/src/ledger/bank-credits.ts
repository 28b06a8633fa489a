import { sql } from 'kysely';
import type { TransactionScope } from '../dependencies';
import { postCredits, type Credit, type PostedCredit } from './credits';

/** Posts credits that one bank credit paid for, and clears them all. Keeps the input order. */
export async function postMatchedCredits(
  scope: TransactionScope,
  credits: readonly Omit<Credit, 'clearsAt'>[],
  match: { bankReference: string; matchedByUserId: string },
): Promise<PostedCredit[]> {
  const postedCredits = await postCredits(
    scope,
    credits.map((credit) => ({ ...credit, clearsAt: null })),
  );
  await sql`
    insert into bank_matches (transaction_id, bank_reference, matched_by_user_id, created_at)
    select id, ${match.bankReference}, ${match.matchedByUserId}, ${scope.clock.now()}
    from unnest(${postedCredits.map((credit) => credit.id)}::uuid[]) as id
  `.execute(scope.db);
  return postedCredits;
}
