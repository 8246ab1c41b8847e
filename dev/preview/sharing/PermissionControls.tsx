import { useSyncExternalStore } from 'react';
import type { PermissionStatus } from '../../../src/services/sharing/sharing-services';
import type { FakeSharingServices } from '../../fakes/sharing/fake-sharing-services';

const LOCATION_LABELS: Record<PermissionStatus['location'], string> = {
  undetermined: 'Not asked yet',
  denied: 'Denied',
  whileInUse: 'While in use',
  always: 'All the time',
};

const FLAG_LABELS = [
  ['isLocationPrecise', 'Precise location'],
  ['isLocationServiceEnabled', 'Location services'],
  ['isBatteryOptimized', 'Battery optimisation'],
] as const;

export function PermissionControls({
  services: { permissions, appState },
}: {
  services: FakeSharingServices;
}) {
  const status = useSyncExternalStore(
    permissions.subscribe,
    permissions.getCurrentStatus,
  );

  function changeStatus(changes: Partial<PermissionStatus>) {
    permissions.setStatus(changes);
    // A phone reports the return from its settings.
    appState.setForeground(appState.isForeground());
  }

  return (
    <fieldset>
      <legend>System settings</legend>
      <label>
        Location permission
        <select
          value={status.location}
          onChange={({ target }) =>
            changeStatus({
              location: target.value as PermissionStatus['location'],
            })
          }
        >
          {Object.entries(LOCATION_LABELS).map(([value, label]) => (
            <option key={value} value={value}>
              {label}
            </option>
          ))}
        </select>
      </label>
      {FLAG_LABELS.map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            checked={status[name]}
            onChange={({ target }) => changeStatus({ [name]: target.checked })}
          />
        </label>
      ))}
      <label>
        Notifications
        <input
          type="checkbox"
          checked={status.areNotificationsEnabled}
          onChange={({ target: { checked } }) =>
            changeStatus({
              areNotificationsEnabled: checked,
              canShowSharingNotice: checked,
            })
          }
        />
      </label>
    </fieldset>
  );
}
