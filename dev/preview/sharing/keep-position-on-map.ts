import { api } from '@crewlight/client-core/api/generated-api';
import {
  getBoundsCenter,
  isInsideBounds,
} from '@crewlight/client-core/map/camera';
import type { AppStore } from '../../../src/redux/store';
import type { PreviewServices } from '../services/preview-services';

/** Moves the phone to the map's center when it is outside the map, as it is at first with MAP_EXTRACT_PATH. */
export function keepPositionOnMap(
  store: AppStore,
  movement: PreviewServices['movement'],
): void {
  const selectMapStatus = api.endpoints.getMapStatus.select();
  store.subscribe(() => {
    const bounds = selectMapStatus(store.getState()).data?.map?.bounds;
    if (bounds && !isInsideBounds(movement.getPosition(), bounds)) {
      movement.setRoute([getBoundsCenter(bounds)]);
    }
  });
}
