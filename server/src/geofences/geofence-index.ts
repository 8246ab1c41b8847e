import Flatbush from 'flatbush';
import type { TrackFix } from '../tracks/analysis/track-types.ts';
import type { GeofenceShape } from './geofence-schemas.ts';
import { createRegion, type Bounds, type Region } from './region.ts';

/** The shape that a geofence had from `validFrom` until just before `validTo`. */
export interface Boundary {
  geofenceId: string;
  shape: GeofenceShape;
  validFrom: Date;
  validTo: Date | null;
  alertsEnabledAt: Date | null;
}

interface IndexEntry extends Boundary {
  region: Region;
}

function isValidAt({ validFrom, validTo }: Boundary, timeMs: number): boolean {
  return (
    validFrom.getTime() <= timeMs && (!validTo || timeMs < validTo.getTime())
  );
}

/** Bounds that cross the antimeridian are indexed on both of its sides. */
function getLonOffsets({ west, east }: Bounds): number[] {
  if (west < -180) {
    return [0, 360];
  }
  return east > 180 ? [0, -360] : [0];
}

/** A company's geofences in space and time. */
export class GeofenceIndex {
  /** No geofence applies before this time. */
  readonly startMs: number = Infinity;
  private readonly entriesByGeofenceId = new Map<string, IndexEntry[]>();
  private readonly treeItems: { entry: IndexEntry; lonOffset: number }[] = [];
  private readonly tree: Flatbush;

  /** `boundaries` must not be empty. */
  constructor(boundaries: Boundary[]) {
    for (const boundary of boundaries) {
      const entry = { ...boundary, region: createRegion(boundary.shape) };
      const { geofenceId, validFrom, region } = entry;
      this.entriesByGeofenceId.set(geofenceId, [
        ...this.getEntries(geofenceId),
        entry,
      ]);
      this.startMs = Math.min(this.startMs, validFrom.getTime());
      for (const lonOffset of getLonOffsets(region.bounds)) {
        this.treeItems.push({ entry, lonOffset });
      }
    }
    this.tree = new Flatbush(this.treeItems.length);
    for (const { entry, lonOffset } of this.treeItems) {
      const { west, south, east, north } = entry.region.bounds;
      this.tree.add(west + lonOffset, south, east + lonOffset, north);
    }
    this.tree.finish();
  }

  findContainingIds(fix: TrackFix): string[] {
    const geofenceIds: string[] = [];
    for (const index of this.tree.search(fix.lon, fix.lat, fix.lon, fix.lat)) {
      const entry = this.treeItems[index]?.entry;
      if (
        entry &&
        isValidAt(entry, fix.timeMs) &&
        entry.region.containsPoint(fix, 0)
      ) {
        geofenceIds.push(entry.geofenceId);
      }
    }
    return geofenceIds;
  }

  isWithinMargin(geofenceId: string, fix: TrackFix, marginM: number): boolean {
    return this.getEntries(geofenceId).some(
      entry =>
        isValidAt(entry, fix.timeMs) &&
        entry.region.containsPoint(fix, marginM),
    );
  }

  /** Returns undefined for an archived geofence. */
  findCurrentBoundary(geofenceId: string): Boundary | undefined {
    return this.getEntries(geofenceId).find(entry => !entry.validTo);
  }

  private getEntries(geofenceId: string): IndexEntry[] {
    return this.entriesByGeofenceId.get(geofenceId) ?? [];
  }
}
