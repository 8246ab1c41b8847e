import type { AppContext } from '../app-context.ts';
import type { Database } from '../database/connection.ts';
import { ApiError } from '../http/api-error.ts';
import {
  lockUnit,
  updateUnit,
  type StoredUnit,
} from '../units/unit-repository.ts';
import { assertNotArchived } from '../units/unit-service.ts';
import { scheduleUnitUpdate } from '../units/unit-updates.ts';
import { assertIntervalElapsed, type RequestLimit } from './request-limits.ts';

export class GatewayError extends ApiError {
  constructor() {
    super(502, 'gatewayUnavailable', 'The gateway did not accept the request');
  }
}

interface LimitedRequest {
  limit: RequestLimit;
  assertAllowed(unit: StoredUnit): void;
  send(phoneNumber: string): Promise<void>;
}

async function lockBasicPhone(
  transaction: Database,
  companyId: string,
  unitId: string,
): Promise<StoredUnit & { phoneNumber: string }> {
  const unit = await lockUnit(transaction, companyId, unitId);
  assertNotArchived(unit);
  if (unit.phoneNumber === null) {
    throw new ApiError(
      409,
      'notBasicPhone',
      `Unit ${unitId} has source ${unit.source}, expected network`,
    );
  }
  return { ...unit, phoneNumber: unit.phoneNumber };
}

/**
 * Commits the request time before calling the gateway, so that the limit holds
 * across processes and a slow gateway holds no lock. A failure restores the previous time.
 */
export async function sendLimitedRequest(
  context: AppContext,
  companyId: string,
  unitId: string,
  request: LimitedRequest,
): Promise<void> {
  const { database, clock, logger } = context;
  const { column } = request.limit;
  const previousUnit = await database
    .transaction()
    .execute(async transaction => {
      const unit = await lockBasicPhone(transaction, companyId, unitId);
      const now = clock.now();
      request.assertAllowed(unit);
      assertIntervalElapsed(request.limit, unit, now);
      await updateUnit(transaction, companyId, unitId, { [column]: now });
      return unit;
    });
  try {
    await request.send(previousUnit.phoneNumber);
  } catch (error) {
    logger.warn({ err: error, unitId }, 'gateway request failed');
    await updateUnit(database, companyId, unitId, {
      [column]: previousUnit[column],
    });
    throw new GatewayError();
  } finally {
    scheduleUnitUpdate(context, companyId, unitId);
  }
}
