import { sql } from 'kysely';
import { describe, expect } from 'vitest';
import { createAdministratorClient } from '../support/requests';
import { findViolations } from './checker';
import { SIMULATION_TIMEOUT_MS, test } from './fixtures';

const FIRST_ENTRY = '(select min(id) from ledger_entries where house_account is not null)';

/** Checks a copy of the run's evidence against its database, after `corrupt` has changed either. */
async function listViolationNames({ stack, evidence }, corrupt) {
  const { history, ...observations } = evidence;
  const { operationsByAmount, documentHashes } = history;
  const copy = structuredClone({
    ...observations,
    history: { operationsByAmount, documentHashes },
  });
  const callAsAdministrator = await createAdministratorClient(stack);
  const db = await stack.db.startTransaction().execute();
  try {
    await corrupt({
      evidence: copy,
      operations: [...copy.history.operationsByAmount.values()],
      runSql: (statement) => sql.raw(statement).execute(db),
    });
    return Object.keys(await findViolations(db, callAsAdministrator, copy));
  } finally {
    await db.rollback().execute();
  }
}

function updateAppendOnlyTable(table, change) {
  return ({ runSql }) =>
    runSql(`alter table ${table} disable trigger user; update ${table} ${change}`);
}

const CASES = [
  {
    fault: 'entries that do not sum to zero',
    corrupt: updateAppendOnlyTable(
      'ledger_entries',
      `set amount = amount + 0.01 where id = ${FIRST_ENTRY}`,
    ),
    expected: ['unbalancedTransaction'],
  },
  {
    fault: 'a wrong fee',
    corrupt: updateAppendOnlyTable(
      'transactions',
      "set fee = fee + 0.01 where kind = 'agentRecorded'",
    ),
    expected: ['wrongPosting'],
  },
  {
    fault: 'a stored total that is one kobo out',
    corrupt: ({ runSql }) => runSql('update accounts set paid_in = paid_in + 0.01'),
    expected: ['wrongStoredTotals'],
  },
  {
    fault: 'a posting without its record',
    corrupt: ({ runSql }) => runSql('delete from agent_contributions'),
    expected: ['wrongRecordCount'],
  },
  {
    fault: 'an acknowledged operation that was not posted',
    corrupt: ({ evidence, operations }) =>
      evidence.history.operationsByAmount.set('499.00', { ...operations[0], amount: '499.00' }),
    expected: ['lostOperation'],
  },
  {
    fault: 'a refused operation that was posted',
    corrupt: ({ operations }) => (operations[0].isRefused = true),
    expected: ['postedRefusal'],
  },
  {
    fault: 'a posting to the wrong member',
    corrupt: ({ operations }) => (operations[0].memberId = operations[1].memberId),
    expected: ['unrequestedPosting'],
  },
  {
    fault: 'a queue that was posted out of order',
    corrupt({ evidence: { history } }) {
      history.operationsByAmount = new Map([...history.operationsByAmount].reverse());
    },
    expected: ['queueOutOfOrder'],
  },
  {
    fault: 'a charge without a posting',
    corrupt: ({ evidence: { charges } }) => charges.push(charges[0]),
    expected: ['unmatchedCharge'],
  },
  {
    fault: 'a posting without a charge',
    corrupt: ({ evidence }) => evidence.charges.pop(),
    expected: ['unmatchedCharge'],
  },
  {
    fault: 'a schedule that was charged twice in a week',
    corrupt: ({ evidence: { charges } }) => charges.push(...charges),
    expected: ['unmatchedCharge', 'doubledScheduleRun'],
  },
  {
    fault: 'a queue that did not drain',
    corrupt: ({ evidence }) => (evidence.unsentItemCount = 1),
    expected: ['backlog'],
  },
  {
    fault: 'a schedule that is still due',
    corrupt: ({ runSql }) => runSql('update schedules set next_run_date = start_date'),
    expected: ['backlog'],
  },
  {
    fault: 'a document whose content has changed',
    corrupt({ evidence }) {
      const [documentId] = evidence.history.documentHashes.keys();
      evidence.history.documentHashes.set(documentId, 'another hash');
    },
    expected: ['damagedDocument'],
  },
];

describe('the checker', { timeout: SIMULATION_TIMEOUT_MS }, () => {
  test('passes a run that was not corrupted', async ({ run }) => {
    expect(await listViolationNames(run, () => {})).toEqual([]);
  });

  test.for(CASES)('reports $fault', async ({ corrupt, expected }, { run }) => {
    expect(await listViolationNames(run, corrupt)).toEqual(expected);
  });
});
