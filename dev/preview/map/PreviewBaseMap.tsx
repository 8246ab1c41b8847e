import { useGetMapStatusQuery } from '@crewlight/client-core/api/generated-api';
import { useMapStyle } from '@crewlight/client-core/geo/use-map-style';
import { themeColors } from '@crewlight/client-core/theme/tokens';
import * as maplibre from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useImperativeHandle,
  useState,
  type CSSProperties,
} from 'react';
import { Map as MapLibreMap, type MapRef } from 'react-map-gl/maplibre';
import type { BaseMapProps } from '../../../src/components/map/map-services';
import { useRuntime } from '../../../src/hooks/use-runtime';

maplibre.setWorkerUrl(workerUrl);

/** `isolation` keeps the markers' z-indexes below the views that cover the map. */
const MAP_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  isolation: 'isolate',
};
const ATTRIBUTION_STYLE: CSSProperties = {
  position: 'absolute',
  left: 16,
  padding: '2px 8px',
  borderRadius: 999,
  font: '11px "Noto Sans"',
};

/** Stands in for react-native-maps with MapLibre on the server's own tiles. */
export function PreviewBaseMap({
  ref,
  initialCamera,
  insets: { top, bottom },
  colorScheme,
  isInteractive,
  onCameraChange,
  onPress,
  onLoad,
  onFailure,
  children,
}: BaseMapProps) {
  const { sessionService } = useRuntime();
  const styleProps = useMapStyle(colorScheme, location.origin);
  const attribution = useGetMapStatusQuery().data?.map?.attribution;
  const colors = themeColors[colorScheme];
  // The map is created asynchronously, so a camera request waits in state until it exists.
  const [map, setMap] = useState<MapRef | null>(null);
  const [cameraRequest, setCameraRequest] = useState({
    camera: initialCamera,
    durationMs: 0,
  });

  useImperativeHandle(ref, () => ({
    moveCamera: (camera, durationMs) =>
      setCameraRequest({ camera, durationMs }),
  }));
  useEffect(() => {
    map?.setPadding({ top, bottom, left: 0, right: 0 });
  }, [map, top, bottom]);
  useEffect(() => {
    map?.easeTo({
      ...cameraRequest.camera,
      duration: cameraRequest.durationMs,
    });
  }, [map, cameraRequest]);

  return (
    <MapLibreMap
      ref={setMap}
      mapLib={maplibre}
      style={MAP_STYLE}
      {...styleProps}
      initialViewState={{
        latitude: initialCamera.center.lat,
        longitude: initialCamera.center.lon,
        zoom: initialCamera.zoom,
      }}
      interactive={isInteractive}
      dragRotate={false}
      maxPitch={0}
      maxZoom={19}
      attributionControl={false}
      transformRequest={url => ({
        url,
        headers: { Authorization: `Bearer ${sessionService.getToken()}` },
      })}
      onMoveEnd={({ viewState: { latitude, longitude, zoom } }) =>
        onCameraChange({ center: { lat: latitude, lon: longitude }, zoom })
      }
      onClick={({ lngLat }) =>
        onPress?.({ lat: lngLat.lat, lon: lngLat.wrap().lng })
      }
      onStyleData={() => {
        styleProps.onStyleData();
        onLoad();
      }}
      onError={({ target }) => {
        // An error has no target when the map could not be created, as without WebGL.
        if (!target) {
          onFailure();
        }
      }}
    >
      {children}
      {attribution && (
        <div
          style={{
            ...ATTRIBUTION_STYLE,
            bottom: bottom + 8,
            background: colors.background,
            color: colors.textSecondary,
          }}
        >
          {attribution}
        </div>
      )}
    </MapLibreMap>
  );
}
