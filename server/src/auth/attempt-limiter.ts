import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { defineSingleton, type AppContext } from '../app-context.ts';
import { SECOND_MS } from '../clock.ts';
import { ApiError } from '../http/api-error.ts';
import { hashToken } from './secrets.ts';

const ATTEMPT_WINDOW_S = 15 * 60;
const MAX_FAILURES_PER_SUBJECT = 10;
const MAX_FAILURES_PER_ADDRESS = 100;

const getLimiters = defineSingleton(({ pool }) => {
  const createLimiter = (keyPrefix: string, points: number) =>
    new RateLimiterPostgres({
      storeClient: pool,
      tableName: 'rate_limits',
      tableCreated: true,
      duration: ATTEMPT_WINDOW_S,
      keyPrefix,
      points,
    });
  return {
    subjectLimiter: createLimiter('subject', MAX_FAILURES_PER_SUBJECT),
    addressLimiter: createLimiter('address', MAX_FAILURES_PER_ADDRESS),
  };
});

async function consumeAttempt(
  limiter: RateLimiterPostgres,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    throw new ApiError(
      429,
      'tooManyAttempts',
      `More than ${limiter.points} failed attempts in ${ATTEMPT_WINDOW_S} s`,
      { retryAfterS: Math.ceil(rejection.msBeforeNext / SECOND_MS) },
    );
  }
}

/**
 * Runs `attempt` unless `clientAddress` has failed too often, for `subject` or
 * in total. Both keys include the address, so failures from one address never
 * lock a user out at another.
 */
export async function limitFailedAttempts<Result>(
  context: AppContext,
  { clientAddress = '', subject }: { clientAddress?: string; subject: string },
  attempt: () => Promise<Result>,
): Promise<Result> {
  const { subjectLimiter, addressLimiter } = getLimiters(context);
  const subjectKey = hashToken(`${clientAddress} ${subject}`);
  const addressKey = hashToken(clientAddress);
  // Counted before the attempt and refunded on success, so concurrent attempts count too.
  await consumeAttempt(subjectLimiter, subjectKey);
  await consumeAttempt(addressLimiter, addressKey);
  const result = await attempt();
  await Promise.all([
    subjectLimiter.delete(subjectKey),
    addressLimiter.reward(addressKey),
  ]);
  return result;
}
