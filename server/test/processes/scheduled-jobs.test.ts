import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { connectDatabase } from '../../src/database/connection.ts';
import { startJobRunner } from '../../src/jobs/job-runner.ts';
import { createLogger } from '../../src/logger.ts';
import { createTestDatabase } from '../support/test-database.ts';
import { startDatabaseProxy } from './support/database-proxy.ts';
import { enqueueJob, getJobState } from './support/job-queue.ts';

const logger = createLogger('silent');
const { url, pool, drop } = await createTestDatabase();

afterAll(drop);

describe('a scheduled job', () => {
  it('completes after a database outage that began during its run', async () => {
    const proxy = await startDatabaseProxy(url);
    const connection = await connectDatabase(proxy.url, logger);
    const job = {
      name: 'stop-database',
      cron: '0 0 29 2 *',
      run: vi.fn(proxy.stop),
    };
    const runner = await startJobRunner({ ...connection, logger }, [job]);
    onTestFinished(async () => {
      await runner.stop();
      await connection.pool.end();
      proxy.stop();
    });

    const jobId = await enqueueJob(pool, job.name);
    await expect.poll(() => job.run).toHaveBeenCalled();
    await proxy.restart();

    await expect.poll(() => getJobState(pool, jobId)).toBe('completed');
  });
});
