import type { Account } from '@rumbu/contract/api/accounts';
import type { Database } from '../database/connection';
import type { AccountValue } from '../ledger/tables';

/** The member's own account first, then their children's in the order that they were opened. */
export function listOpenAccounts(
  db: Database,
  memberId: string,
): Promise<(Account & AccountValue)[]> {
  return db
    .selectFrom('accountValues')
    .leftJoin('children', 'children.id', 'accountValues.childId')
    .selectAll('accountValues')
    .select('children.fullName as childName')
    .where('ownerUserId', '=', memberId)
    .where('closedAt', 'is', null)
    .orderBy('children.createdAt', (order) => order.asc().nullsFirst())
    .orderBy('children.id')
    .execute();
}
