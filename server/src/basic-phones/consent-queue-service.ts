import type { AppContext } from '../app-context.ts';
import { addMilliseconds, MINUTE_MS } from '../clock.ts';
import { ApiError } from '../http/api-error.ts';
import type { UnitKey } from '../units/unit-schemas.ts';
import { getUnit } from '../units/unit-view-repository.ts';
import { requestConsent } from './basic-phone-service.ts';
import {
  claimConsentRequests,
  deleteConsentRequest,
} from './consent-queue-repository.ts';

const REQUEST_COUNT_PER_RUN = 8;
const RETRY_DELAY_MS = MINUTE_MS;

async function sendQueuedRequest(
  context: AppContext,
  { companyId, unitId }: UnitKey,
): Promise<void> {
  const { database, clock } = context;
  const unit = await getUnit(database, companyId, unitId, clock.now());
  if (unit.consentState !== 'pending' || unit.archivedAt) {
    await deleteConsentRequest(database, companyId, unitId);
    return;
  }
  try {
    await requestConsent(context, { companyId, userId: null }, unitId);
  } catch (error) {
    // After a gateway failure or the hourly limit, the request stays queued.
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}

/** Delivers each request at least once: it leaves the queue only after the gateway accepted it. */
export async function sendQueuedConsentRequests(
  context: AppContext,
): Promise<void> {
  const now = context.clock.now();
  const requests = await claimConsentRequests(context.database, {
    now,
    retryAt: addMilliseconds(now, RETRY_DELAY_MS),
    maxCount: REQUEST_COUNT_PER_RUN,
  });
  await Promise.all(
    requests.map(request => sendQueuedRequest(context, request)),
  );
}
