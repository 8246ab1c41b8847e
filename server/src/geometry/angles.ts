export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the equivalent of `lon` that is within 180° of `referenceLon`. It can exceed ±180. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return lon - 360 * Math.round((lon - referenceLon) / 360);
}

/** Returns the equivalent of `lon` between −180 and 180. */
export function normalizeLongitude(lon: number): number {
  return unwrapLongitude(lon, 0);
}
