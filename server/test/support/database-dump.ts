/** Returns every row of every table that has a company_id column, as JSON text by table name. */
export async function dumpCompanyRows({ context: { pool } }, companyId) {
  const { rows: tables } = await pool.query(`
    SELECT table_name AS name FROM information_schema.columns
    WHERE table_schema = 'public' AND column_name = 'company_id'
    ORDER BY table_name`);
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `SELECT to_jsonb(stored)::text AS json FROM "${name}" AS stored WHERE company_id = $1 ORDER BY 1`,
      [companyId],
    );
    rowsByTable[name] = rows.map(row => row.json);
  }
  return rowsByTable;
}

/** Keeps the rows that contain one of `values`, and drops the tables without such a row. */
export function filterRows(rowsByTable, values) {
  const containsValue = row => values.some(value => row.includes(value));
  return Object.fromEntries(
    Object.entries(rowsByTable)
      .map(([name, rows]) => [name, rows.filter(containsValue)])
      .filter(([, rows]) => rows.length > 0),
  );
}
