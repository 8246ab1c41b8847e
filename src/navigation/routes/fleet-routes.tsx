import { View } from 'react-native';

export type FleetStackParams = {
  UnitDetail: { unitId: string };
  History: { unitId: string; range?: { from: string; to: string } };
  Route: { unitId: string };
};

export const fleetTabs = { Map: () => <View />, Units: () => <View /> };

export const fleetScreens = <></>;
