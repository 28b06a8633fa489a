import type { AgentCommissions } from '@rumbu/contract/staff/agents';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Tables } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { commissionTotalColumns, selectCommissionLines } from './commissions';

/** One row for each agent, with their commission totals of `month`. */
export function selectAgentCommissions(
  dependencies: Dependencies,
  month: string,
): SelectQueryBuilder<Tables, 'users', AgentCommissions & { createdAt: Date }> {
  const { db } = dependencies;
  const totals = db
    .selectFrom(selectCommissionLines(dependencies, sql.ref('users.id'), month))
    .select(commissionTotalColumns)
    .as('totals');
  return db
    .selectFrom('users')
    .crossJoinLateral(totals)
    .select(['users.id', 'users.fullName', 'users.email', 'users.createdAt'])
    .selectAll('totals')
    .where('users.role', '=', 'agent');
}

export function toCommissionTable(
  month: string,
  agents: readonly AgentCommissions[],
): { headers: string[]; rows: string[][] } {
  return {
    headers: ['Month', 'Agent', 'Email', 'Payable', 'Not cleared', 'Reversed'],
    rows: agents.map(({ fullName, email, payable, pending, reversed }) => [
      month,
      fullName,
      email,
      payable,
      pending,
      reversed,
    ]),
  };
}
