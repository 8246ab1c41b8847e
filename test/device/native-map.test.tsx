import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';

// Both libraries look up their native module at import, so they are loaded after these assignments.
NativeModules.RNMapsAirModule = {};
NativeModules.RNCNetInfo = {
  // While disconnected, NetInfo sends no reachability request.
  getCurrentState: () => Promise.resolve({ isConnected: false }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { default: MapView, Marker } = jest.requireActual('react-native-maps');
const { NativeBaseMap } = jest.requireActual(
  '../../src/device/map/NativeBaseMap',
);
const { NativeMarker } = jest.requireActual(
  '../../src/device/map/NativeShapes',
);

const POINT = { lat: 50.77, lon: 6.08 };

function TestMap({ height = 400, ...props }) {
  return (
    <NativeBaseMap
      initialCamera={{ center: { lat: 52, lon: 7 }, zoom: 12 }}
      insets={{ top: 80, bottom: 24 }}
      visibleSize={{ width: 360, height }}
      colorScheme="dark"
      onFailure={jest.fn()}
      {...props}
    />
  );
}

it('reports a press on a label marker as a press on the map', async () => {
  const onPress = jest.fn();
  await renderAsync(
    <TestMap onPress={onPress}>
      <NativeMarker point={POINT} accessibilityLabel="Van 04" />
    </TestMap>,
  );
  await fireEventAsync(screen.root, 'mapReady');

  await fireEventAsync.press(screen.UNSAFE_getByType(Marker));

  expect(onPress).toHaveBeenCalledWith(POINT);
});

it('defers a camera move until the padding leaves a visible area', async () => {
  const ref = createRef();
  await renderAsync(<TestMap ref={ref} height={1} />);
  const map = screen.UNSAFE_getByType(MapView);
  const animateToRegion = jest
    .spyOn(map.instance, 'animateToRegion')
    .mockImplementation();
  await fireEventAsync(screen.root, 'mapReady');
  ref.current.moveCamera({ center: POINT, zoom: 15 }, 400);
  expect(animateToRegion).not.toHaveBeenCalled();

  await screen.rerenderAsync(<TestMap ref={ref} />);

  expect(animateToRegion.mock.calls).toMatchObject([
    [{ latitude: POINT.lat, longitude: POINT.lon }, 0],
  ]);
});
