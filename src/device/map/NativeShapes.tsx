import { useContext, useMemo, useRef } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import {
  Circle,
  Marker,
  Polygon,
  Polyline,
  type MapMarker,
} from 'react-native-maps';
import type {
  MapCircleProps,
  MapLineProps,
  MapMarkerProps,
  MapPolygonProps,
} from '../../components/map/map-services';
import { MapPressContext } from './map-press-context';
import { toLatLng } from './region';

/** Google anchors at the bottom by default. Apple centers, and ignores `anchor`. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Android reads dash lengths as physical pixels, iOS as points. */
const DASH_LENGTH = Platform.OS === 'android' ? 6 * PixelRatio.get() : 6;
const DASH_PATTERN = [DASH_LENGTH, DASH_LENGTH];

export function NativeMarker({
  point,
  appearanceKey,
  accessibilityLabel,
  zIndex,
  onPress,
  children,
}: MapMarkerProps) {
  const markerRef = useRef<MapMarker>(null);
  const onMapPress = useContext(MapPressContext);
  const isBitmap = Platform.OS === 'android';
  return (
    <Marker
      key={isBitmap ? appearanceKey : undefined}
      ref={markerRef}
      coordinate={toLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      stopPropagation
      accessibilityLabel={accessibilityLabel}
      onPress={() =>
        onPress ? onPress() : onMapPress?.({ lat: point.lat, lon: point.lon })
      }
    >
      <View
        collapsable={false}
        accessible
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        // The first bitmap can be taken before the children have a size.
        onLayout={isBitmap ? () => markerRef.current?.redraw() : undefined}
      >
        {children}
      </View>
    </Marker>
  );
}

export function NativeLine({ points, color, width, isDashed }: MapLineProps) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineJoin="round"
      // With a round cap, Android turns dashes into dots.
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? DASH_PATTERN : undefined}
    />
  );
}

export function NativeCircle({ center, radiusM, ...colors }: MapCircleProps) {
  return <Circle {...colors} center={toLatLng(center)} radius={radiusM} />;
}

export function NativePolygon({ points, ...colors }: MapPolygonProps) {
  const coordinates = useMemo(() => points.map(toLatLng), [points]);
  return <Polygon {...colors} coordinates={coordinates} />;
}
