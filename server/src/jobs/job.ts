import type { AppContext } from '../app-context.ts';

interface BaseJob {
  name: string;
  run(context: AppContext): Promise<void>;
}

/** Runs on one process per tick of `cron` (UTC), through pg-boss. */
export interface ScheduledJob extends BaseJob {
  cron: string;
}

/**
 * Runs on every process, for work that cannot wait for cron's one-minute
 * resolution. `run` must claim its rows, such as with FOR UPDATE SKIP LOCKED.
 */
export interface PollingJob extends BaseJob {
  intervalMs: number;
}

export type Job = ScheduledJob | PollingJob;
