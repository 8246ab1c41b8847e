import type { z } from 'zod';
import type { AppContext } from '../app-context.ts';
import type { Caller } from '../auth/caller.ts';

/** An event that the server emits with `publisher.publish`. */
export interface ServerEvent<Payload extends z.ZodType = z.ZodType> {
  name: string;
  payload: Payload;
}

/** An event that any signed-in client can emit. The acknowledgement carries the handler's result. */
export interface ClientEvent<
  Payload extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  name: string;
  payload: Payload;
  result: Result;
  handler(input: {
    context: AppContext;
    caller: Caller;
    payload: z.output<Payload>;
  }): Promise<z.output<Result>>;
}

export function defineServerEvent<Payload extends z.ZodType>(
  event: ServerEvent<Payload>,
): ServerEvent<Payload> {
  return event;
}

export function defineClientEvent<
  Payload extends z.ZodType,
  Result extends z.ZodType,
>(event: ClientEvent<Payload, Result>): ClientEvent {
  return event;
}
