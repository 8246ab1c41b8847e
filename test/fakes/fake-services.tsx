import { View } from 'react-native';
import { createFakeConnectivity } from '../../dev/fakes/fake-connectivity';
import {
  createFakeSecureStorage,
  createMemoryStorage,
} from '../../dev/fakes/fake-storage';
import { createFakeSharingServices } from '../../dev/fakes/sharing/fake-sharing-services';
import type {
  AppServices,
  DateTimePickerProps,
} from '../../src/services/app-services';
import { createFakeMapServices } from './fake-map-services';

/** A test answers it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker({ title }: DateTimePickerProps) {
  return <View testID="date-time-picker" aria-label={title} />;
}

export function createFakeServices(serverUrl: string) {
  return {
    ...createFakeSharingServices(),
    serverUrl,
    secureStorage: createFakeSecureStorage(createMemoryStorage()),
    keyValueStorage: createMemoryStorage(),
    connectivity: createFakeConnectivity(),
    crashReporter: { recordError: jest.fn() },
    locale: { getLanguageTags: () => ['en-IE'], usesMetricSystem: () => true },
    splashScreen: { hide: jest.fn().mockResolvedValue(undefined) },
    externalApps: {
      shareText: jest.fn().mockResolvedValue(undefined),
      openUrl: jest.fn().mockResolvedValue(undefined),
    },
    map: createFakeMapServices(),
    DateTimePicker: FakeDateTimePicker,
  } satisfies AppServices;
}
