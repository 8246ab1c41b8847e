import { DisclosureScreen } from '../../screens/my-day/DisclosureScreen';
import { MyDayScreen } from '../../screens/my-day/MyDayScreen';
import { MyHistoryScreen } from '../../screens/my-history/MyHistoryScreen';
import { Stack } from '../navigators';

export { SharingLayout } from '../../screens/my-day/SharingLayout';
export { ShiftButton } from '../../screens/my-day/ShiftButton';

export type SharingStackParams = { Disclosure: undefined };

export const sharingTabs = { MyDay: MyDayScreen, MyHistory: MyHistoryScreen };

export const sharingScreens = (
  <Stack.Screen name="Disclosure" component={DisclosureScreen} />
);
