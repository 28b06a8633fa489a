import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { runMigrations as runWorkerMigrations } from 'graphile-worker';
import { Migrator, sql, type Migration } from 'kysely';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger';
import { MIGRATIONS_DIRECTORY } from '../paths';
import { createDatabase } from './connection';

const MIGRATION_LOCK_ID = 7_268_628;

async function readMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[basename(fileName, '.sql')] = {
      async up(db) {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies pending migrations. Processes that start together take turns on an advisory lock. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runWorkerMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const migrator = new Migrator({
      db: createDatabase(pool).withoutPlugins(),
      provider: { getMigrations: readMigrations },
    });
    const { error, results } = await migrator.migrateToLatest();
    if (error) {
      const failed = results?.find((result) => result.status === 'Error');
      throw new Error(`Migration ${failed?.migrationName ?? 'setup'} failed`, { cause: error });
    }
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}
