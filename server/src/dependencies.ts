import type pg from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock';
import {
  createDatabase,
  createPool,
  type Database,
  type DatabaseTransaction,
} from './database/connection';
import { createClamdScanner, type Scanner } from './documents/scanner';
import type { Gateway } from './gateway/gateway';
import { createHyperswitchGateway } from './gateway/hyperswitch';
import { createSmtpMailer, type Mailer } from './mail/mailer';
import { createCipher, type Cipher } from './security/cipher';
import type { Settings } from './settings';

export interface Dependencies {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  /** For the job runner and migrations. Features use `db`. */
  pool: pg.Pool;
  db: Database;
  cipher: Cipher;
  mailer: Mailer;
  scanner: Scanner;
  gateway: Gateway;
}

/** Dependencies whose `db` is an open transaction. */
export interface TransactionScope extends Dependencies {
  db: DatabaseTransaction;
}

/**
 * Runs `work` in one transaction. `work` must query only through its `scope`: a second connection
 * taken from the outer `db` can exhaust the pool. It must not call an outside service.
 */
export function runInTransaction<Result>(
  dependencies: Dependencies,
  work: (scope: TransactionScope) => Promise<Result>,
): Promise<Result> {
  return dependencies.db.transaction().execute((db) => work({ ...dependencies, db }));
}

export function createDependencies(settings: Settings, clock: Clock, logger: Logger): Dependencies {
  const pool = createPool(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE, logger);
  return {
    settings,
    logger,
    clock,
    pool,
    db: createDatabase(pool),
    cipher: createCipher(settings.DATA_ENCRYPTION_KEY),
    mailer: createSmtpMailer(settings),
    scanner: createClamdScanner(settings.CLAMD_HOST, settings.CLAMD_PORT),
    gateway: createHyperswitchGateway(settings, logger),
  };
}

export async function closeDependencies({ mailer, pool }: Dependencies): Promise<void> {
  mailer.close();
  await pool.end();
}
