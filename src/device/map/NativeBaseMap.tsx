import type { MapCamera } from '@crewlight/client-core/map/camera';
import NetInfo from '@react-native-community/netinfo';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, {
  type MapPressEvent,
  type MapViewProps,
} from 'react-native-maps';
import type { BaseMapProps } from '../../components/map/map-services';
import { googleMapStyles } from './google-map-style';
import { MapPressContext } from './map-press-context';
import { toCamera, toPoint, toRegion } from './region';

/** Google Maps cannot fit a region when the padding leaves no area, as under an open keyboard. */
const MIN_VISIBLE_HEIGHT = 16;

/** Google Maps on Android, Apple Maps on iOS. */
export function NativeBaseMap({
  ref,
  initialCamera,
  insets,
  visibleSize,
  colorScheme,
  isInteractive,
  onCameraChange,
  onPress,
  onLoad,
  onFailure,
  children,
}: BaseMapProps) {
  const mapRef = useRef<MapView>(null);
  // Android applies initialRegion before mapPadding, so the initial camera is applied again.
  const pendingCameraRef = useRef<MapCamera | null>(initialCamera);
  const [initialRegion] = useState(() => toRegion(initialCamera, visibleSize));
  const [isReady, setIsReady] = useState(false);
  const canMoveCamera = isReady && visibleSize.height >= MIN_VISIBLE_HEIGHT;

  function moveCamera(camera: MapCamera, durationMs: number) {
    pendingCameraRef.current = canMoveCamera ? null : camera;
    if (canMoveCamera) {
      mapRef.current?.animateToRegion(
        toRegion(camera, visibleSize),
        durationMs,
      );
    }
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  const applyPendingCamera = useEffectEvent(() => {
    if (pendingCameraRef.current) {
      moveCamera(pendingCameraRef.current, 0);
    }
  });
  useEffect(() => applyPendingCamera(), [canMoveCamera]);

  async function handleMapReady() {
    // Android repeats this event when a tab's view is attached again.
    if (isReady) {
      return;
    }
    setIsReady(true);
    if (Platform.OS === 'ios') {
      // Apple Maps reports nothing about its tiles, so no connectivity counts as a failure.
      const { isConnected } = await NetInfo.fetch();
      if (isConnected === false) {
        onFailure();
      } else {
        onLoad();
      }
    }
  }

  function handlePress({ nativeEvent }: MapPressEvent) {
    if (nativeEvent.action !== 'marker-press') {
      onPress?.(toPoint(nativeEvent.coordinate));
    }
  }

  const providerProps = Platform.select<MapViewProps>({
    android: {
      customMapStyle: googleMapStyles[colorScheme],
      // Google's own dark scheme is fixed at creation and would tint the custom style.
      userInterfaceStyle: 'light',
      moveOnMarkerPress: false,
      toolbarEnabled: false,
      poiClickEnabled: false,
      onMapLoaded: onLoad,
    },
    ios: {
      mapType: 'mutedStandard',
      userInterfaceStyle: colorScheme,
      showsPointsOfInterests: false,
    },
  });

  return (
    <MapView
      {...providerProps}
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapPadding={{ ...insets, left: 0, right: 0 }}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      onMapReady={handleMapReady}
      onRegionChangeComplete={region =>
        onCameraChange(toCamera(region, visibleSize))
      }
      onPress={handlePress}
    >
      <MapPressContext value={onPress}>{children}</MapPressContext>
    </MapView>
  );
}
