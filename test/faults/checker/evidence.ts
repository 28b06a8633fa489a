import { sql } from 'kysely';
import type { RecordedCharge } from '../../../dev/stand-ins/gateway';
import type { Database } from '../../../server/src/database/connection';
import type { History } from '../history';

/** What was observed outside the database during a run. */
export interface Evidence {
  history: History;
  charges: RecordedCharge[];
  /** The items that the agents' queues still hold unsent. */
  unsentItemCount: number;
  /** Every schedule that was due on or before this date must have been charged. */
  endDate: string;
  /** Jobs that may still be waiting. */
  ignoredJobNames: string[];
}

export interface Posting {
  kind: string;
  memberId: string;
  amount: string;
  /** The amount and the fee. */
  total: string;
  sequenceNumber: number;
}

export async function listPostings(db: Database) {
  const { rows } = await sql<Posting>`
    select kind, owner_user_id as member_id, amount, amount + fee as total, sequence_number
    from transactions join accounts on accounts.id = account_id
    order by amount
  `.execute(db);
  return rows;
}

export function groupItems<Item>(items: Iterable<Item>, getKey: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}
