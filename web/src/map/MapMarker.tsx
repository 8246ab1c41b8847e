import type { Point } from '@crewlight/client-core/geo/points';
import { unwrapLon } from '@crewlight/client-core/map/camera';
import { useLayoutEffect, useRef, type PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';
import { useMap } from 'react-map-gl/maplibre';
import classes from './MapMarker.module.css';

interface MapMarkerProps extends PropsWithChildren {
  point: Point;
  zIndex?: number;
}

/**
 * Centers `children` on `point`. All markers share one portal container:
 * react-map-gl's Marker creates one each, React adds over 100 event listeners
 * to every container, and a large fleet mounts many markers per update.
 */
export function MapMarker({
  point: { lat, lon },
  zIndex = 0,
  children,
}: MapMarkerProps) {
  const { current: map } = useMap();
  const elementRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const element = elementRef.current;
    if (!map || !element) {
      return;
    }
    const updatePosition = () => {
      const { x, y } = map.project([unwrapLon(lon, map.getCenter().lng), lat]);
      element.style.transform = `translate(${Math.round(x)}px, ${Math.round(y)}px)`;
    };
    updatePosition();
    const subscription = map.on('move', updatePosition);
    return () => subscription.unsubscribe();
  }, [map, lat, lon]);

  return (
    map &&
    createPortal(
      <div ref={elementRef} className={classes.marker} style={{ zIndex }}>
        {children}
      </div>,
      map.getCanvasContainer(),
    )
  );
}
