import type {
  api,
  ErrorBody,
  User,
} from '@crewlight/client-core/api/generated-api';

type Endpoints = typeof api.endpoints;

export type OperationId = keyof Endpoints;

type Result<Id extends OperationId> = Endpoints[Id]['Types']['ResultType'];

/** `input` is the argument of the generated endpoint. `getCaller` returns the token's owner. */
type Handler<Id extends OperationId> = (
  input: Endpoints[Id]['Types']['QueryArg'],
  getCaller: () => User,
) => Result<Id> | Promise<Result<Id>>;

export type Handlers = { [Id in OperationId]?: Handler<Id> };

/** A handler throws this to send an error response. */
export class StandInError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: string, details?: Partial<ErrorBody>) {
    super(code);
    this.status = status;
    this.body = { code, message: code, ...details };
  }
}

export function getById<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new StandInError(404, 'notFound');
  }
  return item;
}
