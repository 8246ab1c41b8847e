import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import type { Request } from 'express';
import openApiDocument from '../../server/openapi.json';
import type { OperationId } from './handler';

interface OperationObject {
  operationId: OperationId;
  security?: unknown[];
  parameters: { name: string; schema: { type?: string } }[];
  requestBody?: {
    content: { 'application/json': { schema: { $ref?: string } } };
  };
  responses: Record<string, { content?: unknown }>;
}

/** Returns the violations as text, or null when `value` is valid. */
type Validator = (value: unknown) => string | null;

export interface Operation {
  id: OperationId;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express syntax. */
  path: string;
  isPublic: boolean;
  successStatus: number;
  readInput: (request: Request) => unknown;
  validateRequest: Validator;
  validateResponse: Validator;
}

const ajv = addFormats(new Ajv({ strict: false })).addSchema(
  openApiDocument,
  'openapi',
);

/** `keys` is the path of a request body or response object in the document. */
function createValidator(keys: string[]): Validator {
  const pointer = [...keys, 'content', 'application/json', 'schema']
    .map(key => encodeURIComponent(key.replaceAll('/', '~1')))
    .join('/');
  return value =>
    ajv.validate(`openapi#/${pointer}`, value) ? null : ajv.errorsText();
}

/** Reverses the generated client: one key per parameter and body, and no wrapper around a single value. */
function readInput(
  { parameters, requestBody }: OperationObject,
  request: Request,
): unknown {
  const input: Record<string, unknown> = {};
  for (const { name, schema } of parameters) {
    const value = request.params[name] ?? request.query[name];
    const isNumeric = schema.type === 'number' || schema.type === 'integer';
    input[name] = isNumeric && value !== undefined ? Number(value) : value;
  }
  if (requestBody) {
    const schemaName =
      requestBody.content['application/json'].schema.$ref?.split('/').at(-1) ??
      'Body';
    input[schemaName.charAt(0).toLowerCase() + schemaName.slice(1)] =
      request.body;
  }
  const values = Object.values(input);
  return values.length > 1 ? input : values[0];
}

function createOperation(
  path: string,
  method: string,
  operation: OperationObject,
): Operation {
  const keys = ['paths', path, method];
  const status =
    Object.keys(operation.responses).find(key => key.startsWith('2')) ?? '200';
  return {
    id: operation.operationId,
    method: method as Operation['method'],
    path: path.replaceAll(/\{(\w+)\}/g, ':$1'),
    isPublic: !operation.security?.length,
    successStatus: Number(status),
    readInput: request => readInput(operation, request),
    validateRequest: operation.requestBody
      ? createValidator([...keys, 'requestBody'])
      : () => null,
    validateResponse: operation.responses[status]?.content
      ? createValidator([...keys, 'responses', status])
      : () => null,
  };
}

/** Returns every route of server/openapi.json. */
export function listOperations(): Operation[] {
  return Object.entries(openApiDocument.paths).flatMap(([path, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) =>
      createOperation(path, method, operation as OperationObject),
    ),
  );
}
