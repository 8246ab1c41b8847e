import { hasTag, type OsmTags } from './osm-entities.ts';

const KILOMETERS_PER_MILE = 1.609344;
/** Keeps through traffic off roads that are meant for reaching an address. */
const LOCAL_ACCESS_COST_FACTOR = 3;

/**
 * `speedFactor` is the share of the limit that a car averages, given junctions
 * and signals. `costFactor` weights a road's time when a route is chosen, because
 * drivers stay on main roads unless a side street saves much time.
 */
const ROAD_TYPES = new Map(
  Object.entries({
    motorway: { defaultLimitKmh: 120, speedFactor: 0.85, costFactor: 1 },
    trunk: { defaultLimitKmh: 90, speedFactor: 0.8, costFactor: 1 },
    primary: { defaultLimitKmh: 70, speedFactor: 0.7, costFactor: 1 },
    secondary: { defaultLimitKmh: 60, speedFactor: 0.7, costFactor: 1.1 },
    tertiary: { defaultLimitKmh: 50, speedFactor: 0.65, costFactor: 1.2 },
    unclassified: { defaultLimitKmh: 50, speedFactor: 0.6, costFactor: 1.3 },
    residential: { defaultLimitKmh: 40, speedFactor: 0.6, costFactor: 1.5 },
    road: { defaultLimitKmh: 30, speedFactor: 0.6, costFactor: 1.5 },
    service: { defaultLimitKmh: 25, speedFactor: 0.6, costFactor: 1.5 },
    living_street: { defaultLimitKmh: 15, speedFactor: 0.6, costFactor: 1.5 },
  }),
);

/** Far from its ends, a long route uses only these roads. */
const MAIN_ROAD_TYPES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
];

/** The most specific key comes first. */
const CAR_ACCESS_KEYS = ['motorcar', 'motor_vehicle', 'vehicle', 'access'];
const PUBLIC_ACCESS_VALUES = ['yes', 'permissive', 'designated', 'unknown'];
const LOCAL_ACCESS_VALUES = ['destination', 'customers', 'delivery'];

/** Any other barrier, such as a gate, lets cars pass unless its access tags forbid it. */
const FIXED_BARRIERS = [
  'block',
  'bollard',
  'bus_trap',
  'chain',
  'cycle_barrier',
  'jersey_barrier',
  'kissing_gate',
  'stile',
  'turnstile',
];

type CarAccess = 'public' | 'local' | 'none';

interface DrivingRules {
  speedKmh: number;
  costFactor: number;
  allowsForward: boolean;
  allowsBackward: boolean;
  isMain: boolean;
}

function getCarAccess(tags: OsmTags, defaultAccess: CarAccess): CarAccess {
  const values = CAR_ACCESS_KEYS.map(key => tags[key])
    .find(value => value !== undefined)
    ?.split(/; ?/);
  if (!values) {
    return defaultAccess;
  }
  if (values.some(value => PUBLIC_ACCESS_VALUES.includes(value))) {
    return 'public';
  }
  return values.some(value => LOCAL_ACCESS_VALUES.includes(value))
    ? 'local'
    : 'none';
}

function parseSpeedLimitKmh(maxspeed = ''): number | undefined {
  const [, limit, unit] = /^([1-9]\d{0,2}) ?(mph|km\/h)?$/.exec(maxspeed) ?? [];
  if (!limit) {
    return undefined;
  }
  return Number(limit) * (unit === 'mph' ? KILOMETERS_PER_MILE : 1);
}

function getOnewayValue(tags: OsmTags): string {
  const isImplied =
    tags.highway === 'motorway' ||
    hasTag(tags, 'junction', ['roundabout', 'circular']);
  return tags.oneway ?? (isImplied ? 'yes' : 'no');
}

/** Returns undefined for a way that cars cannot use. */
export function getDrivingRules(tags: OsmTags): DrivingRules | undefined {
  const highway = tags.highway?.replace(/_link$/, '') ?? '';
  const roadType = ROAD_TYPES.get(highway);
  if (!roadType || tags.area === 'yes') {
    return undefined;
  }
  const access = getCarAccess(
    tags,
    tags.service === 'emergency_access' ? 'none' : 'public',
  );
  const oneway = getOnewayValue(tags);
  // The direction of a reversible road depends on the time of day.
  if (access === 'none' || oneway === 'reversible') {
    return undefined;
  }
  const limitKmh =
    parseSpeedLimitKmh(tags.maxspeed) ?? roadType.defaultLimitKmh;
  return {
    speedKmh: limitKmh * roadType.speedFactor,
    costFactor:
      roadType.costFactor * (access === 'local' ? LOCAL_ACCESS_COST_FACTOR : 1),
    allowsForward: oneway !== '-1',
    allowsBackward: !['yes', 'true', '1'].includes(oneway),
    isMain: MAIN_ROAD_TYPES.includes(highway),
  };
}

export function isCarBarrier(tags: OsmTags): boolean {
  if (!tags.barrier) {
    return false;
  }
  const isFixed = hasTag(tags, 'barrier', FIXED_BARRIERS);
  return getCarAccess(tags, isFixed ? 'none' : 'public') === 'none';
}

/** Returns whether a relation forbids its turn to cars (`no`) or forbids every other turn (`only`). */
export function getRestrictionKind(tags: OsmTags): string | undefined {
  const isCarExempt = /\b(motorcar|motor_vehicle)\b/.test(tags.except ?? '');
  if (tags.type !== 'restriction' || isCarExempt) {
    return undefined;
  }
  const restriction =
    tags['restriction:motorcar'] ??
    tags['restriction:motor_vehicle'] ??
    tags.restriction;
  return restriction?.match(/^(no|only)_/)?.[1];
}
