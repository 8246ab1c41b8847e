import type { Shift, User } from '@crewlight/client-core/api/generated-api';
import { randomUUID } from 'node:crypto';
import { StandInError, type Handlers } from '../handler';
import type { StandInData } from '../stand-in-data';

const EMPTY_TOTALS = {
  sharingTimeS: 0,
  summary: { distanceM: 0, movingTimeS: 0, stopCount: 0 },
};

function getUnitId({ unitId }: User): string {
  if (unitId === null) {
    throw new StandInError(403, 'forbidden');
  }
  return unitId;
}

export function createSharingHandlers(data: StandInData): Handlers {
  return {
    getTrackingNotice: () => data.trackingNotice,

    acknowledgeTrackingNotice({ version }) {
      data.trackingNotice.isAcknowledged ||=
        version === data.trackingNotice.version;
      return undefined;
    },

    getOwnVehicle: () => ({ assignment: null }),

    saveShift({ id, shiftInput }, getCaller) {
      const shift: Shift = {
        id,
        unitId: getUnitId(getCaller()),
        startedAt: shiftInput.startedAt,
        endedAt: shiftInput.endedAt ?? null,
        isEndedAutomatically: false,
        pauses: (shiftInput.pauses ?? []).map(pause => ({
          endedAt: null,
          ...pause,
        })),
      };
      data.shifts = [shift, ...data.shifts.filter(other => other.id !== id)];
      return shift;
    },

    listShifts: (_query, getCaller) => ({
      shifts: data.shifts
        .filter(shift => shift.unitId === getCaller().unitId)
        .map(shift => ({ ...EMPTY_TOTALS, ...shift })),
      nextCursor: null,
    }),

    uploadFixes({ fixes }, getCaller) {
      for (const fix of fixes) {
        data.fixes.push({
          speedKmh: null,
          headingDeg: null,
          batteryPct: null,
          ...fix,
          id: randomUUID(),
          unitId: getUnitId(getCaller()),
          receivedAt: new Date().toISOString(),
          source: 'app',
          isDrawn: true,
        });
      }
      return {
        acceptedCount: fixes.length,
        duplicateCount: 0,
        rejected: [],
      };
    },
  };
}
