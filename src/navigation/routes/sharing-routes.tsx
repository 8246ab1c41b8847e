import { DisclosureScreen } from '../../screens/my-day/DisclosureScreen';
import { Stack } from '../navigators';

export const sharingScreens = (
  <Stack.Screen name="Disclosure" component={DisclosureScreen} />
);
