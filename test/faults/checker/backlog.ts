import { sql } from 'kysely';
import type { Database } from '../../../server/src/database/connection';
import type { Evidence } from './evidence';

/** Describes the work that is still waiting. It must be empty some time after the faults stop. */
export async function listBacklog(db: Database, evidence: Omit<Evidence, 'charges'>) {
  const { history, endDate, ignoredJobNames, unsentItemCount } = evidence;
  const scheduleAmounts = [...history.operationsByAmount.values()]
    .filter(({ kind, isAcknowledged }) => kind === 'weeklySchedule' && isAcknowledged)
    .map(({ amount }) => amount);
  const { rows } = await sql<{ message: string }>`
    select format('The payment of %s is still %s', amount, status) as message
    from payments where status not in ('succeeded', 'failed')
    union all
    select format('The schedule of %s is still due on %s', amount, next_run_date)
    from schedules where state = 'active' and next_run_date <= ${endDate}
    union all
    select format('The schedule of %s never ran', amount)
    from (
      select unnest(${scheduleAmounts}::numeric[]) except select amount from payments
    ) as missing (amount)
    union all
    select format('Document %s is not scanned', id)
    from documents where upload_state = 'uploaded' and scan_status = 'pending'
    union all
    select format('%s %s jobs are waiting', count(*), task_identifier)
    from graphile_worker.jobs where task_identifier <> all (${ignoredJobNames}::text[])
    group by task_identifier
  `.execute(db);
  const messages = rows.map(({ message }) => message);
  if (unsentItemCount > 0) messages.push(`The agents' queues hold ${unsentItemCount} unsent items`);
  return messages;
}
