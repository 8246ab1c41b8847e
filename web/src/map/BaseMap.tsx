import 'maplibre-gl/dist/maplibre-gl.css';
import { useGetMapStatusQuery } from '@crewlight/client-core/api/generated-api';
import { useMapStyle } from '@crewlight/client-core/geo/use-map-style';
import type { Point } from '@crewlight/client-core/geo/points';
import {
  WORLD_CAMERA,
  type MapBounds,
  type MapCamera,
} from '@crewlight/client-core/map/camera';
import { setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Map as MapView, type MapLayerMouseEvent } from 'react-map-gl/maplibre';
import { useColorScheme } from '../theme/use-color-scheme';
import classes from './BaseMap.module.css';
import { KeyboardCrosshair } from './KeyboardCrosshair';
import { FIT_OPTIONS, MAX_ZOOM, toBoundsArray, toPoint } from './map-camera';
import { MapControls } from './MapControls';
import { MapFailure } from './MapFailure';
import { MapSkeleton } from './MapSkeleton';
import { useMapFailure } from './use-map-failure';

setWorkerUrl(workerUrl);

interface BaseMapProps extends PropsWithChildren {
  /** What the fit button shows, and the first view without `initialCamera`. Defaults to the whole map. */
  getContentBounds?: () => MapBounds | null;
  initialCamera?: MapCamera | null;
  onCameraChange?: (camera: MapCamera) => void;
  /** Not called for a click on a marker. */
  onClick?: (point: Point) => void;
  /** The Enter key calls this, or else `onClick`, with the center of the map. */
  onContextMenu?: (point: Point) => void;
  cursor?: 'crosshair';
  renderFallback?: (retry: () => void) => ReactNode;
}

function getInitialView(
  camera: MapCamera | null | undefined,
  bounds: MapBounds | null,
) {
  if (!camera && bounds) {
    return { bounds: toBoundsArray(bounds), fitBoundsOptions: FIT_OPTIONS };
  }
  const { center, zoom } = camera ?? WORLD_CAMERA;
  return { latitude: center.lat, longitude: center.lon, zoom };
}

/** Fills its flex parent. Its children reach the map through `useMap()`. */
export function BaseMap({
  getContentBounds,
  initialCamera,
  onCameraChange,
  onClick,
  onContextMenu,
  cursor,
  renderFallback = retry => <MapFailure onRetry={retry} />,
  children,
}: BaseMapProps) {
  const { t } = useTranslation();
  const styleProps = useMapStyle(useColorScheme(), window.location.origin);
  const { data: mapStatus, isError } = useGetMapStatusQuery();
  const failure = useMapFailure();
  const [initialView, setInitialView] =
    useState<ReturnType<typeof getInitialView>>();
  const getFitBounds = () =>
    getContentBounds?.() ?? mapStatus?.map?.bounds ?? null;
  const onEnterKey = onContextMenu ?? onClick;

  function handleClick({ originalEvent, lngLat }: MapLayerMouseEvent) {
    if (originalEvent.target instanceof HTMLCanvasElement) {
      onClick?.(toPoint(lngLat));
    }
  }

  if (!initialView && (mapStatus || isError)) {
    setInitialView(getInitialView(initialCamera, getFitBounds()));
  }
  if (failure.hasFailed) {
    return renderFallback(failure.retry);
  }
  if (!initialView) {
    return <MapSkeleton />;
  }
  return (
    <div className={classes.container}>
      <MapView
        style={{ position: 'absolute' }}
        {...styleProps}
        initialViewState={initialView}
        maxZoom={MAX_ZOOM}
        maxPitch={0}
        bearing={0}
        dragRotate={false}
        attributionControl={false}
        locale={{ 'Map.Title': t('webConsole.map.label') }}
        cursor={cursor}
        onClick={handleClick}
        onContextMenu={({ lngLat }) => onContextMenu?.(toPoint(lngLat))}
        onMoveEnd={({ target }) =>
          onCameraChange?.({
            center: toPoint(target.getCenter()),
            zoom: target.getZoom(),
          })
        }
        onSourceData={failure.handleSourceData}
        onError={failure.handleError}
      >
        {children}
        {onEnterKey && <KeyboardCrosshair onEnterKey={onEnterKey} />}
        <MapControls getFitBounds={getFitBounds} />
      </MapView>
    </div>
  );
}
