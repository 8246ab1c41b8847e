import type { MapCamera } from '@crewlight/client-core/map/camera';
import { useEffect, useImperativeHandle } from 'react';
import { Pressable, View } from 'react-native';
import type {
  BaseMapProps,
  MapMarkerProps,
  MapServices,
} from '../../src/components/map/map-services';

export interface FakeMapServices extends MapServices {
  /** While true, a map that mounts reports a failure. */
  isFailing: boolean;
  /** The cameras passed to `moveCamera`, oldest first. */
  requestedCameras: MapCamera[];
  /** One accessibility label per marker render. */
  renderedMarkerLabels: string[];
}

/**
 * Renders markers as pressables and shapes as views with test ids. A test presses
 * the map with `fireEvent.press(screen.getByTestId('base-map'), point)`.
 */
export function createFakeMapServices(): FakeMapServices {
  function BaseMap({ ref, onLoad, onFailure, children }: BaseMapProps) {
    useImperativeHandle(ref, () => ({
      moveCamera: camera => services.requestedCameras.push(camera),
    }));
    useEffect(
      () => (services.isFailing ? onFailure() : onLoad()),
      [onLoad, onFailure],
    );
    return <View testID="base-map">{children}</View>;
  }

  function Marker({ accessibilityLabel, onPress, children }: MapMarkerProps) {
    services.renderedMarkerLabels.push(accessibilityLabel);
    return (
      <Pressable
        testID="map-marker"
        accessibilityRole={onPress ? 'button' : 'image'}
        accessibilityLabel={accessibilityLabel}
        onPress={onPress}
      >
        {children}
      </Pressable>
    );
  }

  const services: FakeMapServices = {
    isAvailable: true,
    isFailing: false,
    requestedCameras: [],
    renderedMarkerLabels: [],
    BaseMap,
    Marker,
    Line: props => <View testID="map-line" {...props} />,
    Circle: props => <View testID="map-circle" {...props} />,
    Polygon: props => <View testID="map-polygon" {...props} />,
  };
  return services;
}
