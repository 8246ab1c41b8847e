import type { Track } from '@crewlight/client-core/api/generated-api';
import { getById, type Handlers } from '../handler';
import type { StandInData } from '../stand-in-data';

/** Only the real server derives a track from fixes. A test that needs one replaces `getTrack`. */
const EMPTY_TRACK: Track = {
  summary: { distanceM: 0, movingTimeS: 0, stopCount: 0 },
  stops: [],
  timeline: [],
  firstPosition: null,
  lastPosition: null,
};

export function createFleetHandlers(data: StandInData): Handlers {
  return {
    listUnits: () => data.units,
    getUnit: id => getById(data.units, id),
    listFixes: ({ id, from, to }) => ({
      fixes: data.fixes.filter(
        ({ unitId, recordedAt }) =>
          unitId === id && recordedAt >= from && recordedAt < to,
      ),
      nextCursor: null,
    }),
    getTrack: () => EMPTY_TRACK,
    getMapStatus: () => ({ map: null }),
    reverseGeocode: () => ({
      formattedAddress: 'Markt 5, Veldmark',
      precision: 'house',
      name: 'Markt 5',
      settlement: 'Veldmark',
      isMapLoaded: true,
    }),
  };
}
