import type { KeyValueStorage } from '../../../src/services/app-services';
import { createStoredValue } from '../../../src/services/stored-value';
import { createFakeSharingServices } from '../../fakes/sharing/fake-sharing-services';
import { startMovementSimulator } from './movement-simulator';

const DEMO_TOWN_CENTER = { lat: 52.05, lon: 7.35 };

/** `systemStorage` keeps the permissions and the position across reloads, as a phone would. */
export function createPreviewSharingServices(systemStorage: KeyValueStorage) {
  const services = createFakeSharingServices();
  const { permissions, location } = services;

  permissions.resetPrompts([
    'foregroundLocation',
    'backgroundLocation',
    'notifications',
  ]);
  const storedStatus = createStoredValue(
    systemStorage,
    'permissions',
    permissions.getCurrentStatus(),
  );
  permissions.setStatus(storedStatus.read());
  permissions.subscribe(() =>
    storedStatus.write(permissions.getCurrentStatus()),
  );

  const position = createStoredValue(
    systemStorage,
    'position',
    DEMO_TOWN_CENTER,
  );
  return { ...services, movement: startMovementSimulator(location, position) };
}
