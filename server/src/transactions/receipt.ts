import type { Receipt } from '@rumbu/contract/api/transactions';
import { sql } from 'kysely';
import type { Dependencies } from '../dependencies';
import { NotFoundError } from '../errors';
import { REVERSED_AMOUNT_SQL } from './list';

/** The receipt of a transaction in the member's own account or their child's. */
export async function getReceipt(
  { db, clock }: Dependencies,
  memberId: string,
  transactionId: string,
): Promise<Receipt> {
  const row = await db
    .selectFrom('transactions')
    .innerJoin('accounts', 'accounts.id', 'transactions.accountId')
    .innerJoin('users as member', 'member.id', 'accounts.ownerUserId')
    .innerJoin('pfas', 'pfas.id', 'transactions.pfaId')
    .innerJoin('unitPrices', 'unitPrices.id', 'transactions.priceId')
    .leftJoin('children', 'children.id', 'accounts.childId')
    .leftJoin('users as agent', 'agent.id', 'transactions.recordedByAgentId')
    .leftJoin('bankMatches', 'bankMatches.transactionId', 'transactions.id')
    .selectAll('transactions')
    .select([
      'pfas.name as pfaName',
      'member.fullName as memberName',
      'member.memberNumber',
      'children.fullName as childName',
      'agent.fullName as agentName',
      'bankMatches.createdAt as matchedAt',
      'unitPrices.price as correctedPrice',
      sql<string>`(
        select abs(sum(units)) from ledger_entries where transaction_id = transactions.id
      )`.as('correctedUnits'),
      sql.raw<string | null>(REVERSED_AMOUNT_SQL).as('reversedAmount'),
    ])
    .where('transactions.id', '=', transactionId)
    .where('accounts.ownerUserId', '=', memberId)
    .executeTakeFirstOrThrow(() => new NotFoundError('transaction'));

  const clearsAt = row.clearsAt ?? row.matchedAt;
  return {
    ...row,
    units: row.correctedUnits,
    price: row.correctedUnits === row.units ? row.price : row.correctedPrice,
    isCleared: row.contributionType === null || (clearsAt !== null && clearsAt <= clock.now()),
    clearsAt: clearsAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}
