import { execFileSync } from 'node:child_process';
import { expect, onTestFinished } from 'vitest';
import { createClient } from '../../dev/factories/clients';
import { createSampleUser } from '../../dev/factories/users';
import { startStack } from '../../dev/stack';
import { createScratchDatabase } from '../support/database';
import { findViolations } from './checker';
import { SIMULATION_TIMEOUT_MS, test } from './fixtures';

/** Starts a server on a new database that holds a dump of `databaseUrl`. */
async function startRestoredStack(databaseUrl: string) {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const dump = execFileSync('pg_dump', ['--format=custom', databaseUrl], { maxBuffer: Infinity });
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', database.url], {
    input: dump,
  });
  const stack = await startStack({
    databaseUrl: database.url,
    environment: { LOG_LEVEL: 'error' },
  });
  onTestFinished(stack.stop);
  return stack;
}

test(
  'a dump restored into an empty database passes the checker and opens its documents',
  { timeout: SIMULATION_TIMEOUT_MS },
  async ({ run }) => {
    const { stack, evidence } = run;
    const administrator = await createSampleUser(stack.dependencies, 'administrator');

    const restored = await startRestoredStack(stack.environment.DATABASE_URL);

    const callAsAdministrator = createClient(restored, administrator);
    expect(evidence.history.documentHashes.size).toBeGreaterThan(0);
    expect(await findViolations(restored.dependencies.db, callAsAdministrator, evidence)).toEqual(
      {},
    );
  },
);
