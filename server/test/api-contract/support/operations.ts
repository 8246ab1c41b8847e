import { readFileSync } from 'node:fs';
import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import { ALL_ROLES } from '../../../src/auth/caller.ts';

const JSON_TYPE = 'application/json';

const { paths, components } = JSON.parse(
  readFileSync(new URL('../../../openapi.json', import.meta.url), 'utf8'),
);

const validator = addFormats(new Ajv({ strict: false })).addSchema(
  { paths, components },
  'openapi',
);

/** Returns the ways in which `value` violates the schema at `documentPath` in openapi.json. */
export function findSchemaErrors(documentPath, value) {
  const pointer = documentPath
    .map(key => encodeURIComponent(key.replaceAll('/', '~1')))
    .join('/');
  const validate = validator.getSchema(`openapi#/${pointer}`);
  return validate(value) ? [] : validate.errors;
}

const resolveSchema = schema =>
  schema?.$ref ? components.schemas[schema.$ref.split('/').at(-1)] : schema;

const listPropertyNames = schema =>
  Object.keys(resolveSchema(schema)?.properties ?? {});

function describeRoute(path, method, operation) {
  const {
    operationId,
    security,
    parameters = [],
    requestBody,
    responses,
  } = operation;
  const [[status, { content = {} }]] = Object.entries(responses);
  const jsonSchema = content[JSON_TYPE]?.schema;
  const hasJsonResult =
    jsonSchema !== undefined && jsonSchema.format !== 'binary';
  return {
    name: operationId,
    method,
    path,
    isPublic: security.length === 0,
    /** `gateway` and `anonymous` count as roles. */
    roles:
      security.length === 0
        ? ['anonymous']
        : (security[0].userToken ?? ['gateway']),
    inputNames: [
      ...parameters.map(parameter => parameter.name),
      ...listPropertyNames(requestBody?.content[JSON_TYPE]?.schema),
    ],
    hasBody: requestBody !== undefined,
    successStatus: Number(status),
    contentTypes: Object.keys(content),
    resultSchemaPath: hasJsonResult
      ? [
          'paths',
          path,
          method,
          'responses',
          status,
          'content',
          JSON_TYPE,
          'schema',
        ]
      : undefined,
  };
}

function describeClientEvent(name, { properties }) {
  return {
    name,
    isSocketEvent: true,
    roles: ALL_ROLES,
    inputNames: listPropertyNames(properties.payload),
    successStatus: 200,
    resultSchemaPath: [
      'components',
      'schemas',
      'ClientEvents',
      'properties',
      name,
      'properties',
      'result',
    ],
  };
}

/** Every route and client socket event in openapi.json. */
export const OPERATIONS = [
  ...Object.entries(paths).flatMap(([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) =>
      describeRoute(path, method, operation),
    ),
  ),
  ...Object.entries(components.schemas.ClientEvents.properties).map(
    ([name, schema]) => describeClientEvent(name, schema),
  ),
];

export const SERVER_EVENT_NAMES = Object.keys(
  components.schemas.ServerEvents.properties,
);

export const findEventErrors = ({ name, payload }) =>
  findSchemaErrors(
    ['components', 'schemas', 'ServerEvents', 'properties', name],
    payload,
  );
