import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../clock.ts';
import { ApiError } from '../http/api-error.ts';

interface RequestTimes {
  positionRequestedAt: Date | null;
  consentRequestedAt: Date | null;
}

/** The minimum interval between a unit's gateway requests of one type. */
export interface RequestLimit {
  column: keyof RequestTimes;
  intervalMs: number;
  errorCode: string;
}

export const POSITION_REQUEST_LIMIT: RequestLimit = {
  column: 'positionRequestedAt',
  intervalMs: 5 * MINUTE_MS,
  errorCode: 'positionRequestTooSoon',
};

export const CONSENT_REQUEST_LIMIT: RequestLimit = {
  column: 'consentRequestedAt',
  intervalMs: HOUR_MS,
  errorCode: 'consentRequestTooSoon',
};

export function getNextRequestTime(
  limit: RequestLimit,
  requestTimes: RequestTimes,
): Date | null {
  const requestedAt = requestTimes[limit.column];
  return requestedAt && addMilliseconds(requestedAt, limit.intervalMs);
}

export function assertIntervalElapsed(
  limit: RequestLimit,
  requestTimes: RequestTimes,
  now: Date,
): void {
  const nextRequestTime = getNextRequestTime(limit, requestTimes);
  if (nextRequestTime && nextRequestTime > now) {
    const remainingMs = nextRequestTime.getTime() - now.getTime();
    throw new ApiError(
      429,
      limit.errorCode,
      `The limit is one request per unit in ${limit.intervalMs / MINUTE_MS} minutes; the next is allowed at ${nextRequestTime.toISOString()}`,
      { retryAfterS: Math.ceil(remainingMs / SECOND_MS) },
    );
  }
}
