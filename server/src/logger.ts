import { pino, type DestinationStream, type Logger } from 'pino';
import { isDataException } from './database/database-errors.ts';

/**
 * Omits an error's other properties: the `detail` of a PostgreSQL error and the
 * `body` of a parser error quote request data.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return { message: String(error) };
  }
  const code = 'code' in error ? error.code : undefined;
  const message = isDataException(error) ? 'data exception' : error.message;
  const stack = error.stack?.replace(error.message, () => message);
  // fetch reports every network failure as "fetch failed", and the reason as its cause.
  const cause = error.cause ? serializeError(error.cause) : undefined;
  return { type: error.name, code, message, stack, cause };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
