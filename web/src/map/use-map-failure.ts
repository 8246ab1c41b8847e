import { SOURCE_ID } from '@crewlight/client-core/geo/map-layer-source';
import { useRef, useState } from 'react';
import type { ErrorEvent, MapSourceDataEvent } from 'react-map-gl/maplibre';

/** A map has failed when WebGL is unavailable, or when a tile fails before any has loaded. */
export function useMapFailure() {
  const [hasFailed, setHasFailed] = useState(false);
  const hasLoadedTileRef = useRef(false);

  function handleSourceData(event: MapSourceDataEvent) {
    if (event.sourceId === SOURCE_ID && event.tile) {
      hasLoadedTileRef.current = true;
    }
  }

  function handleError(event: ErrorEvent) {
    const isTileError = 'sourceId' in event && event.sourceId === SOURCE_ID;
    // An error from the map's constructor has no target.
    if (!event.target || (isTileError && !hasLoadedTileRef.current)) {
      setHasFailed(true);
    } else if (!isTileError) {
      reportError(event.error);
    }
  }

  return {
    hasFailed,
    retry: () => setHasFailed(false),
    handleSourceData,
    handleError,
  };
}
