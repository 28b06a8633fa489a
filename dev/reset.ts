import { ensureDevDatabase, runStatement } from './postgres';
import { SAMPLE_DATA_MARKER } from './seed';

const databaseUrl = await ensureDevDatabase();
const { rows } = await runStatement(
  databaseUrl,
  "select obj_description('public'::regnamespace) as marker",
);
if (rows[0]?.marker !== SAMPLE_DATA_MARKER) {
  console.error('npm run dev did not seed this database, so it was left as it is.');
  process.exit(1);
}
await runStatement(
  databaseUrl,
  'drop schema public, graphile_worker cascade; create schema public',
);
console.log('The sample data is erased. Start npm run dev again to recreate it.');
