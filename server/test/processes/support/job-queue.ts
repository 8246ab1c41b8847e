import PgBoss from 'pg-boss';

/** Enqueues one run of a scheduled job, as its cron tick does, and returns the run's id. */
export function enqueueJob(pool, name) {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
  });
  return boss.send(name, {});
}

export async function getJobState(pool, jobId) {
  const { rows } = await pool.query(
    'SELECT state FROM pgboss.job WHERE id = $1',
    [jobId],
  );
  return rows[0].state;
}
