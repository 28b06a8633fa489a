import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
  type Transaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { getPreparedStatementName } from './prepared';
import type { Tables } from './tables';

/** The pool or an open transaction. Names are camelCase in TypeScript and snake_case in raw SQL. */
export type Database = Kysely<Tables>;
export type DatabaseTransaction = Transaction<Tables>;

// JIT compilation takes longer than any query here. The default page cost assumes a spinning disk,
// which makes the planner scan all of `users` to join a few hundred rows.
const PLANNER_SETTINGS = 'set jit = off; set random_page_cost = 1.1';

export function createPool(connectionString: string, size: number, logger: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.DATE, String);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    max: size,
    connectionTimeoutMillis: 10_000,
    types,
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- pg awaits this hook, though its type returns void.
    onConnect: (client) => client.query(PLANNER_SETTINGS),
  });
  // Without these listeners, a dropped connection is an uncaught exception.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

/** Kysely sends only unnamed statements; this passes pg the name of each prepared one. */
function addStatementNames(pool: pg.Pool): PostgresPool {
  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values?: unknown[]): Promise<unknown> =>
        client.query({ text, values, name: getPreparedStatementName(text) });
      // The cast omits the cursor overload, which is unused: no cursor class is configured.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: addStatementNames(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isUniqueViolation(error: unknown, constraint: string): boolean {
  return (
    error instanceof pg.DatabaseError && error.code === '23505' && error.constraint === constraint
  );
}
