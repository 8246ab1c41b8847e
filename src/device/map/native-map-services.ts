import { Platform } from 'react-native';
import type { MapServices } from '../../components/map/map-services';
import { NativeBaseMap } from './NativeBaseMap';
import {
  NativeCircle,
  NativeLine,
  NativeMarker,
  NativePolygon,
} from './NativeShapes';

/** Only Android needs `googleMapsApiKey`. It must be the key in the manifest. */
export function createNativeMapServices(
  googleMapsApiKey: string | undefined,
): MapServices {
  return {
    isAvailable: Platform.OS !== 'android' || Boolean(googleMapsApiKey),
    BaseMap: NativeBaseMap,
    Marker: NativeMarker,
    Line: NativeLine,
    Circle: NativeCircle,
    Polygon: NativePolygon,
  };
}
