import { seedDatabase } from '../../dev/seed';
import { startStack } from '../../dev/stack';
import setUpBrowserTests from '../e2e/support/global-setup';
import { createScratchDatabase } from '../support/database';

/** Builds the clients, and seeds the database that each test copies. Returns the teardown. */
export default async function setUpScreenTests() {
  const dropEmptyTemplate = await setUpBrowserTests();
  const database = await createScratchDatabase(process.env.TEST_TEMPLATE_DATABASE);
  const stack = await startStack({
    databaseUrl: database.url,
    environment: { LOG_LEVEL: 'error' },
  });
  await seedDatabase(stack).finally(stack.stop);
  process.env.SAMPLE_TEMPLATE_DATABASE = database.name;
  return () => Promise.all([database.drop(), dropEmptyTemplate()]);
}
