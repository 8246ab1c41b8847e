import { useServices } from '../../hooks/use-runtime';
import { useTheme } from '../../themes/theme';
import type {
  MapCircleProps,
  MapLineProps,
  MapMarkerProps,
  MapPolygonProps,
} from './map-services';

export function MapMarker(props: MapMarkerProps) {
  const { Marker } = useServices().map;
  const { colorScheme } = useTheme();
  return (
    <Marker
      {...props}
      appearanceKey={`${colorScheme}:${props.appearanceKey}`}
    />
  );
}

export function MapLine(props: MapLineProps) {
  const { Line } = useServices().map;
  return props.points.length > 1 ? <Line {...props} /> : null;
}

export function MapCircle(props: MapCircleProps) {
  const { Circle } = useServices().map;
  return <Circle {...props} />;
}

export function MapPolygon(props: MapPolygonProps) {
  const { Polygon } = useServices().map;
  return <Polygon {...props} />;
}
