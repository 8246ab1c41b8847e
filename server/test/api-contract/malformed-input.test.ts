import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { callOperation } from './support/call-operation.ts';
import {
  createFixtureCache,
  startContractServer,
} from './support/company-fixture.ts';
import { listFields, replaceField } from './support/input-fields.ts';
import { getMalformedArbitrary } from './support/malformed-values.ts';
import { OPERATIONS } from './support/operations.ts';
import { buildSampleInputs } from './support/sample-inputs.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 3);

const server = await startContractServer();
const getFixture = createFixtureCache(server);

/** `params` and `query` only group their fields; `body` and `file` are values themselves. */
const isReplaceable = ({ keyPath }) =>
  keyPath.length > 1 || ['body', 'file'].includes(keyPath[0]);

describe('a valid input with one malformed field', () => {
  it.each(
    OPERATIONS.filter(
      ({ inputNames, hasBody }) => inputNames.length > 0 || hasBody,
    ),
  )('causes no server error in $name', async operation => {
    const [role] = operation.roles;
    const fixture = await getFixture(role, operation);
    const inputArbitraries = buildSampleInputs(operation, fixture).flatMap(
      input =>
        listFields(input)
          .filter(isReplaceable)
          .map(({ keyPath, value }) =>
            getMalformedArbitrary(value).map(replacement =>
              replaceField(input, keyPath, replacement),
            ),
          ),
    );

    await fc.assert(
      fc.asyncProperty(fc.oneof(...inputArbitraries), async input => {
        const { status } = await callOperation(
          fixture.clients[role],
          operation,
          input,
        );

        expect(status).not.toBe(500);
      }),
      { seed: SEED, numRuns: RUNS_PER_FIELD * inputArbitraries.length },
    );
  });
});

describe.skipIf(!server.hasMapExtensions)(
  'the smallest positive latitude',
  () => {
    it('causes no underflow error in PostgreSQL', async () => {
      const point = { lat: Number.MIN_VALUE, lon: 10 };

      const { status } = await server.client.get('/geo/reverse-geocode', point);

      expect(status).toBe(200);
    });
  },
);
