import { useSyncExternalStore } from 'react';
import type { SharingSnapshot } from '../services/sharing/sharing-snapshot';
import { useRuntime } from './use-runtime';

export function useSharingSnapshot(): SharingSnapshot {
  const { sharing } = useRuntime();
  return useSyncExternalStore(sharing.subscribe, sharing.getSnapshot);
}
