import { decode } from '@googlemaps/polyline-codec';

export interface Point {
  lat: number;
  lon: number;
}

/** Returns only the coordinates, to about one meter, so that equal positions share a cache entry. */
export function roundPoint({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(5)), lon: Number(lon.toFixed(5)) };
}

export function decodePolyline(polyline: string): Point[] {
  return decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}
