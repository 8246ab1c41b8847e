import type { Point } from '@crewlight/client-core/geo/points';
import type { MapCamera, PixelSize } from '@crewlight/client-core/map/camera';
import type { ColorScheme } from '@crewlight/client-core/theme/tokens';
import type { ComponentType, ReactNode, Ref } from 'react';

/** Heights of the views that cover the map. The camera and the attribution stay between them. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface BaseMapHandle {
  moveCamera(camera: MapCamera, durationMs: number): void;
}

export interface BaseMapProps {
  ref: Ref<BaseMapHandle>;
  initialCamera: MapCamera;
  insets: MapInsets;
  /** Size of the area between the insets. */
  visibleSize: PixelSize;
  colorScheme: ColorScheme;
  isInteractive: boolean;
  /** Called when a camera movement ends. */
  onCameraChange: (camera: MapCamera) => void;
  /** Called for a press outside the pressable markers. */
  onPress?: (point: Point) => void;
  onLoad: () => void;
  onFailure: () => void;
  children?: ReactNode;
}

export interface MapMarkerProps {
  /** The center of `children` is drawn at this point. */
  point: Point;
  /** Must change whenever `children` look different: Android draws a bitmap of them once per value. */
  appearanceKey: string;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  children: ReactNode;
}

export interface MapLineProps {
  points: readonly Point[];
  color: string;
  width: number;
  isDashed?: boolean;
}

interface MapAreaProps {
  strokeColor: string;
  fillColor: string;
}

export interface MapCircleProps extends MapAreaProps {
  center: Point;
  radiusM: number;
}

export interface MapPolygonProps extends MapAreaProps {
  points: readonly Point[];
}

/** The map provider. Screens use it through MapCanvas and the components in MapShapes. */
export interface MapServices {
  /** False when mounting BaseMap would crash, as on Android without an API key. */
  isAvailable: boolean;
  BaseMap: ComponentType<BaseMapProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
  Circle: ComponentType<MapCircleProps>;
  Polygon: ComponentType<MapPolygonProps>;
}
