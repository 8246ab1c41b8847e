import express, { type RequestHandler, type Router } from 'express';
import type { AppContext } from '../app-context.ts';
import { authorizeRequest } from '../auth/authorize-request.ts';
import { limitRequestRate } from '../auth/rate-limits.ts';
import { groupBy } from '../collections.ts';
import { sendJson } from './json-response.ts';
import { parseInput } from './parse-input.ts';
import type { Route } from './route.ts';
import { assertStructureLimits } from './structure-limits.ts';

const MAX_JSON_BODY_SIZE_BYTES = 2 * 1024 * 1024;
const MAX_PUBLIC_BODY_SIZE_BYTES = 16 * 1024;

function createAuthorizer(context: AppContext, route: Route): RequestHandler {
  return async (request, response, next) => {
    response.locals.operationId = route.operationId;
    const caller = await authorizeRequest(context, request, route.access);
    if (caller && !route.isRateLimitExempt) {
      await limitRequestRate(context, caller);
    }
    response.locals.caller = caller;
    next();
  };
}

function createBodyParser({ access, maxFileSizeBytes }: Route): RequestHandler {
  if (maxFileSizeBytes !== undefined) {
    return express.raw({ limit: maxFileSizeBytes, type: () => true });
  }
  return express.json({
    limit:
      access === 'public'
        ? MAX_PUBLIC_BODY_SIZE_BYTES
        : MAX_JSON_BODY_SIZE_BYTES,
  });
}

function createHandler(context: AppContext, route: Route): RequestHandler {
  return async (request, response) => {
    assertStructureLimits(request.body);
    response.status(route.response.status).set('Cache-Control', 'no-store');
    const result: unknown = await route.handler({
      context,
      caller: response.locals.caller,
      params: route.params && parseInput(route.params, request.params),
      query: route.query && parseInput(route.query, request.query),
      body: route.body && parseInput(route.body, request.body),
      request,
      response,
    });
    if ('schema' in route.response) {
      await sendJson(response, result);
    } else if (!('contentTypes' in route.response)) {
      response.end();
    }
  };
}

function createRouter(context: AppContext, routes: Route[]): Router {
  const router = express.Router();
  for (const route of routes) {
    // Authorization precedes parsing, so an anonymous body is never buffered.
    router[route.method](
      route.path,
      createAuthorizer(context, route),
      createBodyParser(route),
      createHandler(context, route),
    );
  }
  return router;
}

function getFirstSegment(path: string): string | undefined {
  return path.split('/', 2)[1]?.toLowerCase();
}

/** A router tries its routes in turn, so each first path segment has its own. */
export function createApiRouter(
  context: AppContext,
  routes: Route[],
): RequestHandler {
  const routersBySegment = new Map<string | undefined, Router>();
  for (const [segment, group] of groupBy(routes, ({ path }) =>
    getFirstSegment(path),
  )) {
    routersBySegment.set(segment, createRouter(context, group));
  }
  return (request, response, next) => {
    const router = routersBySegment.get(getFirstSegment(request.path));
    return router ? router(request, response, next) : next();
  };
}
