import { useUrlParams } from '../hooks/use-url-params';

/** `site` selects a geofence. `edit` opens the editor on it, or on a new one without `site`. */
export function useGeofenceParams() {
  const [params, updateParams] = useUrlParams();
  return {
    selectedId: params.get('site'),
    isEditing: params.has('edit'),
    selectGeofence: (site: string | null) => updateParams({ site, edit: null }),
    openEditor: (site: string | null) =>
      updateParams({ site, edit: 'true' }, 'push'),
  };
}
