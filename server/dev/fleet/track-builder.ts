import { SECOND_MS } from '../../src/clock.ts';
import { toRadians } from '../../src/geometry/angles.ts';
import { getDistanceM, getSpeedKmh } from '../../src/geometry/distance.ts';
import type { Coordinates } from '../../src/http/common-schemas.ts';
import { traceRoute, type RoadEdge } from './road-graph.ts';
import type { Site } from './service-area.ts';

/** Travel time oscillates by this fraction, so that speeds vary along one road. */
const TRAFFIC_AMPLITUDE = 0.15;
const TRAFFIC_PERIOD_MS = 70 * SECOND_MS;

export interface TrackSample extends Coordinates {
  timeMs: number;
  speedKmh: number;
  headingDeg: number | null;
}

export interface Visit {
  site: Site;
  arrivalMs: number;
  departureMs: number;
}

export interface SamplingIntervals {
  drivingMs: number;
  stationaryMs: number;
}

function getHeadingDeg({ from, to }: RoadEdge): number {
  const eastOffset = (to.lon - from.lon) * Math.cos(toRadians(from.lat));
  const headingDeg = Math.atan2(eastOffset, to.lat - from.lat) / toRadians(1);
  return Math.round(headingDeg + 360) % 360;
}

/** Records the samples and visits of a unit that alternately drives and stays at a site. */
export class TrackBuilder {
  readonly samples: TrackSample[] = [];
  readonly visits: Visit[] = [];
  readonly startMs: number;
  site: Site;
  timeMs: number;
  private readonly intervals: SamplingIntervals;
  private nextSampleMs: number;

  constructor(site: Site, startMs: number, intervals: SamplingIntervals) {
    this.site = site;
    this.startMs = startMs;
    this.timeMs = startMs;
    this.intervals = intervals;
    this.nextSampleMs = startMs;
  }

  stayUntil(departureMs: number): void {
    if (departureMs <= this.timeMs) {
      return;
    }
    const { site } = this;
    this.visits.push({ site, arrivalMs: this.timeMs, departureMs });
    this.sampleUntil(departureMs, this.intervals.stationaryMs, () => ({
      lat: site.lat,
      lon: site.lon,
      speedKmh: 0,
      headingDeg: null,
    }));
  }

  driveTo(site: Site): void {
    this.nextSampleMs = Math.min(
      this.nextSampleMs,
      Math.ceil(this.timeMs) + this.intervals.drivingMs,
    );
    for (const edge of traceRoute(this.site.routeTree, site.roadNode)) {
      this.driveEdge(edge);
    }
    this.site = site;
  }

  private driveEdge(edge: RoadEdge): void {
    const { from, to } = edge;
    const trafficPhase =
      (2 * Math.PI * this.timeMs) / TRAFFIC_PERIOD_MS +
      this.site.roadNode.index;
    const durationMs =
      edge.durationMs * (1 + TRAFFIC_AMPLITUDE * Math.sin(trafficPhase));
    this.sampleUntil(
      this.timeMs + durationMs,
      this.intervals.drivingMs,
      fraction => ({
        lat: from.lat + (to.lat - from.lat) * fraction,
        lon: from.lon + (to.lon - from.lon) * fraction,
        speedKmh: Math.round(getSpeedKmh(getDistanceM(from, to), durationMs)),
        headingDeg: getHeadingDeg(edge),
      }),
    );
  }

  /** `getMotion` receives the elapsed fraction of the period from `timeMs` to `endMs`. */
  private sampleUntil(
    endMs: number,
    intervalMs: number,
    getMotion: (fraction: number) => Omit<TrackSample, 'timeMs'>,
  ): void {
    while (this.nextSampleMs < endMs) {
      const fraction =
        (this.nextSampleMs - this.timeMs) / (endMs - this.timeMs);
      this.samples.push({ timeMs: this.nextSampleMs, ...getMotion(fraction) });
      this.nextSampleMs += intervalMs;
    }
    this.timeMs = endMs;
  }
}
