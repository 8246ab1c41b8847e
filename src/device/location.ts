import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type {
  DevicePosition,
  LocationService,
} from '../services/sharing/sharing-services';

const KMH_PER_METER_PER_SECOND = 3.6;

/** With a distance filter a stationary phone reports nothing, so the sampler applies the distance rule. */
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: 5_000,
  fastestInterval: 2_000,
};

function toDevicePosition({
  coords: { latitude, longitude, accuracy, speed, heading },
  timestamp,
}: GeolocationResponse): DevicePosition {
  // An unknown speed or heading is negative on iOS and 0 on Android.
  return {
    lat: latitude,
    lon: longitude,
    accuracyM: accuracy,
    speedKmh: speed && speed > 0 ? speed * KMH_PER_METER_PER_SECOND : null,
    headingDeg: heading && heading > 0 ? heading : null,
    measuredAtMs: Math.round(timestamp),
  };
}

export function createLocationService(): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
    enableBackgroundLocationUpdates: true,
  });

  return {
    watchPosition(onPosition, onError) {
      const watchId = Geolocation.watchPosition(
        response => {
          // iOS marks an invalid coordinate with a negative accuracy.
          if (response.coords.accuracy >= 0) {
            onPosition(toDevicePosition(response));
          }
        },
        onError,
        WATCH_OPTIONS,
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}
