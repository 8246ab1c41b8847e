import type { MapCamera } from '@crewlight/client-core/map/camera';
import { useDebouncedCallback } from '@mantine/hooks';
import { useUrlParams } from '../hooks/use-url-params';
import { formatPointParam, parsePointParam } from './point-params';

const URL_WRITE_DELAY_MS = 200;

/** Returns the BaseMap props that keep the camera in the `center` and `zoom` query parameters. */
export function useUrlCamera() {
  const [params, updateParams] = useUrlParams();
  const center = parsePointParam(params.get('center'));
  const zoom = parseFloat(params.get('zoom') ?? '');
  const onCameraChange = useDebouncedCallback(
    (camera: MapCamera) =>
      updateParams({
        center: formatPointParam(camera.center),
        zoom: camera.zoom.toFixed(2),
      }),
    URL_WRITE_DELAY_MS,
  );
  return {
    initialCamera: center && Number.isFinite(zoom) ? { center, zoom } : null,
    onCameraChange,
  };
}
