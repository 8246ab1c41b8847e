import type { Point } from '@crewlight/client-core/geo/points';
import {
  getCameraBounds,
  WORLD_SIZE_PX,
  type MapCamera,
  type PixelSize,
} from '@crewlight/client-core/map/camera';
import type { LatLng, Region } from 'react-native-maps';

/** MapKit throws above 360°, and Google Maps reads exactly 360° as an empty span. */
const MAX_LONGITUDE_DELTA = 359;

export function toLatLng({ lat, lon }: Point): LatLng {
  return { latitude: lat, longitude: lon };
}

export function toPoint({ latitude, longitude }: LatLng): Point {
  return { lat: latitude, lon: longitude };
}

/** A region is the only camera description that both providers share: Apple has no zoom level. */
export function toRegion(camera: MapCamera, size: PixelSize): Region {
  const { west, south, east, north } = getCameraBounds(camera, size);
  return {
    ...toLatLng(camera.center),
    latitudeDelta: north - south,
    longitudeDelta: Math.min(east - west, MAX_LONGITUDE_DELTA),
  };
}

export function toCamera(region: Region, size: PixelSize): MapCamera {
  // Android reports a negative delta while the antimeridian is in view.
  const longitudeDelta =
    region.longitudeDelta > 0
      ? region.longitudeDelta
      : region.longitudeDelta + 360;
  return {
    center: toPoint(region),
    zoom: Math.log2((size.width * 360) / longitudeDelta / WORLD_SIZE_PX),
  };
}
