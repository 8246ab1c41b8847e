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
import { COMPANY_ID } from './factories';

interface Account {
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
