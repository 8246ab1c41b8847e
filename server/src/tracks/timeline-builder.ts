import { SimplifiedLine } from '../geometry/simplified-line.ts';
import type {
  Segment,
  TrackListener,
  Waypoint,
} from './analysis/track-types.ts';
import { LegBuilder } from './leg-builder.ts';
import { toPeriod } from './time-range.ts';
import type { TimelineEntry, Track } from './track-schemas.ts';

/** Six decimal places are about 0.1 m. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

function toGap({ from, to, distanceM }: Segment): TimelineEntry {
  const line = new SimplifiedLine(from, 0);
  line.addPoint(to);
  return {
    type: 'gap',
    ...toPeriod(from.endMs, to.startMs),
    distanceM: Math.round(distanceM),
    encodedLine: line.encodePolyline(),
  };
}

/** Turns the analyzer's stops and segments into what History shows. */
export class TimelineBuilder implements TrackListener {
  private readonly lineToleranceM: number;
  private readonly stops: Waypoint[] = [];
  private readonly departedStops = new Set<Waypoint>();
  private readonly entries: (TimelineEntry | LegBuilder)[] = [];

  constructor(lineToleranceM: number) {
    this.lineToleranceM = lineToleranceM;
  }

  addStop(stop: Waypoint): void {
    this.entries.push({ type: 'stop', stopIndex: this.stops.length });
    this.stops.push(stop);
  }

  addSegment(segment: Segment): void {
    const { type, from, to } = segment;
    if (type === 'movement') {
      const lastEntry = this.entries.at(-1);
      const leg =
        lastEntry instanceof LegBuilder ? lastEntry : this.startLeg(from);
      leg.addSegment(segment);
    } else if (type === 'gap') {
      this.entries.push(toGap(segment));
    } else {
      this.entries.push({
        type: 'break',
        ...toPeriod(from.endMs, to.startMs),
        reason: type,
      });
    }
  }

  /** Every stop's address is null. */
  buildTimeline(speedIntervalMs: number): Pick<Track, 'stops' | 'timeline'> {
    return {
      stops: this.stops.map(stop => ({
        ...toPeriod(stop.startMs, stop.endMs),
        lat: roundDegrees(stop.lat),
        lon: roundDegrees(stop.lon),
        address: null,
        hasDeparted: this.departedStops.has(stop),
      })),
      timeline: this.entries.map(entry =>
        entry instanceof LegBuilder ? entry.buildLeg(speedIntervalMs) : entry,
      ),
    };
  }

  private startLeg(start: Waypoint): LegBuilder {
    const leg = new LegBuilder(start, this.lineToleranceM);
    this.entries.push(leg);
    if (start.isStop) {
      this.departedStops.add(start);
    }
    return leg;
  }
}
