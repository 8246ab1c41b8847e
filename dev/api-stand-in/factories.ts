import type {
  DeletionRequest,
  Task,
  Unit,
  User,
} from '@crewlight/client-core/api/generated-api';
import { DAY_MS } from '@crewlight/client-core/format/durations';
import { randomUUID } from 'node:crypto';

export const COMPANY_ID = randomUUID();

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    companyId: COMPANY_ID,
    login: 'marta.roth',
    displayName: 'Marta Roth',
    role: 'manager',
    unitId: null,
    state: 'active',
    ...overrides,
  };
}

/** Returns a tracker that has never reported. */
export function buildUnit(overrides: Partial<Unit> = {}): Unit {
  return {
    id: randomUUID(),
    companyId: COMPANY_ID,
    name: 'Van 04',
    kind: 'vehicle',
    source: 'tracker',
    deviceId: null,
    phoneNumber: null,
    status: 'noFix',
    offlineAt: null,
    lastFixId: null,
    lastFix: null,
    position: null,
    sharing: null,
    consentState: null,
    consentRequestedAt: null,
    nextPositionRequestAt: null,
    userId: null,
    driver: null,
    teamId: null,
    archivedAt: null,
    version: 1,
    ...overrides,
  };
}

export function buildDeletionRequest(
  overrides: Partial<DeletionRequest>,
): DeletionRequest {
  const nowMs = Date.now();
  return {
    id: randomUUID(),
    userId: null,
    unitId: null,
    subjectName: 'Jonas Weber',
    requestedAt: new Date(nowMs).toISOString(),
    dueAt: new Date(nowMs + 30 * DAY_MS).toISOString(),
    state: 'pending',
    note: null,
    resolvedAt: null,
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  const { createdBy = randomUUID() } = overrides;
  const createdAt = new Date().toISOString();
  return {
    id: randomUUID(),
    unitId: randomUUID(),
    vehicleName: null,
    assigneeId: randomUUID(),
    assigneeName: 'Jonas Weber',
    createdBy,
    creatorName: 'Marta Roth',
    conversationId: randomUUID(),
    title: 'Replace boiler valve',
    note: null,
    targetLat: null,
    targetLon: null,
    targetAddress: null,
    dueAt: null,
    state: 'sent',
    transitions: [{ state: 'sent', userId: createdBy, occurredAt: createdAt }],
    version: 1,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}
