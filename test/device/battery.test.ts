import { NativeModules } from 'react-native';

// The library looks up its native module at import, so it is loaded after this assignment.
NativeModules.RNDeviceInfo = {
  getBatteryLevelSync: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { battery } = jest.requireActual('../../src/device/battery');

it.each([
  [0.414, 41],
  [0.01, 1],
  [0, null],
  [-1, null],
])('converts the native level %d to %p', (nativeLevel, expectedPct) => {
  NativeModules.RNDeviceInfo.getBatteryLevelSync.mockReturnValue(nativeLevel);

  expect(battery.getLevelPct()).toBe(expectedPct);
});
