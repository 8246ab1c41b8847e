import { coordinatesSchema, type Coordinates } from '../http/common-schemas.ts';

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const MINUTES_AND_SECONDS = String.raw`\s*(${NUMBER})['′’](?:\s*(${NUMBER})(?:["″”]|''))?`;
const ANGLE = String.raw`([-−+]?)(${NUMBER})(?:[°º](?:${MINUTES_AND_SECONDS})?)?`;
const SEPARATOR = String.raw`(?:\s*[,;]\s*|\s+)`;

const ANGLE_PATTERN = new RegExp(ANGLE);
/** Latitude, then longitude, each with an optional hemisphere letter on either side. */
const COORDINATES_PATTERN = new RegExp(
  String.raw`^(?:geo:|\()?(?<lat>(?:[NS] ?)?${ANGLE}(?: ?[NS])?)${SEPARATOR}(?<lon>(?:[EW] ?)?${ANGLE}(?: ?[EW])?)\)?$`,
  'i',
);

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

function parseAngle(text: string): number {
  const [, sign, degrees, minutes, seconds] = ANGLE_PATTERN.exec(text) ?? [];
  const angle =
    parseDecimal(degrees) +
    parseDecimal(minutes) / 60 +
    parseDecimal(seconds) / 3600;
  const isNegative = sign === '-' || sign === '−' || /[SW]/i.test(text);
  return isNegative ? -angle : angle;
}

/** Reads decimal degrees, or degrees, minutes and seconds. Returns null for any other text. */
export function parseCoordinates(text: string): Coordinates | null {
  const { lat, lon } = COORDINATES_PATTERN.exec(text)?.groups ?? {};
  // Two whole numbers are more likely the start of an address or of one decimal number.
  if (!lat || !lon || !/[.,°º]/.test(lat + lon)) {
    return null;
  }
  const point = { lat: parseAngle(lat), lon: parseAngle(lon) };
  return coordinatesSchema.safeParse(point).data ?? null;
}

/** Five decimals resolve about one meter. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
