import type { AppRuntime } from '../../../src/services/app-runtime';
import type { PreviewServices } from '../services/preview-services';
import { findPreviewRoute } from './find-preview-route';
import type { MovementMode } from './movement-simulator';
import { NotificationList } from './NotificationList';
import { PermissionControls } from './PermissionControls';

const MOVEMENT_LABELS: Record<MovementMode, string> = {
  still: 'Stand still',
  walk: 'Walk a route',
  drive: 'Drive a route',
  noSignal: 'No signal',
};

interface SharingControlsProps {
  services: PreviewServices;
  runtime: AppRuntime;
}

export function SharingControls({ services, runtime }: SharingControlsProps) {
  const { movement, appState } = services;

  async function changeMovement(mode: MovementMode) {
    movement.setMode(mode);
    if (mode === 'walk' || mode === 'drive') {
      movement.setRoute(
        await findPreviewRoute(runtime.store, movement.getPosition()),
      );
    }
  }

  return (
    <>
      <fieldset>
        <legend>Employee</legend>
        <label>
          Movement
          <select
            onChange={({ target }) =>
              changeMovement(target.value as MovementMode)
            }
          >
            {Object.entries(MOVEMENT_LABELS).map(([value, label]) => (
              <option key={value} value={value}>
                {label}
              </option>
            ))}
          </select>
        </label>
        <label>
          App in the foreground
          <input
            type="checkbox"
            defaultChecked
            onChange={({ target }) => appState.setForeground(target.checked)}
          />
        </label>
      </fieldset>
      <PermissionControls services={services} />
      <NotificationList notifications={services.notifications} />
    </>
  );
}
