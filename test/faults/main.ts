// The long fault runs. See docs/fault-tests.md.
import { hash } from 'node:crypto';
import { parseArgs } from 'node:util';
import * as z from 'zod';
import { countRows } from '../../server/src/database/count';
import createTemplateDatabase from '../support/database';
import { startTestStack, type TestStack } from '../support/stack';
import { groupItems, type Evidence } from './checker/evidence';
import { MAX_OPERATION_COUNT, type Operation } from './history';
import { runProcesses } from './processes';
import { runSimulation } from './simulation';

const MAX_PRINTED_VIOLATIONS = 10;

const countSchema = z.coerce.number().int().min(0).max(MAX_OPERATION_COUNT);
const argumentsSchema = z.object({
  seed: z.coerce.number().int().default(1),
  'simulation-operations': countSchema.default(2000),
  'process-operations': countSchema.default(100_000),
  'timeout-minutes': z.coerce.number().int().min(1).default(30),
});

function readArguments() {
  const names = Object.keys(argumentsSchema.shape);
  const options = Object.fromEntries(names.map((name) => [name, { type: 'string' } as const]));
  const { data, error } = argumentsSchema.safeParse(parseArgs({ options }).values);
  if (error) throw new Error(z.prettifyError(error));
  return data;
}

function countOutcomes(operations: Operation[]) {
  const acknowledged = operations.filter(({ isAcknowledged }) => isAcknowledged).length;
  const refused = operations.filter(({ isRefused }) => isRefused).length;
  const total = operations.length;
  return { total, acknowledged, refused, unknown: total - acknowledged - refused };
}

async function printCounts({ db }: TestStack, { history, charges }: Evidence) {
  const operations = [...history.operationsByAmount.values()];
  const groups = [...groupItems(operations, ({ kind }) => kind).set('all', operations)];
  console.table(Object.fromEntries(groups.map(([kind, group]) => [kind, countOutcomes(group)])));
  console.table(Object.fromEntries(Object.entries(history.faultCounts).sort()));
  console.table({
    ledgerTransactions: await countRows(db.selectFrom('transactions')),
    gatewayCharges: charges.length,
    scheduleRuns: await countRows(db.selectFrom('payments').where('scheduleId', 'is not', null)),
    documents: history.documentHashes.size,
  });
}

async function runAndReport(title: string, run, operationCount: number) {
  if (operationCount === 0) return;
  const { seed, 'timeout-minutes': timeoutMinutes } = commandArguments;
  console.log(`\n${title}: seed ${seed}, ${operationCount} operations`);
  const startMs = performance.now();
  const stack = await startTestStack({ LOG_LEVEL: 'error' });
  try {
    const signal = AbortSignal.timeout(timeoutMinutes * 60_000);
    const { evidence, violations, trace } = await run(stack, { seed, operationCount, signal });
    await printCounts(stack, evidence);
    if (trace) console.log(`Trace digest: ${hash('sha256', trace.join('\n')).slice(0, 16)}`);
    if (evidence.history.operationsByAmount.size < operationCount) {
      violations.timeout = [`The run did not finish within ${timeoutMinutes} minutes`];
    }
    for (const [name, messages] of Object.entries<string[]>(violations)) {
      console.error(`${name} (${messages.length})`, messages.slice(0, MAX_PRINTED_VIOLATIONS));
      process.exitCode = 1;
    }
    const seconds = Math.round((performance.now() - startMs) / 1000);
    console.log(`${Object.values(violations).flat().length} violations, ${seconds} s`);
  } finally {
    await stack.stop();
  }
}

const commandArguments = readArguments();
const dropTemplateDatabase = await createTemplateDatabase();
try {
  await runAndReport('Simulation', runSimulation, commandArguments['simulation-operations']);
  await runAndReport('Process-level run', runProcesses, commandArguments['process-operations']);
} finally {
  await dropTemplateDatabase();
}
