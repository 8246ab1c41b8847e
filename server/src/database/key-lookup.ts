import { sql, type Expression, type RawBuilder } from 'kysely';

/**
 * Selects the rows of `lookup` for each key. `keyArrays` holds one array for each
 * column of the keys, and `lookup` refers to those columns as `keys.NAME`.
 *
 * The plan is the same for any number of keys, so a prepared statement reuses it: the
 * subqueries hide the arrays' length, and OFFSET 0 rules out a join that scans the table.
 */
export function selectByKeys<Row>(
  keyArrays: Record<string, Expression<unknown>>,
  lookup: Expression<Row>,
): RawBuilder<Row> {
  const columns = Object.keys(keyArrays).map(name => sql.id(name));
  const arrays = Object.values(keyArrays).map(array => sql`(SELECT ${array})`);
  return sql<Row>`
    SELECT matches.*
    FROM unnest(${sql.join(arrays)}) AS keys (${sql.join(columns)}),
    LATERAL (${lookup} OFFSET 0) AS matches`;
}
