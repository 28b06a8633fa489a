import { CompiledQuery, type Compilable } from 'kysely';
import type { Database } from './connection';

const statementNames = new Map<string, string>();

export function getPreparedStatementName(text: string): string | undefined {
  return statementNames.get(text);
}

/**
 * Defines a statement for a hot path, parsed and planned once per connection. Call it at module
 * level. `text` refers to each property of `Parameters` as `$name`.
 */
export function definePreparedStatement<Parameters extends object, Row>(
  name: string,
  text: string,
): (db: Database, parameters: Parameters) => Promise<Row[]> {
  const placeholders = [...new Set(text.match(/\$[a-zA-Z]\w*/g))];
  const parameterNames = placeholders.map(
    (placeholder) => placeholder.slice(1) as keyof Parameters,
  );
  const positionalText = text.replace(
    /\$[a-zA-Z]\w*/g,
    (placeholder) => `$${placeholders.indexOf(placeholder) + 1}`,
  );
  statementNames.set(positionalText, name);

  return async (db, parameters) => {
    const values = parameterNames.map((parameterName) => parameters[parameterName]);
    const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(positionalText, values));
    return rows;
  };
}

/** Runs a built `query` as a prepared statement. Its SQL must be the same on every call and hold no `*`. */
export async function executePrepared<Row>(
  db: Database,
  name: string,
  query: Compilable<Row>,
): Promise<Row[]> {
  const compiledQuery = query.compile();
  statementNames.set(compiledQuery.sql, name);
  return (await db.executeQuery(compiledQuery)).rows;
}
