import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiOverride,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { SESSION_COOKIE_NAME } from '../src/auth/session-cookie.ts';
import { errorBodySchema } from '../src/http/api-error.ts';
import type { Route, RouteAccess } from '../src/http/route.ts';
import type { ServerModule } from '../src/server-module.ts';

function describeJson(schema: z.ZodType): ZodOpenApiContentObject {
  return { 'application/json': { schema } };
}

function describeFile(
  contentTypes: readonly string[],
): ZodOpenApiContentObject {
  return Object.fromEntries(
    contentTypes.map(contentType => [
      contentType,
      { schema: { type: 'string', format: 'binary' } },
    ]),
  );
}

function describeSecurity(access: RouteAccess): Record<string, string[]>[] {
  if (access === 'public') {
    return [];
  }
  return access === 'gateway'
    ? [{ gatewayToken: [] }]
    : [{ userToken: [...access] }, { consoleCookie: [...access] }];
}

function describeRequestBody({ body, maxFileSizeBytes }: Route) {
  if (maxFileSizeBytes !== undefined) {
    return {
      required: true,
      content: describeFile(['application/octet-stream']),
    };
  }
  return body && { required: true, content: describeJson(body) };
}

function describeResponseBody({ response }: Route) {
  if ('schema' in response) {
    return describeJson(response.schema);
  }
  return 'contentTypes' in response
    ? describeFile(response.contentTypes)
    : undefined;
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const errorResponses = Object.entries({
    ...route.errors,
    default:
      'Invalid input (400), invalid token (401), wrong role (403), rate limit (429) or database outage (503).',
  }).map(
    ([status, description]) =>
      [
        status,
        { description, content: describeJson(errorBodySchema) },
      ] as const,
  );
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: [...route.tags],
    security: describeSecurity(route.access),
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: describeRequestBody(route),
    responses: {
      [route.response.status]: {
        description: 'Success.',
        content: describeResponseBody(route),
      },
      ...Object.fromEntries(errorResponses),
    },
  };
}

/** OpenAPI has no section for socket events, so two schemas map event names to payloads. */
function describeSocketEvents(modules: ServerModule[]) {
  const serverEventEntries = modules
    .flatMap(module => module.serverEvents ?? [])
    .map(({ name, payload }) => [name, payload] as const);
  const clientEventEntries = modules
    .flatMap(module => module.clientEvents ?? [])
    .map(
      ({ name, payload, result }) =>
        [name, z.object({ payload, result })] as const,
    );
  return {
    ServerEvents: z.object(Object.fromEntries(serverEventEntries)).meta({
      description: 'Socket.IO events that the server emits.',
    }),
    ClientEvents: z.object(Object.fromEntries(clientEventEntries)).meta({
      description:
        'Socket.IO events that a client emits. The acknowledgement is {result} or {status, error}.',
    }),
  };
}

/**
 * Responses can gain fields. This also gives a schema the same form in requests
 * and responses, so that it is generated once.
 */
const allowAdditionalProperties: ZodOpenApiOverride = ({ jsonSchema, io }) => {
  if (io === 'output' && jsonSchema.additionalProperties === false) {
    delete jsonSchema.additionalProperties;
  }
};

export function createOpenApiDocument(modules: ServerModule[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of modules.flatMap(module => module.routes ?? [])) {
    const path = route.path.replaceAll(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Crewlight API', version: '1.0.0' },
      paths,
      components: {
        schemas: describeSocketEvents(modules),
        securitySchemes: {
          userToken: { type: 'http', scheme: 'bearer' },
          gatewayToken: { type: 'http', scheme: 'bearer' },
          consoleCookie: {
            type: 'apiKey',
            in: 'cookie',
            name: SESSION_COOKIE_NAME,
          },
        },
      },
    },
    { override: allowAdditionalProperties },
  );
}
