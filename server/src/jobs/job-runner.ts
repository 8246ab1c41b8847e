import PgBoss from 'pg-boss';
import type { AppContext } from '../app-context.ts';
import { SECOND_MS } from '../clock.ts';
import type { Job, PollingJob, ScheduledJob } from './job.ts';

const STOP_TIMEOUT_MS = 5 * SECOND_MS;

export interface JobRunner {
  stop(): Promise<void>;
}

/** Every job is periodic, so the next run is the retry of a failed one. */
async function runJob(context: AppContext, job: Job): Promise<void> {
  try {
    await job.run(context);
  } catch (error) {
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

async function startScheduledJobs(
  context: AppContext,
  jobs: ScheduledJob[],
): Promise<JobRunner> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => context.pool.query(text, values) },
  });
  boss.on('error', error =>
    context.logger.warn({ err: error }, 'job queue error'),
  );
  await boss.start();
  for (const job of jobs) {
    await boss.createQueue(job.name, { name: job.name, policy: 'stately' });
    await boss.schedule(job.name, job.cron);
    await boss.work(job.name, () => runJob(context, job));
  }
  return { stop: () => boss.stop({ timeout: STOP_TIMEOUT_MS }) };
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
