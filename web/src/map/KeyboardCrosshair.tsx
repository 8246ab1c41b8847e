import type { Point } from '@crewlight/client-core/geo/points';
import { Crosshair } from 'lucide-react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useMap } from 'react-map-gl/maplibre';
import { toPoint } from './map-camera';
import classes from './MapControls.module.css';
import { MapLabel } from './MapLabel';

/** Marks the center while the map has keyboard focus, so that the arrow keys and Enter replace the pointer. */
export function KeyboardCrosshair({
  onEnterKey,
}: {
  onEnterKey: (center: Point) => void;
}) {
  const { t } = useTranslation();
  const { current: map } = useMap();

  useEffect(() => {
    if (!map) {
      return;
    }
    const canvas = map.getCanvas();
    const handleKeyDown = (event: KeyboardEvent) => {
      if (event.key === 'Enter') {
        event.preventDefault();
        onEnterKey(toPoint(map.getCenter()));
      }
    };
    canvas.addEventListener('keydown', handleKeyDown);
    return () => canvas.removeEventListener('keydown', handleKeyDown);
  }, [map, onEnterKey]);

  return (
    <div className={classes.crosshair}>
      <Crosshair size={28} />
      <MapLabel>{t('webConsole.map.keyboardHint')}</MapLabel>
    </div>
  );
}
