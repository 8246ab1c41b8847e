import { useGetMapStatusQuery } from '@crewlight/client-core/api/generated-api';
import type { MapBounds } from '@crewlight/client-core/map/camera';
import { Tooltip, UnstyledButton } from '@mantine/core';
import { Maximize, Minus, Plus, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { ScaleControl, useMap } from 'react-map-gl/maplibre';
import { usePreferences } from '../store/hooks';
import { fitBounds } from './map-camera';
import classes from './MapControls.module.css';

interface ControlButtonProps {
  icon: LucideIcon;
  label: string;
  onClick: () => void;
}

function ControlButton({ icon: Icon, label, onClick }: ControlButtonProps) {
  return (
    <Tooltip label={label} position="left">
      <UnstyledButton
        className={classes.button}
        aria-label={label}
        onClick={onClick}
      >
        <Icon size={20} />
      </UnstyledButton>
    </Tooltip>
  );
}

export function MapControls({
  getFitBounds,
}: {
  getFitBounds: () => MapBounds | null;
}) {
  const { t } = useTranslation();
  const { current: map } = useMap();
  const { distanceUnit } = usePreferences();
  const { data: mapStatus } = useGetMapStatusQuery();

  function handleFit() {
    const bounds = getFitBounds();
    if (map && bounds) {
      fitBounds(map, bounds);
    }
  }

  return (
    <>
      <ScaleControl unit={distanceUnit === 'miles' ? 'imperial' : 'metric'} />
      <div className={classes.controls}>
        <div className={classes.group}>
          <ControlButton
            icon={Maximize}
            label={t('webConsole.map.fit')}
            onClick={handleFit}
          />
        </div>
        <div className={classes.group}>
          <ControlButton
            icon={Plus}
            label={t('webConsole.map.zoomIn')}
            onClick={() => map?.zoomIn()}
          />
          <ControlButton
            icon={Minus}
            label={t('webConsole.map.zoomOut')}
            onClick={() => map?.zoomOut()}
          />
        </div>
      </div>
      {mapStatus && (
        <span className={classes.attribution}>
          {mapStatus.map?.attribution ?? t('webConsole.map.notLoaded')}
        </span>
      )}
    </>
  );
}
