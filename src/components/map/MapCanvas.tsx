import type { Point } from '@crewlight/client-core/geo/points';
import {
  getCameraBounds,
  type MapViewport,
  type PixelSize,
} from '@crewlight/client-core/map/camera';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useServices } from '../../hooks/use-runtime';
import { useTheme } from '../../themes/theme';
import type { MapInsets } from './map-services';
import { MapUnavailable } from './MapUnavailable';
import { useMapCamera } from './use-map-camera';
import { useMapLoadState } from './use-map-load-state';

const NO_INSETS: MapInsets = { top: 0, bottom: 0 };

export interface MapCanvasHandle {
  /** `coveredHeight` is the part of the map, above the bottom inset, that a sheet hides. */
  fitPoints(points: readonly Point[], coveredHeight?: number): void;
  /** Pans to `point`, at the same zoom, unless it is already in view. */
  revealPoint(point: Point, coveredHeight?: number): void;
}

interface MapCanvasProps {
  ref?: Ref<MapCanvasHandle>;
  /** The camera fits these at first, and again whenever `fitKey` changes. */
  initialPoints: readonly Point[];
  fitKey?: string;
  insets?: MapInsets;
  isInteractive?: boolean;
  /** Without it, the map fills its parent. */
  style?: StyleProp<ViewStyle>;
  onViewportChange?: (viewport: MapViewport) => void;
  onPress?: (point: Point) => void;
  /** Views over the map that the fallback replaces with it. */
  overlay?: ReactNode;
  /** Replaces a map that failed. `retryLoad` is null when retrying cannot help. */
  renderFallback?: (retryLoad: (() => void) | null) => ReactNode;
  children?: ReactNode;
}

export function MapCanvas({
  ref,
  initialPoints,
  fitKey,
  insets = NO_INSETS,
  isInteractive = true,
  style = StyleSheet.absoluteFill,
  onViewportChange,
  onPress,
  overlay,
  renderFallback,
  children,
}: MapCanvasProps) {
  const { BaseMap, isAvailable } = useServices().map;
  const { colorScheme } = useTheme();
  const { hasFailed, handleLoad, handleFailure, retryLoad } = useMapLoadState();

  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<PixelSize | null>(null);
  const { width, height } = measuredSize ?? windowSize;
  const visibleHeight = Math.max(height - insets.top - insets.bottom, 1);
  const visibleSize = useMemo(
    () => ({ width, height: visibleHeight }),
    [width, visibleHeight],
  );

  const { baseMapRef, camera, setCamera, fitPoints, revealPoint } =
    useMapCamera(initialPoints, visibleSize);
  useImperativeHandle(ref, () => ({ fitPoints, revealPoint }));

  const isMeasured = measuredSize !== null;
  const fitInitialPoints = useEffectEvent((isAnimated: boolean) => {
    fitPoints(initialPoints, 0, isAnimated && isMeasured);
  });
  useEffect(() => fitInitialPoints(true), [fitKey]);
  useEffect(() => fitInitialPoints(false), [isMeasured]);

  const reportViewport = useEffectEvent((viewport: MapViewport) => {
    onViewportChange?.(viewport);
  });
  useEffect(() => {
    reportViewport({
      bounds: getCameraBounds(camera, visibleSize),
      zoom: camera.zoom,
    });
  }, [camera, visibleSize]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) {
      setMeasuredSize(layout);
    }
  }

  if (hasFailed || !isAvailable) {
    const handleRetry = isAvailable ? retryLoad : null;
    return (
      <View style={style} onLayout={handleLayout}>
        {renderFallback?.(handleRetry) ?? (
          <MapUnavailable insets={insets} onRetry={handleRetry} />
        )}
      </View>
    );
  }

  return (
    <View style={style} onLayout={handleLayout}>
      <BaseMap
        ref={baseMapRef}
        initialCamera={camera}
        insets={insets}
        visibleSize={visibleSize}
        colorScheme={colorScheme}
        isInteractive={isInteractive}
        onCameraChange={setCamera}
        onPress={onPress}
        onLoad={handleLoad}
        onFailure={handleFailure}
      >
        {children}
      </BaseMap>
      {overlay}
    </View>
  );
}
