import type { Point } from '@crewlight/client-core/geo/points';

/** URLSearchParams leaves an underscore unescaped, unlike a comma. */
const SEPARATOR = '_';

export function formatPointParam({ lat, lon }: Point): string {
  return [lat.toFixed(5), lon.toFixed(5)].join(SEPARATOR);
}

/** Returns null for a missing or invalid parameter. */
export function parsePointParam(text: string | null): Point | null {
  const [lat = NaN, lon = NaN] = (text ?? '').split(SEPARATOR).map(parseFloat);
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}
