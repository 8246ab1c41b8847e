import { isPaused, type LocalShift } from './records/shift-log';
import type { PermissionStatus } from './sharing-services';

/** `blocked`: the employee chose to share, but the phone denies access to location. */
export type SharingState = 'offShift' | 'paused' | 'blocked' | 'sharing';

export function hasLocationPermission({ location }: PermissionStatus): boolean {
  return location === 'whileInUse' || location === 'always';
}

export function canLocate(permissions: PermissionStatus): boolean {
  return (
    hasLocationPermission(permissions) && permissions.isLocationServiceEnabled
  );
}

/** The systems may continue a watch in the background with less, so the app enforces this. */
export function canShareInBackground(permissions: PermissionStatus): boolean {
  return permissions.location === 'always' && permissions.canShowSharingNotice;
}

/** `permissions` is null until the first check completes. */
export function getSharingState(
  openShift: LocalShift | null,
  permissions: PermissionStatus | null,
): SharingState {
  if (!openShift) {
    return 'offShift';
  }
  if (isPaused(openShift)) {
    return 'paused';
  }
  return permissions && !canLocate(permissions) ? 'blocked' : 'sharing';
}

/** The position of the sharing switch. */
export function isSharingRequested(
  state: SharingState,
): state is 'sharing' | 'blocked' {
  return state === 'sharing' || state === 'blocked';
}
