import type { AppContext } from '../app-context.ts';
import { recordLocationViews, type Actor } from '../audit/audit-recorder.ts';
import type { Caller } from '../auth/caller.ts';
import { getCompany } from '../companies/company-repository.ts';
import type { ConsentReport } from '../gateway/gateway-schemas.ts';
import { ApiError, createNotFoundError } from '../http/api-error.ts';
import {
  findBasicPhoneId,
  lockUnit,
  updateUnit,
  type StoredUnit,
} from '../units/unit-repository.ts';
import type { Unit } from '../units/unit-schemas.ts';
import { scheduleUnitUpdate } from '../units/unit-updates.ts';
import { getUnit } from '../units/unit-view-repository.ts';
import { deleteConsentRequest } from './consent-queue-repository.ts';
import { GatewayError, sendLimitedRequest } from './limited-request.ts';
import {
  CONSENT_REQUEST_LIMIT,
  POSITION_REQUEST_LIMIT,
} from './request-limits.ts';

function assertConsentGranted({ id, consentState }: StoredUnit): void {
  if (consentState !== 'granted') {
    throw new ApiError(
      409,
      'consentMissing',
      `Unit ${id} has consentState ${consentState}, expected granted`,
    );
  }
}

function assertConsentNotGranted({ id, consentState }: StoredUnit): void {
  if (consentState === 'granted') {
    throw new ApiError(
      409,
      'consentAlreadyGranted',
      `Unit ${id} already has consentState granted`,
    );
  }
}

export async function requestPosition(
  context: AppContext,
  caller: Caller,
  unitId: string,
): Promise<Unit> {
  const { database, clock, gateway } = context;
  await sendLimitedRequest(context, caller.companyId, unitId, {
    limit: POSITION_REQUEST_LIMIT,
    assertAllowed: assertConsentGranted,
    send: phoneNumber => gateway.requestPosition({ phoneNumber }),
  });
  await recordLocationViews(context, caller, 'positionRequested', [unitId]);
  return getUnit(database, caller.companyId, unitId, clock.now());
}

export async function requestConsent(
  context: AppContext,
  { companyId }: Actor,
  unitId: string,
): Promise<Unit> {
  const { database, clock, gateway } = context;
  const { name: companyName } = await getCompany(database, companyId);
  await sendLimitedRequest(context, companyId, unitId, {
    limit: CONSENT_REQUEST_LIMIT,
    assertAllowed: assertConsentNotGranted,
    send: phoneNumber =>
      gateway.requestConsent({ phoneNumber, companyId, companyName }),
  });
  // An imported phone is also in the queue, which would text it again.
  await deleteConsentRequest(database, companyId, unitId);
  return getUnit(database, companyId, unitId, clock.now());
}

/** Ignores a gateway failure: the new unit's `consentRequestedAt` stays null, and an admin can request again. */
export async function requestInitialConsent(
  context: AppContext,
  actor: Actor,
  unitId: string,
): Promise<void> {
  try {
    await requestConsent(context, actor, unitId);
  } catch (error) {
    if (!(error instanceof GatewayError)) {
      throw error;
    }
  }
}

/** Also applies to a suspended company, so that a withdrawal is never lost. */
export async function recordConsent(
  context: AppContext,
  { companyId, phoneNumber, state }: ConsentReport,
): Promise<void> {
  const { database } = context;
  const unitId = await findBasicPhoneId(database, companyId, phoneNumber);
  if (!unitId) {
    throw createNotFoundError(
      `In company ${companyId}, basic phone`,
      phoneNumber,
    );
  }
  await database.transaction().execute(async transaction => {
    await lockUnit(transaction, companyId, unitId);
    await updateUnit(transaction, companyId, unitId, { consentState: state });
  });
  scheduleUnitUpdate(context, companyId, unitId);
}
