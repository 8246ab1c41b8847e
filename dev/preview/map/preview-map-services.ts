import type { MapServices } from '../../../src/components/map/map-services';
import { PreviewBaseMap } from './PreviewBaseMap';
import {
  PreviewCircle,
  PreviewLine,
  PreviewMarker,
  PreviewPolygon,
} from './PreviewShapes';

export const previewMapServices: MapServices = {
  isAvailable: true,
  BaseMap: PreviewBaseMap,
  Marker: PreviewMarker,
  Line: PreviewLine,
  Circle: PreviewCircle,
  Polygon: PreviewPolygon,
};
