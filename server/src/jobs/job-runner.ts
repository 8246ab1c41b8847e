import { setTimeout as delay } from 'node:timers/promises';
import type { Pool, QueryResult } from 'pg';
import PgBoss from 'pg-boss';
import type { AppContext } from '../app-context.ts';
import { SECOND_MS } from '../clock.ts';
import { acquireAdvisoryLock } from '../database/advisory-locks.ts';
import { isDatabaseUnavailable } from '../database/database-errors.ts';
import { getMetrics } from '../metrics/metrics.ts';
import type { Job, PollingJob, ScheduledJob } from './job.ts';

const STOP_TIMEOUT_MS = 5 * SECOND_MS;
const QUERY_RETRY_DELAY_MS = SECOND_MS;
/** A run that a crashed process left active blocks the next ones until it expires. */
const RUN_EXPIRATION_S = 5 * 60;

export interface JobRunner {
  stop(): Promise<void>;
}

/** Every job is periodic, so the next run is the retry of a failed one. */
async function runJob(context: AppContext, job: Job): Promise<void> {
  const { jobRuns } = getMetrics(context);
  try {
    await job.run(context);
    jobRuns.inc({ name: job.name, outcome: 'success' });
  } catch (error) {
    jobRuns.inc({ name: job.name, outcome: 'failure' });
    context.logger.error({ err: error, jobName: job.name }, 'job failed');
  }
}

export function startPollingJob(
  context: AppContext,
  job: PollingJob,
): JobRunner {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= runJob(context, job).finally(() => {
      currentRun = undefined;
    });
  }, job.intervalMs);
  return {
    async stop() {
      clearInterval(timer);
      await currentRun;
    },
  };
}

/**
 * Retries pg-boss's statements through a database outage. It does not await the
 * one that completes a job, so a rejection there would terminate the process.
 */
function createQueueDatabase(pool: Pool, stopSignal: AbortSignal): PgBoss.Db {
  async function executeSql(
    text: string,
    values: unknown[],
  ): Promise<QueryResult> {
    try {
      return await pool.query(text, values);
    } catch (error) {
      if (!isDatabaseUnavailable(error) || stopSignal.aborted) {
        throw error;
      }
      await delay(QUERY_RETRY_DELAY_MS);
      return executeSql(text, values);
    }
  }
  return { executeSql };
}

async function startScheduledJobs(
  context: AppContext,
  jobs: ScheduledJob[],
): Promise<JobRunner> {
  const stopController = new AbortController();
  const boss = new PgBoss({
    db: createQueueDatabase(context.pool, stopController.signal),
  });
  boss.on('error', error =>
    context.logger.warn({ err: error }, 'job queue error'),
  );
  // Concurrent queue creation can deadlock, so processes that start together are serialized.
  await context.database.transaction().execute(async transaction => {
    await acquireAdvisoryLock(transaction, 'job_queue_creation');
    await boss.start();
    for (const { name, cron } of jobs) {
      await boss.createQueue(name, {
        name,
        policy: 'stately',
        expireInSeconds: RUN_EXPIRATION_S,
      });
      await boss.schedule(name, cron);
    }
  });
  for (const job of jobs) {
    await boss.work(job.name, () => runJob(context, job));
  }
  return {
    stop() {
      stopController.abort();
      return boss.stop({ timeout: STOP_TIMEOUT_MS });
    },
  };
}

export async function startJobRunner(
  context: AppContext,
  jobs: Job[],
): Promise<JobRunner> {
  const runners = [
    await startScheduledJobs(
      context,
      jobs.filter(job => 'cron' in job),
    ),
    ...jobs
      .filter(job => 'intervalMs' in job)
      .map(job => startPollingJob(context, job)),
  ];
  return {
    async stop() {
      await Promise.all(runners.map(runner => runner.stop()));
    },
  };
}
