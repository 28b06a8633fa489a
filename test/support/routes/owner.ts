import type { TestStack } from '../stack';
import { getOwnedValue, OWNED_VALUE_NAMES } from './owned-values';
import { createParty } from './party';

/** A statement that selects every row that holds one of the ids in $1, in any column of any table. */
async function buildRowQuery({ dependencies }: TestStack) {
  const { rows } = await dependencies.pool.query(`
    select format(
      'select %L as table_name, md5(stored::text) as digest from %I as stored where %s',
      table_name, table_name, string_agg(format('%I = any($1)', column_name), ' or ')
    ) as statement
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and data_type = 'uuid'
    group by table_name`);
  return `${rows.map(({ statement }) => statement).join(' union all ')} order by 1, 2`;
}

async function listValues({ dependencies }: TestStack, statement: string): Promise<string[]> {
  const { rows } = await dependencies.pool.query({ text: statement, rowMode: 'array' });
  return rows.flat().filter((value) => value !== null);
}

/** The id of every stored record except reference data. */
async function listRecordIds(stack: TestStack) {
  const statements = await listValues(
    stack,
    `select format('select id from %I', table_name) from information_schema.columns
     where table_schema = 'public' and column_name = 'id' and data_type = 'uuid'
       and table_name not in ('pfas', 'unit_prices')`,
  );
  return listValues(stack, statements.join(' union '));
}

/** A party with one record of every kind. The database must hold nobody else's records yet. */
export async function createOwner(stack: TestStack) {
  const party = await createParty(stack);
  const values = { member: {}, agent: {}, employer: {} };
  for (const role of ['member', 'agent', 'employer'] as const) {
    for (const name of OWNED_VALUE_NAMES)
      values[role][name] = await getOwnedValue(party, role, name);
  }
  const recordIds = await listRecordIds(stack);
  const privateValues = [
    ...recordIds,
    ...(await listValues(stack, 'select email, full_name, phone, referral_code from users')),
    ...(await listValues(stack, 'select number from bank_accounts')),
    ...(await listValues(stack, 'select reference from transactions')),
    ...(await listValues(stack, 'select reference from remittances')),
  ];
  const rowQuery = await buildRowQuery(stack);

  return {
    ...party,
    /** The owner's value for each parameter name, by the role that may use it. */
    values,
    /** The owner's ids and personal details that `text` holds. */
    findPrivateValues: (text: string) => privateValues.filter((value) => text.includes(value)),
    /** A digest of each row that refers to one of `ids`. */
    async readRowDigests(ids = recordIds) {
      const query = { name: 'select_row_digests', text: rowQuery, values: [ids] };
      return (await stack.dependencies.pool.query(query)).rows;
    },
  };
}
