import { describe, expect, it } from 'vitest';
import { sumBy } from '../../src/collections.ts';
import { lockUnit, updateUnit } from '../../src/units/unit-repository.ts';
import { createCompany } from '../support/account-factories.ts';
import { waitForBlockedQueries } from '../support/database-locks.ts';
import { startTestServer } from '../support/test-server.ts';
import {
  createShift,
  createTracker,
  getTimeMinutesAgo,
  uploadFixes,
  uploadTrackerRecords,
} from '../support/tracking-factories.ts';

const server = await startTestServer();

const runConcurrently = (count, operation) =>
  Promise.all(Array.from({ length: count }, (_, index) => operation(index)));

describe('concurrent ingest', () => {
  it('gives each request its own result', async () => {
    const { admin } = await createCompany(server);
    const tracker = await createTracker(admin);

    const results = await runConcurrently(20, index =>
      uploadTrackerRecords(server, tracker, [
        ...Array(index).fill({ lat: 1e40 }),
        { ts: getTimeMinutesAgo(server, index) },
      ]),
    );

    expect(
      results.map(result => [result.acceptedCount, result.rejected.length]),
    ).toEqual(results.map((_, index) => [1, index]));
  });

  it('stores each fix once when batches overlap in opposite orders', async () => {
    const { admin } = await createCompany(server);
    const trackers = await runConcurrently(10, () => createTracker(admin));
    const records = trackers.flatMap(({ deviceId }) =>
      Array.from({ length: 50 }, (_, index) => ({
        deviceId,
        ts: getTimeMinutesAgo(server, index),
      })),
    );

    const results = await runConcurrently(10, index =>
      uploadTrackerRecords(
        server,
        {},
        index % 2 ? records : records.toReversed(),
      ),
    );

    const acceptedCount = sumBy(results, result => result.acceptedCount);
    expect(acceptedCount).toBe(records.length);
  });
});

describe('ingest after a deletion', () => {
  it('rejects only the fixes recorded before it', async () => {
    const { companyId, employee } = await createCompany(server);
    await createShift(server, employee);
    await updateUnit(server.database, companyId, employee.user.unitId, {
      deletedBefore: getTimeMinutesAgo(server, 5),
    });

    const result = await uploadFixes(server, employee, [
      { recordedAt: getTimeMinutesAgo(server, 6) },
      { recordedAt: getTimeMinutesAgo(server, 4) },
    ]);

    expect(result).toMatchObject({
      acceptedCount: 1,
      rejected: [{ index: 0, code: 'dataDeleted' }],
    });
  });

  it('rejects a fix that arrives while the deletion is uncommitted', async () => {
    const { companyId, employee } = await createCompany(server);
    const { unitId } = await createShift(server, employee);
    const recordedAt = getTimeMinutesAgo(server, 1);
    let uploadPromise;

    await server.database.transaction().execute(async transaction => {
      await lockUnit(transaction, companyId, unitId);
      uploadPromise = uploadFixes(server, employee, [{ recordedAt }]);
      await waitForBlockedQueries(server, 1);
      await updateUnit(transaction, companyId, unitId, {
        deletedBefore: server.clock.now(),
      });
    });

    expect((await uploadPromise).rejected).toEqual([
      { index: 0, code: 'dataDeleted' },
    ]);
  });
});
