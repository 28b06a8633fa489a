import { randomBytes } from 'node:crypto';
import { findServerUrl, replaceDatabaseName, runStatement } from '../../dev/postgres';
import { createPool } from '../../server/src/database/connection';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createLogger } from '../../server/src/logger';

/** An empty database, or a copy of the database named `templateName`. */
export async function createScratchDatabase(templateName = 'template0') {
  const serverUrl = await findServerUrl();
  const name = `rumbu_test_${randomBytes(6).toString('hex')}`;
  await runStatement(serverUrl, `create database ${name} template ${templateName} encoding 'UTF8'`);
  return {
    name,
    url: replaceDatabaseName(serverUrl, name),
    async drop() {
      await runStatement(serverUrl, `drop database ${name} with (force)`);
    },
  };
}

/** Global setup: migrates the database that every test copies. Returns the teardown. */
export default async function createTemplateDatabase() {
  const database = await createScratchDatabase();
  const logger = createLogger('silent');
  const pool = createPool(database.url, 2, logger);
  await migrateDatabase(pool, logger).finally(() => pool.end());
  process.env.TEST_TEMPLATE_DATABASE = database.name;
  return database.drop;
}
