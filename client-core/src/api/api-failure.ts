import type { components } from './generated-schemas';

type ErrorBody = components['schemas']['ErrorBody'];

/**
 * A failed request, as plain data that the store can hold. Without a response,
 * `status` is null and `code` is `timeout` or `unreachable`.
 */
export interface ApiFailure extends ErrorBody {
  status: number | null;
}

/** Thrown by HttpClient and SocketClient. */
export class RequestError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(failure.message);
    this.failure = failure;
  }
}

function isApiFailure(value: unknown): value is ApiFailure {
  return (
    typeof value === 'object' &&
    value !== null &&
    'status' in value &&
    'code' in value
  );
}

/** Converts a caught value, or the `error` of a query or mutation, to an ApiFailure. */
export function toApiFailure(error: unknown): ApiFailure {
  if (error instanceof RequestError) {
    return error.failure;
  }
  return isApiFailure(error)
    ? error
    : { status: null, code: 'unknown', message: String(error) };
}

/** True when the server refused the token itself, so repeating the request cannot succeed. */
export function isSessionFailure({ status, code }: ApiFailure): boolean {
  return status === 401 || code === 'companySuspended';
}

/** True when the same request can succeed later. */
export function isTransientFailure({ status, code }: ApiFailure): boolean {
  // The code is `unknown` when a proxy answered instead of the server.
  if (status === null || code === 'unknown') {
    return true;
  }
  return status === 408 || status === 429 || status >= 500;
}

/** True when neither a retry nor a new sign-in can make the request succeed. */
export function isPermanentFailure(failure: ApiFailure): boolean {
  return !isTransientFailure(failure) && !isSessionFailure(failure);
}
