import { useSyncExternalStore } from 'react';
import { useServices } from './use-runtime';

export function useIsOnline(): boolean {
  const { connectivity } = useServices();
  return useSyncExternalStore(connectivity.addListener, connectivity.isOnline);
}
