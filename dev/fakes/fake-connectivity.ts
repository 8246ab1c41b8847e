import type { Connectivity } from '../../src/services/app-services';
import { createEventEmitter } from '../../src/services/event-emitter';

export interface FakeConnectivity extends Connectivity {
  /** Changes what the app is told. It does not block requests. */
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEventEmitter<boolean>();
  let isCurrentlyOnline = true;
  return {
    isOnline: () => isCurrentlyOnline,
    addListener: changes.subscribe,
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}
