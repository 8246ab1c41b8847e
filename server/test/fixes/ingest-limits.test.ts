import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany } from '../support/account-factories.ts';
import { startTestServer } from '../support/test-server.ts';
import { createShift, uploadFixes } from '../support/tracking-factories.ts';

const server = await startTestServer();
let employee;

beforeEach(async () => {
  ({ employee } = await createCompany(server));
  await createShift(server, employee);
});

function addDistinctTimes(fixes) {
  const nowMs = server.clock.now().getTime();
  return fixes.map((fix, index) => ({
    recordedAt: new Date(nowMs - index * 1_000),
    ...fix,
  }));
}

describe('request limits', () => {
  it('accepts 5,000 fixes', async () => {
    const fixes = addDistinctTimes(Array(5_000).fill({}));

    const result = await uploadFixes(server, employee, fixes);

    expect(result.acceptedCount).toBe(5_000);
  });

  it('returns 413 naming the limit for 5,001 fixes', async () => {
    const fixes = Array(5_001).fill({});

    const { body } = await employee.post('/fixes', { fixes }).expect(413);

    expect(body.message).toContain('limit of 5000');
  });

  it('returns 413 naming the limit for 5,001 gateway records', async () => {
    const { body } = await server.gatewayClient
      .post('/gateway/tracker-records', Array(5_001).fill({}))
      .expect(413);

    expect(body.message).toContain('limit of 5000');
  });

  it('returns 413 naming the limit for a body over 2 MB', async () => {
    const fixes = [{ padding: 'x'.repeat(2 * 1024 * 1024) }];

    const { body } = await employee.post('/fixes', { fixes }).expect(413);

    expect(body.message).toContain('limit of 2 MB');
  });
});

describe('malformed input', () => {
  it.each([{}, { fixes: 'text' }])(
    'returns 400 for the body %j',
    async input => {
      const { body } = await employee.post('/fixes', input).expect(400);

      expect(body.field).toBe('fixes');
    },
  );

  it('rejects each record that is not an object', async () => {
    const fixes = [null, 'accepted', 7, []];

    const { body } = await employee.post('/fixes', { fixes }).expect(200);

    expect(body.rejected).toEqual(
      fixes.map((_, index) => ({ index, code: 'invalidRecord' })),
    );
  });

  it.each([
    [{ lon: 181 }, 'invalidCoordinates'],
    [{ lat: '50' }, 'invalidCoordinates'],
    [{ accuracyM: -1 }, 'invalidAccuracy'],
    [{ accuracyM: 1e40 }, 'invalidAccuracy'],
    [{ recordedAt: '2027-02-30T10:00:00Z' }, 'invalidTime'],
  ])('rejects %j as %s', async (fix, code) => {
    const { rejected } = await uploadFixes(server, employee, [fix]);

    expect(rejected).toEqual([{ index: 0, code }]);
  });

  it('accounts for every record whatever its values', async () => {
    const value = fc.oneof(
      fc.double(),
      fc.constantFrom(1e-50, 5e-324, 99.5),
      fc.jsonValue(),
    );
    const fix = fc.record(
      {
        lat: value,
        lon: value,
        accuracyM: value,
        speedKmh: value,
        headingDeg: value,
        batteryPct: value,
      },
      { requiredKeys: [] },
    );
    const fixes = addDistinctTimes(fc.sample(fix, { seed: 1, numRuns: 2_000 }));

    const result = await uploadFixes(server, employee, fixes);

    expect(result.acceptedCount).toBeGreaterThan(0);
    expect(result.acceptedCount + result.rejected.length).toBe(fixes.length);
  });
});
