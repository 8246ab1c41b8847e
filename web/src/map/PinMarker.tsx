import type { Point } from '@crewlight/client-core/geo/points';
import { Flag } from 'lucide-react';
import { MapLabel } from './MapLabel';
import { MapMarker } from './MapMarker';
import classes from './PinMarker.module.css';

export function PinMarker({
  point,
  label,
}: {
  point: Point;
  label?: string | null;
}) {
  return (
    <MapMarker point={point} zIndex={1}>
      <span className={classes.pin}>
        <Flag size={16} />
      </span>
      {label && <MapLabel>{label}</MapLabel>}
    </MapMarker>
  );
}
