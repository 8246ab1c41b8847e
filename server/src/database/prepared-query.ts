import {
  CamelCasePlugin,
  type CompiledQuery,
  type RawBuilder,
  type UnknownRow,
} from 'kysely';
import type { Database, DatabaseConnection } from './connection.ts';

const camelCasePlugin = new CamelCasePlugin();

/**
 * Compiles a frequent query once and runs it as the prepared statement `name`, outside
 * any transaction. `buildQuery` must bind each of `parameters` once, in order, and nothing else.
 */
export function definePreparedQuery<Parameters extends unknown[], Row>(
  name: string,
  buildQuery: (database: Database, parameters: Parameters) => RawBuilder<Row>,
) {
  let compiledQuery: CompiledQuery<Row> | undefined;
  return async (
    { database, pool }: DatabaseConnection,
    parameters: Parameters,
  ): Promise<Row[]> => {
    compiledQuery ??= buildQuery(database, parameters).compile(database);
    const { sql: text, queryId } = compiledQuery;
    const { rows } = await pool.query<UnknownRow, unknown[]>({
      name,
      text,
      values: parameters,
    });
    const result = await camelCasePlugin.transformResult({
      result: { rows },
      queryId,
    });
    return result.rows as Row[];
  };
}
