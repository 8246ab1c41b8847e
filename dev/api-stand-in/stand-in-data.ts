import { randomUUID } from 'node:crypto';
import type {
  Alert,
  AlertSettings,
  Company,
  CompanySettings,
  DeletionRequest,
  Fix,
  Geofence,
  Shift,
  Task,
  Team,
  TrackingNotice,
  Unit,
  User,
} from '@crewlight/client-core/api/generated-api';
import { DAY_MS } from '@crewlight/client-core/format/durations';

const COMPANY_ID = randomUUID();

export interface Account {
  user: User;
  /** Null until the account is activated. */
  password: string | null;
  activationCode: string | null;
}

/** One company's rows. Tests read and change them directly. */
export function createStandInData() {
  const company: Company = {
    id: COMPANY_ID,
    name: 'Veldmark Heating',
    serviceStatus: 'active',
    timeZone: 'UTC',
    createdAt: new Date().toISOString(),
  };
  const trackingNotice: TrackingNotice = {
    text: null,
    version: 1,
    isAcknowledged: true,
  };
  const settings: CompanySettings = {
    timeZone: 'UTC',
    noticeText: null,
    noticeVersion: 1,
    retentionDays: null,
  };
  const alertSettings: AlertSettings = {
    geofenceEntered: true,
    geofenceLeft: false,
    unitOffline: true,
    lowBattery: true,
    taskOverdue: true,
  };
  return {
    company,
    settings,
    trackingNotice,
    alertSettings,
    accounts: new Array<Account>(),
    usersByToken: new Map<string, User>(),
    units: new Array<Unit>(),
    fixes: new Array<Fix>(),
    shifts: new Array<Shift>(),
    deletionRequests: new Array<DeletionRequest>(),
    tasks: new Array<Task>(),
    geofences: new Array<Geofence>(),
    alerts: new Array<Alert>(),
    teams: new Array<Team>(),
  };
}

export type StandInData = ReturnType<typeof createStandInData>;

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
