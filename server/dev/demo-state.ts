import type { Pool } from 'pg';

/** JSON values that survive a restart. They live in their own schema, outside the migrations. */
export interface DemoState {
  readValue<Value>(key: string): Promise<Value | undefined>;
  writeValue(key: string, value: unknown): Promise<void>;
}

export async function openDemoState(pool: Pool): Promise<DemoState> {
  await pool.query(`
    CREATE SCHEMA IF NOT EXISTS demo;
    CREATE TABLE IF NOT EXISTS demo.state (key text PRIMARY KEY, value jsonb NOT NULL);
  `);
  return {
    async readValue<Value>(key: string) {
      const { rows } = await pool.query<{ value: Value }>(
        'SELECT value FROM demo.state WHERE key = $1',
        [key],
      );
      return rows[0]?.value;
    },
    async writeValue(key, value) {
      await pool.query(
        'INSERT INTO demo.state VALUES ($1, $2) ON CONFLICT (key) DO UPDATE SET value = $2',
        [key, JSON.stringify(value)],
      );
    },
  };
}
