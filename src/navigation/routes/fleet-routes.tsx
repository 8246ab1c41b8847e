import type { HistoryRange } from '@crewlight/client-core/history/history-range';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { HistoryUnitPickerScreen } from '../../screens/history/HistoryUnitPickerScreen';
import { MapScreen } from '../../screens/map/MapScreen';
import { RouteScreen } from '../../screens/units/RouteScreen';
import { UnitDetailScreen } from '../../screens/units/UnitDetailScreen';
import { UnitListScreen } from '../../screens/units/UnitListScreen';
import { Stack } from '../navigators';

export type FleetStackParams = {
  UnitDetail: { unitId: string };
  /** Without `range`, shows today. */
  History: { unitId: string; range?: HistoryRange };
  HistoryUnitPicker: undefined;
  Route: { unitId: string };
};

export const fleetTabs = { Map: MapScreen, Units: UnitListScreen };

export const fleetScreens = (
  <>
    <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
    {/* iOS 26 swipes back from anywhere by default, which would take over the scrubber and the map. */}
    <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Route" component={RouteScreen} />
    </Stack.Group>
    <Stack.Screen
      name="HistoryUnitPicker"
      component={HistoryUnitPickerScreen}
    />
  </>
);
