import type { PermissionService } from './sharing-services';
import { hasLocationPermission } from './sharing-state';

/** Both systems grant background location only after foreground location. */
export async function requestSharingPermissions(
  permissions: PermissionService,
): Promise<void> {
  await permissions.requestPermission('foregroundLocation');
  if (hasLocationPermission(await permissions.getStatus())) {
    await permissions.requestPermission('notifications');
    // Last, because Android leaves the app for its settings page.
    await permissions.requestPermission('backgroundLocation');
  }
}
