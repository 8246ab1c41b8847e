import { describe, expect, it } from 'vitest';
import { ALL_ROLES } from '../../src/auth/caller.ts';
import { serverModules } from '../../src/modules.ts';
import { callOperation } from './support/call-operation.ts';
import {
  createFixtureCache,
  startContractServer,
} from './support/company-fixture.ts';
import { findSchemaErrors, OPERATIONS } from './support/operations.ts';
import { buildSampleInputs } from './support/sample-inputs.ts';

const MAP_OPERATION_NAMES = [
  'getTile',
  'reverseGeocode',
  'geocode',
  'getRoadRoute',
  'estimateArrival',
];

const server = await startContractServer();
const getFixture = createFixtureCache(server);

async function getRefusalStatus(operation, role) {
  const fixture = await getFixture('admin');
  const [input] = buildSampleInputs(operation, fixture);
  return (await callOperation(fixture.clients[role], operation, input)).status;
}

function expectDocumentedSuccess(operation, response) {
  expect(response.status, response.text).toBe(operation.successStatus);
  if (operation.resultSchemaPath) {
    expect(findSchemaErrors(operation.resultSchemaPath, response.body)).toEqual(
      [],
    );
  } else if (operation.contentTypes.length > 0) {
    expect(operation.contentTypes).toContain(response.contentType);
  } else {
    expect(response.text).toBe('');
  }
}

describe('openapi.json', () => {
  it('lists every route and client event of the server', () => {
    const names = serverModules.flatMap(
      ({ routes = [], clientEvents = [] }) => [
        ...routes.map(route => route.operationId),
        ...clientEvents.map(event => event.name),
      ],
    );

    expect(OPERATIONS.map(({ name }) => name).sort()).toEqual(names.sort());
  });

  it('has only these public operations', () => {
    const publicOperations = OPERATIONS.filter(({ isPublic }) => isPublic);

    expect(publicOperations.map(({ name }) => name)).toEqual([
      'activateAccount',
      'signIn',
      'signInToConsole',
      'checkHealth',
      'getServerTime',
      'downloadPersonalData',
    ]);
  });
});

describe.each(OPERATIONS)('$name', operation => {
  const isRefused = role =>
    !operation.isPublic && !operation.roles.includes(role);
  const isMapMissing =
    !server.hasMapExtensions && MAP_OPERATION_NAMES.includes(operation.name);

  it('has a sample value for every documented input', async () => {
    const inputs = buildSampleInputs(operation, await getFixture('admin'));

    const sampleNames = inputs.flatMap(({ params, query, body }) =>
      Object.keys({ ...params, ...query, ...body }),
    );

    expect(sampleNames).toEqual(expect.arrayContaining(operation.inputNames));
  });

  it.each(['anonymous', 'gateway'].filter(isRefused))(
    'returns 401 to the %s client',
    async role => {
      expect(await getRefusalStatus(operation, role)).toBe(401);
    },
  );

  it.each(ALL_ROLES.filter(isRefused))('refuses the %s role', async role => {
    const expectedStatus = operation.roles.includes('gateway') ? 401 : 403;

    expect(await getRefusalStatus(operation, role)).toBe(expectedStatus);
  });

  it.skipIf(isMapMissing).each(operation.roles)(
    'returns the documented response to the %s client',
    async role => {
      const fixture = await getFixture(role, operation);

      for (const input of buildSampleInputs(operation, fixture, role)) {
        expectDocumentedSuccess(
          operation,
          await callOperation(fixture.clients[role], operation, input),
        );
      }
    },
  );
});
