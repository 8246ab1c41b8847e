import type { Point } from '@crewlight/client-core/geo/points';
import { useMemo, type PropsWithChildren } from 'react';
import { Marker } from 'react-map-gl/maplibre';

interface MapMarkerProps extends PropsWithChildren {
  point: Point;
  zIndex?: number;
}

/** Centers `children` on `point`. */
export function MapMarker({ point, zIndex = 0, children }: MapMarkerProps) {
  const style = useMemo(() => ({ display: 'flex', zIndex }), [zIndex]);
  return (
    <Marker latitude={point.lat} longitude={point.lon} style={style}>
      {children}
    </Marker>
  );
}
