import { randomUUID } from 'node:crypto';

/** Returns a four-hour shift with its totals. */
export function buildShift(overrides = {}) {
  return {
    id: randomUUID(),
    unitId: randomUUID(),
    startedAt: '2025-03-04T08:00:00.000Z',
    endedAt: '2025-03-04T12:00:00.000Z',
    isEndedAutomatically: false,
    pauses: [],
    sharingTimeS: 4 * 3_600,
    summary: { distanceM: 12_400, movingTimeS: 1_800, stopCount: 3 },
    ...overrides,
  };
}
