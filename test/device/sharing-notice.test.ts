import { NativeModules, Platform } from 'react-native';

// The library looks up its native module at import, so it is loaded after this assignment.
NativeModules.NotifeeApiModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitialNotification: async () => null,
  createChannel: async () => {},
  displayNotification: jest.fn(async () => {}),
};
jest.replaceProperty(Platform, 'OS', 'android');
const { default: notifee, EventType } = jest.requireActual(
  '@notifee/react-native',
);
const { createNotificationService } = jest.requireActual(
  '../../src/device/notifications/notification-service',
);

const { displayNotification } = NativeModules.NotifeeApiModule;
const onBackgroundEvent = jest.spyOn(notifee, 'onBackgroundEvent');

const NOTICE = {
  title: 'Sharing your location',
  body: 'Visible to your managers',
  stopLabel: 'Stop shift',
  channelName: 'Location sharing',
};

async function emitBackgroundEvent(type, detail) {
  const [handleEvent] = onBackgroundEvent.mock.lastCall;
  await handleEvent({ type, detail });
}

beforeEach(() => displayNotification.mockClear());

it.each([
  ['DISMISSED', { notification: { id: 'sharing-notice' } }],
  ['CHANNEL_BLOCKED', { blocked: false }],
  ['APP_BLOCKED', { blocked: false }],
])('posts the notice again after a %s event', async (typeName, detail) => {
  await createNotificationService().showSharingNotice(NOTICE);

  await emitBackgroundEvent(EventType[typeName], detail);

  expect(displayNotification).toHaveBeenCalledTimes(2);
});

it('posts no notice when a channel is unblocked off shift', async () => {
  createNotificationService();

  await emitBackgroundEvent(EventType.CHANNEL_BLOCKED, { blocked: false });

  expect(displayNotification).not.toHaveBeenCalled();
});
