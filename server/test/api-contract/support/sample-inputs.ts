import { randomUUID } from 'node:crypto';
import { getTileIndex } from '../../../benchmarks/support/tile-index.ts';
import { HOUR_MS } from '../../../src/clock.ts';
import { generateLogin, PASSWORD } from '../../support/account-factories.ts';
import { buildCircle, buildSquare } from '../../support/geofence-factories.ts';
import {
  buildBasicPhoneInput,
  buildTrackerInput,
} from '../../support/tracking-factories.ts';
import { POSITION } from './company-fixture.ts';

const { lat, lon } = POSITION;
const NOW = new Date().toISOString();
const HOUR_AGO = new Date(Date.now() - HOUR_MS).toISOString();
const RANGE = {
  from: HOUR_AGO,
  to: new Date(Date.now() + HOUR_MS).toISOString(),
};

const withId = (id, input = {}) => ({ params: { id }, ...input });

function buildAccountSamples({ ids, login, privateText, exportTicket }) {
  const credentials = { login, password: PASSWORD };
  const importInput = {
    query: { missingPlus: 'reject' },
    file: Buffer.from(`Name,Login\n${privateText},${generateLogin()}`),
  };
  return {
    activateAccount: {
      body: { activationCode: ids.activationCode, password: PASSWORD },
    },
    signIn: { body: credentials },
    signInToConsole: { body: { ...credentials, remember: true } },
    updateConsoleSession: { body: { remember: true } },
    changePassword: {
      body: { currentPassword: PASSWORD, newPassword: PASSWORD },
    },
    inviteUser: {
      body: { login: generateLogin(), displayName: 'Ada', role: 'employee' },
    },
    updateUser: withId(ids.employee, {
      body: { displayName: privateText, role: 'employee', isActive: true },
    }),
    resetPassword: withId(ids.employee),
    updateCompanySettings: {
      body: { timeZone: 'Europe/Berlin', noticeText: null, retentionDays: 90 },
    },
    acknowledgeTrackingNotice: { body: { version: 1 } },
    previewRetention: { query: { retentionDays: 30 } },
    listAuditEvents: {
      query: { cursor: '1000000', category: 'administration' },
    },
    listAccessEvents: { query: { cursor: '1000000' } },
    requestDeletion: [
      { body: { userId: ids.employee } },
      { body: { unitId: ids.unit } },
    ],
    resolveDeletionRequest: withId(ids.deletionRequest, {
      body: { state: 'done', note: privateText },
    }),
    downloadPersonalData: { params: { ticket: exportTicket } },
    downloadImportTemplate: { query: { format: 'csv' } },
    previewImport: importInput,
    importFile: importInput,
    downloadActivationSheet: {
      body: { format: 'csv', activationCodes: [ids.activationCode] },
    },
  };
}

function buildTrackingSamples({ ids, deviceId, phoneNumber, shiftStartedAt }) {
  const motion = { ...POSITION, speedKmh: 12, headingDeg: 90 };
  const fix = { ...motion, accuracyM: 10, batteryPct: 80, recordedAt: NOW };
  const trackerRecord = { ...motion, deviceId, satellites: 9, ts: NOW };
  const team = { name: randomUUID(), unitIds: [ids.unit] };
  return {
    addUnit: [{ body: buildTrackerInput() }, { body: buildBasicPhoneInput() }],
    getUnit: withId(ids.unit),
    renameUnit: withId(ids.vehicle, { body: { name: 'Van 07' } }),
    removeUnit: withId(ids.vehicle),
    assignDriver: withId(ids.vehicle, { body: { userId: ids.employee } }),
    unassignDriver: withId(ids.vehicle),
    listDriverAssignments: withId(ids.vehicle),
    createTeam: { body: team },
    updateTeam: withId(ids.team, { body: team }),
    removeTeam: withId(ids.team),
    requestPosition: withId(ids.basicPhone),
    requestConsent: withId(ids.pendingPhone),
    reportConsent: {
      body: { phoneNumber, companyId: ids.company, state: 'granted' },
    },
    uploadFixes: { body: { fixes: [fix] } },
    uploadTrackerRecords: { body: [trackerRecord] },
    uploadNetworkPositions: {
      body: { ...POSITION, phoneNumber, radiusM: 300, ts: Date.parse(NOW) },
    },
    saveShift: withId(ids.shift, {
      body: {
        startedAt: shiftStartedAt,
        endedAt: null,
        pauses: [{ startedAt: shiftStartedAt, endedAt: HOUR_AGO }],
      },
    }),
    listShifts: [{}, { query: { cursor: ids.shift, limit: 10 } }],
    listFixes: withId(ids.unit, {
      query: { ...RANGE, cursor: HOUR_AGO, limit: 10 },
    }),
    getTrack: withId(ids.unit, { query: RANGE }),
    exportTrack: withId(ids.unit, { query: RANGE }),
  };
}

function buildChatSamples({ ids, privateText: text }) {
  const id = randomUUID();
  const target = { targetLat: lat, targetLon: lon, targetAddress: text };
  return {
    'message:send': { body: { id, recipientId: ids.recipient, text } },
    'message:read': { body: { conversationId: ids.conversation, sequence: 1 } },
    listMessages: [
      withId(ids.conversation, { query: { beforeSequence: 100 } }),
      withId(ids.conversation, { query: { afterSequence: 0 } }),
    ],
    sendGroupMessage: { body: { id, unitIds: [ids.unit], text } },
    createTask: {
      body: {
        ...target,
        id,
        unitId: ids.unit,
        title: text,
        note: text,
        dueAt: RANGE.to,
      },
    },
    listTasks: [
      {},
      { query: { filter: 'open', unitId: ids.unit } },
      { query: { cursor: ids.task } },
    ],
    getTask: withId(ids.task),
    changeTaskState: withId(ids.task, {
      body: { state: 'cancelled', occurredAt: NOW },
    }),
    estimateArrival: withId(ids.task),
    suggestAssignees: { query: POSITION },
  };
}

function buildMapSamples({ ids, mapVersion, privateText }) {
  const buildGeofence = shape => ({
    name: randomUUID(),
    address: privateText,
    shape,
    hasAlerts: true,
  });
  return {
    getTile: {
      params: { version: mapVersion, z: 15, ...getTileIndex(POSITION, 15) },
    },
    reverseGeocode: { query: POSITION },
    geocode: { query: { query: 'Mill Lane' } },
    getRoadRoute: {
      query: { fromLat: lat, fromLon: lon, toLat: lat, toLon: lon + 0.002 },
    },
    createGeofence: { body: buildGeofence(buildSquare(POSITION)) },
    replaceGeofence: withId(ids.geofence, {
      body: buildGeofence(buildCircle(100, POSITION)),
    }),
    removeGeofence: withId(ids.geofence),
    listGeofenceVisits: withId(ids.geofence),
    listAlerts: { query: { filter: 'all', cursor: '1000000' } },
    markAlertsRead: { body: { alertId: ids.alert, includesEarlier: false } },
    changeAlertSettings: {
      body: {
        geofenceEntered: true,
        geofenceLeft: true,
        unitOffline: true,
        lowBattery: false,
        taskOverdue: true,
      },
    },
  };
}

function buildReportSamples({ ids }) {
  const queries = [
    RANGE,
    { ...RANGE, unitId: ids.unit },
    { ...RANGE, teamId: ids.team },
  ];
  const sheetOptions = { format: 'csv', view: 'rows', distanceUnit: 'miles' };
  const samples = {
    searchPresence: { query: { ...RANGE, ...POSITION, radiusM: 200 } },
  };
  for (const name of ['Mileage', 'Timesheet', 'Visit', 'Task']) {
    samples[`get${name}Report`] = queries.map(query => ({ query }));
    samples[`export${name}Report`] = queries.map(query => ({
      query: { ...query, ...sheetOptions },
    }));
  }
  return samples;
}

/** Replacements for the samples that `role` has no right to send. */
function buildRoleSamples({ ids }, role) {
  const samplesByRole = {
    manager: { requestDeletion: { body: {} } },
    employee: {
      requestDeletion: { body: { userId: ids.employee } },
      changeTaskState: withId(ids.task, { body: { state: 'arrived' } }),
    },
  };
  return samplesByRole[role];
}

/** Returns the valid inputs with which `role` calls `operation`. A new operation with inputs needs an entry above. */
export function buildSampleInputs(
  operation,
  fixture,
  role = operation.roles[0],
) {
  const samples = {
    ...buildAccountSamples(fixture),
    ...buildTrackingSamples(fixture),
    ...buildChatSamples(fixture),
    ...buildMapSamples(fixture),
    ...buildReportSamples(fixture),
    ...buildRoleSamples(fixture, role),
  };
  return [samples[operation.name] ?? {}].flat();
}
