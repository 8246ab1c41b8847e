import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { defineSingleton, type AppContext } from '../app-context.ts';
import { ApiError } from '../http/api-error.ts';
import { consumePoint } from './rate-limits.ts';
import { hashToken } from './secrets.ts';

const ATTEMPT_WINDOW_S = 15 * 60;
const MAX_FAILURES_PER_SUBJECT = 10;
const MAX_FAILURES_PER_SOURCE = 100;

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
    sourceLimiter: createLimiter('source', MAX_FAILURES_PER_SOURCE),
  };
});

/** A refused attempt is refunded, because it checked no credentials. */
async function consumeAttempt(
  limiter: RateLimiterPostgres,
  key: string,
): Promise<void> {
  try {
    await consumePoint(limiter, key, {
      code: 'tooManyAttempts',
      message: `More than ${limiter.points} failed attempts in ${ATTEMPT_WINDOW_S} s`,
    });
  } catch (error) {
    if (error instanceof ApiError) {
      await limiter.reward(key);
    }
    throw error;
  }
}

/**
 * Runs `attempt` unless `source` (a network, device or session) has failed too
 * often, for `subject` or in total. Both keys include the source, so failures
 * from one source never lock a user out at another.
 */
export async function limitFailedAttempts<Result>(
  context: AppContext,
  { source, subject }: { source: string; subject: string },
  attempt: () => Promise<Result>,
): Promise<Result> {
  const { subjectLimiter, sourceLimiter } = getLimiters(context);
  const subjectKey = hashToken(`${source} ${subject}`);
  const sourceKey = hashToken(source);
  // Counted before the attempt and refunded on success, so concurrent attempts count too.
  await consumeAttempt(subjectLimiter, subjectKey);
  await consumeAttempt(sourceLimiter, sourceKey);
  const result = await attempt();
  await Promise.all([
    subjectLimiter.delete(subjectKey),
    sourceLimiter.reward(sourceKey),
  ]);
  return result;
}
