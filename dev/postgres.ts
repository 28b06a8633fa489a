import { userInfo } from 'node:os';
import pg from 'pg';

const LOCAL_SERVER_URLS = [
  `postgres://${userInfo().username}@127.0.0.1/postgres`,
  `postgres://${userInfo().username}@localhost/postgres?host=/var/run/postgresql`,
  'postgres://postgres@127.0.0.1/postgres',
];

class NoDatabaseError extends Error {
  constructor() {
    super(
      'No PostgreSQL server answered. Start one, or set DATABASE_URL to its address,\n' +
        'for example DATABASE_URL=postgres://user:password@localhost:5432/rumbu_dev',
    );
  }
}

export async function runStatement(url: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

export function replaceDatabaseName(url: string, databaseName: string): string {
  const parsed = new URL(url);
  parsed.pathname = `/${databaseName}`;
  return parsed.href;
}

/** The maintenance database of the server in DATABASE_URL, or else of a local server. */
export async function findServerUrl(): Promise<string> {
  const databaseUrl = process.env.DATABASE_URL;
  const candidates = databaseUrl
    ? [replaceDatabaseName(databaseUrl, 'postgres')]
    : LOCAL_SERVER_URLS;
  for (const url of candidates) {
    if (await runStatement(url, 'select 1').catch(() => null)) return url;
  }
  throw new NoDatabaseError();
}

/** Creates the development database if it is missing, and returns its address. */
export async function ensureDevDatabase(): Promise<string> {
  const serverUrl = await findServerUrl().catch((error: NoDatabaseError) => {
    console.error(error.message);
    process.exit(1);
  });
  const databaseUrl = process.env.DATABASE_URL ?? replaceDatabaseName(serverUrl, 'rumbu_dev');
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const { rowCount } = await runStatement(
    serverUrl,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (!rowCount) await runStatement(serverUrl, `create database ${pg.escapeIdentifier(name)}`);
  return databaseUrl;
}
