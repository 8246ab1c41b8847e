import {
  RateLimiterMemory,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { defineSingleton, type AppContext } from '../app-context.ts';
import { SECOND_MS } from '../clock.ts';
import { ApiError, type ErrorBody } from '../http/api-error.ts';
import type { Caller } from './caller.ts';

const REQUEST_WINDOW_S = 10;
export const MAX_REQUESTS_PER_USER = 2_000;
/** Higher, because provisioning scripts use an admin's token. */
const MAX_REQUESTS_PER_ADMIN = 20_000;

/** Counts one use of `key`. Over the limit, throws a 429 with `code` and `message`. */
export async function consumePoint(
  limiter: RateLimiterAbstract,
  key: string,
  { code, message }: Pick<ErrorBody, 'code' | 'message'>,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError(429, code, message, {
      retryAfterS: Math.ceil(rejection.msBeforeNext / SECOND_MS),
    });
  }
}

/** In memory: the limit protects this process, and a shared counter would cost a write per request. */
const getRequestLimiters = defineSingleton(() => ({
  userLimiter: new RateLimiterMemory({
    points: MAX_REQUESTS_PER_USER,
    duration: REQUEST_WINDOW_S,
  }),
  adminLimiter: new RateLimiterMemory({
    points: MAX_REQUESTS_PER_ADMIN,
    duration: REQUEST_WINDOW_S,
  }),
}));

/** Counts one HTTP request, socket connection or socket event of `caller`. */
export function limitRequestRate(
  context: AppContext,
  caller: Pick<Caller, 'userId' | 'role'>,
): Promise<void> {
  const { userLimiter, adminLimiter } = getRequestLimiters(context);
  const limiter = caller.role === 'admin' ? adminLimiter : userLimiter;
  return consumePoint(limiter, caller.userId, {
    code: 'tooManyRequests',
    message: `More than ${limiter.points} requests in ${REQUEST_WINDOW_S} s`,
  });
}
