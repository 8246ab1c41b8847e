import pg from 'pg';

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}

/** Connection exception, insufficient resources, server shutdown, and a write to a standby after failover. */
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P|25006)/;

const NETWORK_ERROR_CODES: unknown[] = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** pg raises these errors without a code. */
const CONNECTION_MESSAGE_PATTERN =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** True when the database failed rather than the statement, so that a retry can succeed. */
export function isDatabaseUnavailable(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  }
  if (!(error instanceof Error)) {
    return false;
  }
  return 'code' in error
    ? NETWORK_ERROR_CODES.includes(error.code)
    : CONNECTION_MESSAGE_PATTERN.test(error.message);
}

/** True for SQLSTATE class 22, whose messages quote the rejected value. */
export function isDataException(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && (error.code ?? '').startsWith('22')
  );
}
