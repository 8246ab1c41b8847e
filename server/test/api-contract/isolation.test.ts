import { describe, expect, it } from 'vitest';
import { ALL_ROLES } from '../../src/auth/caller.ts';
import { dumpCompanyRows } from '../support/database-dump.ts';
import { callOperation } from './support/call-operation.ts';
import {
  createFixture,
  createFixtureCache,
  startContractServer,
} from './support/company-fixture.ts';
import { listFields, replaceField } from './support/input-fields.ts';
import { OPERATIONS } from './support/operations.ts';
import { buildSampleInputs } from './support/sample-inputs.ts';

/** The inputs whose id only filters the caller's rows, or names a new row. They need no 404. */
const NON_REFERENCE_FIELDS = [
  'downloadActivationSheet body.activationCodes.0',
  'listShifts query.cursor',
  'listTasks query.cursor',
  'listTasks query.unitId',
  'markAlertsRead body.alertId',
  'saveShift params.id',
];

const server = await startContractServer();
const getFixture = createFixtureCache(server);

/** Returns the ids and text of `fixture` that `response` contains and `input` did not. */
function findLeakedValues(fixture, input, response, publicIdNames = []) {
  // Alert ids are small integers, which occur in any response.
  const ignoredIdNames = ['alert', ...publicIdNames];
  const ids = Object.entries(fixture.ids)
    .filter(([name]) => !ignoredIdNames.includes(name))
    .map(([, id]) => id);
  return [...ids, fixture.privateText].filter(
    value =>
      response.text.includes(value) && !JSON.stringify(input).includes(value),
  );
}

/** Returns one case for each id in each sample that `role` can send. */
async function listIdCases(role) {
  const fixture = await getFixture(role);
  const idNamesByValue = new Map(
    Object.entries(fixture.ids).map(([name, id]) => [id, name]),
  );
  return OPERATIONS.filter(({ roles }) => roles.includes(role)).flatMap(
    operation =>
      buildSampleInputs(operation, fixture, role).flatMap(input =>
        listFields(input)
          .filter(({ value }) => idNamesByValue.has(value))
          .map(({ keyPath, value }) => ({
            field: `${operation.name} ${keyPath.join('.')}`,
            idName: idNamesByValue.get(value),
            role,
            fixture,
            operation,
            input,
            keyPath,
          })),
      ),
  );
}

const employeeIdCases = await listIdCases('employee');
const idCases = [
  ...(await listIdCases('admin')),
  ...(await listIdCases('manager')),
  ...employeeIdCases,
];

const listReadOperations = role =>
  OPERATIONS.filter(
    ({ method, roles }) => method === 'get' && roles.includes(role),
  );

describe("another company's id", async () => {
  const otherCompany = await createFixture(server, 'manager');

  async function sendForeignId({
    role,
    fixture,
    operation,
    input,
    keyPath,
    idName,
  }) {
    const foreignInput = replaceField(input, keyPath, otherCompany.ids[idName]);
    const response = await callOperation(
      fixture.clients[role],
      operation,
      foreignInput,
    );
    return {
      status: response.status,
      leakedValues: findLeakedValues(otherCompany, foreignInput, response),
    };
  }

  it("changes none of that company's rows, in any operation", async () => {
    const expectedRows = await dumpCompanyRows(
      server,
      otherCompany.ids.company,
    );

    for (const idCase of idCases) {
      await sendForeignId(idCase);
    }

    expect(await dumpCompanyRows(server, otherCompany.ids.company)).toEqual(
      expectedRows,
    );
  });

  it.each(idCases.filter(({ field }) => !NON_REFERENCE_FIELDS.includes(field)))(
    'in $field is refused to the $role role',
    async idCase => {
      // Only an admin may name another user, and the role check comes first.
      const isForbidden =
        idCase.role === 'employee' &&
        idCase.operation.name === 'requestDeletion';

      expect(await sendForeignId(idCase)).toEqual({
        status: isForbidden ? 403 : 404,
        leakedValues: [],
      });
    },
  );

  it.each(idCases.filter(({ field }) => NON_REFERENCE_FIELDS.includes(field)))(
    'in $field reveals nothing to the $role role',
    async idCase => {
      const { status, leakedValues } = await sendForeignId(idCase);

      expect(status).toBeLessThan(500);
      expect(leakedValues).toEqual([]);
    },
  );
});

describe.each(ALL_ROLES)('the %s role', role => {
  it.each(listReadOperations(role))(
    'reads nothing of another company in $name',
    async operation => {
      const fixture = await getFixture(role);
      const otherCompany = await getFixture(
        role === 'admin' ? 'manager' : 'admin',
      );

      for (const input of buildSampleInputs(operation, fixture, role)) {
        const response = await callOperation(
          fixture.clients[role],
          operation,
          input,
        );

        expect(findLeakedValues(otherCompany, input, response)).toEqual([]);
      }
    },
  );
});

describe('an employee', () => {
  /** Every employee may know the company and write to its manager. */
  const sharedIdNames = ['company', 'recipient'];
  const colleagueIdCases = employeeIdCases.filter(
    ({ field, idName }) =>
      !sharedIdNames.includes(idName) && !NON_REFERENCE_FIELDS.includes(field),
  );

  it.each(colleagueIdCases)(
    "is refused a colleague's id in $field",
    async ({ fixture, operation, input }) => {
      const { status } = await callOperation(
        fixture.clients.colleague,
        operation,
        input,
      );

      expect([403, 404]).toContain(status);
    },
  );

  it("cannot overwrite a colleague's shift", async () => {
    const { clients, ids, shiftStartedAt } = await getFixture('employee');

    const { status } = await clients.colleague.put(`/shifts/${ids.shift}`, {
      startedAt: shiftStartedAt,
    });

    expect(status).toBe(404);
  });

  it.each(listReadOperations('employee'))(
    'reads nothing of a colleague in $name',
    async operation => {
      const fixture = await getFixture('employee');

      for (const input of buildSampleInputs(operation, fixture, 'employee')) {
        const response = await callOperation(
          fixture.clients.colleague,
          operation,
          input,
        );

        expect(
          findLeakedValues(fixture, input, response, sharedIdNames),
        ).toEqual([]);
      }
    },
  );
});
