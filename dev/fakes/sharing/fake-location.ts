import { createEventEmitter } from '../../../src/services/event-emitter';
import type {
  DevicePosition,
  LocationService,
} from '../../../src/services/sharing/sharing-services';

export interface FakeLocation extends LocationService {
  isWatching(): boolean;
  emitPosition(
    position: Pick<DevicePosition, 'lat' | 'lon'> & Partial<DevicePosition>,
  ): void;
  emitError(): void;
}

export function createFakeLocation(): FakeLocation {
  const positions = createEventEmitter<DevicePosition>();
  const errors = createEventEmitter();
  let watchCount = 0;

  return {
    watchPosition(onPosition, onError) {
      const unsubscribers = [
        positions.subscribe(onPosition),
        errors.subscribe(onError),
      ];
      watchCount += 1;
      return () => {
        watchCount -= 1;
        unsubscribers.forEach(unsubscribe => unsubscribe());
      };
    },
    isWatching: () => watchCount > 0,
    emitPosition: position =>
      positions.emit({
        accuracyM: 8,
        speedKmh: null,
        headingDeg: null,
        measuredAtMs: Date.now(),
        ...position,
      }),
    emitError: errors.emit,
  };
}
