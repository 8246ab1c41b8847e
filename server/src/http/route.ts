import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { AppContext } from '../app-context.ts';
import type { Caller, Role } from '../auth/caller.ts';
import type { ResourceTag } from './resource-tags.ts';

/** The user roles that may call a route, the gateway's token, or no token. */
export type RouteAccess = readonly Role[] | 'gateway' | 'public';

type RouteResponse =
  /** The handler returns the JSON body. */
  | { status: 200 | 201 | 202; schema: z.ZodType }
  /** The handler writes the body to `response`. */
  | { status: 200; contentTypes: readonly string[] }
  | { status: 202 | 204 };

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** A handler can return a long array as an async iterable. */
type Streamed<Body> = Body extends (infer Item)[] ? AsyncIterable<Item> : never;

type HandlerResult<Reply> = Reply extends { schema: infer Schema }
  ? Parsed<Schema> | Streamed<Parsed<Schema>>
  : unknown;

interface HandlerInput<RouteCaller, Params, Query, Body> {
  context: AppContext;
  caller: RouteCaller;
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDeclaration<Access, Params, Query, Body, Reply> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, such as `/units/:id`. */
  path: string;
  summary: string;
  /** In the clients' cache, a GET provides these tags and any other method invalidates them. */
  tags: readonly ResourceTag[];
  access: Access;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Accepts a file of at most this size, as a Buffer in `request.body`, instead of JSON. */
  maxFileSizeBytes?: number;
  /** Leaves the route out of the caller's request rate limit. */
  isRateLimitExempt?: boolean;
  response: Reply;
  /** Descriptions by status, for errors other than validation and authentication. */
  errors?: Record<number, string>;
}

export interface Route extends RouteDeclaration<
  RouteAccess,
  z.ZodObject,
  z.ZodObject,
  z.ZodType,
  RouteResponse
> {
  handler(input: HandlerInput<unknown, unknown, unknown, unknown>): unknown;
}

/** Declares a route once for authorization, validation, handler types and openapi.json. */
export function defineRoute<
  Access extends RouteAccess,
  Reply extends RouteResponse,
  Params extends z.ZodObject | undefined = undefined,
  Query extends z.ZodObject | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
>(
  route: RouteDeclaration<Access, Params, Query, Body, Reply> & {
    handler(
      input: HandlerInput<
        Access extends readonly Role[] ? Caller : undefined,
        Parsed<Params>,
        Parsed<Query>,
        Parsed<Body>
      >,
    ): HandlerResult<Reply> | Promise<HandlerResult<Reply>>;
  },
): Route {
  return route;
}
