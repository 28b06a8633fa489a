import type { Page, PageQuery } from '@rumbu/contract';
import type { Remittance, RemittanceQuery, RemittanceRow } from '@rumbu/contract/staff/remittances';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Actor } from '../../auth/actor';
import type { Database } from '../../database/connection';
import { fetchPage, mapPage } from '../../database/pagination';
import { NotFoundError } from '../../errors';
import { getEmployerId } from '../access';
import type { RemittanceTable } from '../tables';

const NAME_COLUMNS = [
  sql<string>`(select name from employers where id = remittances.employer_id)`.as('employerName'),
  sql<string>`(select full_name from users where id = submitted_by_user_id)`.as('submittedByName'),
] as const;

const TRANSACTION_REFERENCE = sql<string | null>`(
  select reference from transactions
  where id = (select transaction_id from remittance_postings where row_id = remittance_rows.id)
)`.as('transactionReference');

function isRemittanceVisibleTo(actor: Actor): RawBuilder<boolean> {
  if (actor.role === 'administrator') return sql`true`;
  return sql`remittances.employer_id = ${getEmployerId(actor)}`;
}

function toRemittance(
  row: Selectable<RemittanceTable> & Pick<Remittance, 'employerName' | 'submittedByName'>,
): Remittance {
  return {
    ...row,
    createdAt: row.createdAt.toISOString(),
    decidedAt: row.decidedAt?.toISOString() ?? null,
  };
}

export async function getRemittance(
  db: Database,
  actor: Actor,
  remittanceId: string,
): Promise<Remittance> {
  const row = await db
    .selectFrom('remittances')
    .selectAll()
    .select(NAME_COLUMNS)
    .where('id', '=', remittanceId)
    .where(isRemittanceVisibleTo(actor))
    .executeTakeFirstOrThrow(() => new NotFoundError('remittance'));
  return toRemittance(row);
}

export async function listRemittances(
  db: Database,
  actor: Actor,
  query: RemittanceQuery,
): Promise<Page<Remittance> & { awaitingCount: number }> {
  const visible = db.selectFrom('remittances').where(isRemittanceVisibleTo(actor));
  let matching = visible.selectAll().select(NAME_COLUMNS);
  if (query.state) matching = matching.where('state', '=', query.state);
  if (query.employerId) matching = matching.where('employerId', '=', query.employerId);
  const order = query.state === 'awaitingPayment' ? 'asc' : 'desc';
  const page = await fetchPage(matching, query, { table: 'remittances', order });
  const { awaitingCount } = await visible
    .select(({ fn }) => fn.countAll<number>().as('awaitingCount'))
    .where('state', '=', 'awaitingPayment')
    .executeTakeFirstOrThrow();
  return { ...mapPage(page, toRemittance), awaitingCount };
}

export function listRemittanceRows(
  db: Database,
  remittance: Remittance,
  query: PageQuery,
): Promise<Page<RemittanceRow>> {
  const rows = db
    .selectFrom('remittanceRows')
    .selectAll()
    .select(TRANSACTION_REFERENCE)
    .where('remittanceId', '=', remittance.id);
  return fetchPage(rows, query, { table: 'remittanceRows', order: 'asc' });
}
