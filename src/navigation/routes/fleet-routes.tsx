import { RenameScreen } from '../../screens/admin/RenameScreen';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import { HistoryUnitPickerScreen } from '../../screens/history/HistoryUnitPickerScreen';
import { RouteScreen } from '../../screens/units/RouteScreen';
import { UnitDetailScreen } from '../../screens/units/UnitDetailScreen';
import { Stack } from '../navigators';

export const fleetScreens = (
  <>
    <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
    <Stack.Screen name="Rename" component={RenameScreen} />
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
