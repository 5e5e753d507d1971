// Runs Notifee's own JavaScript, including its validation, over a stand-in for the native module.
import type * as ReactNative from 'react-native';

import type * as Adapter from './nativeNotifications';
import type { LocalNotification } from './types';

const NOTIFICATION: LocalNotification = {
  alertId: 'alert-1',
  organizationId: 'organization-1',
  category: 'vehicle',
  title: 'Overspeed · Bus <14>',
  body: '74 km/h, limit 60 km/h',
};
const TARGET = { alertId: 'alert-1', organizationId: 'organization-1' };
const PRESS_EVENT = { type: 1, detail: { notification: { data: TARGET } } };
const DISMISS_EVENT = { ...PRESS_EVENT, type: 0 };
const EVENT_NAME = 'app.notifee.notification-event';
const BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';

function loadAdapter(os: 'ios' | 'android') {
  jest.resetModules();
  const { AppRegistry, AppState, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual<typeof ReactNative>('react-native');
  Object.assign(Platform, { OS: os });
  AppState.currentState = 'background';
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const nativeModule = {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
    getInitialNotification: jest.fn().mockResolvedValue(null),
    requestPermission: jest.fn(),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  const adapter = jest.requireActual<typeof Adapter>('./nativeNotifications');
  adapter.registerBackgroundNotificationHandler();

  return {
    notifications: adapter.nativeNotifications,
    nativeModule,
    AppState,
    emitForegroundEvent: (event: object) => DeviceEventEmitter.emit(EVENT_NAME, event),
    emitBackgroundEvent: async (event: object) => {
      if (os === 'ios') {
        DeviceEventEmitter.emit(BACKGROUND_EVENT_NAME, event);
      } else {
        const getTask = registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME)?.[1];
        await getTask?.()(event);
      }
    },
  };
}

function flushPromises(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

describe.each(['ios', 'android'] as const)('on %s', os => {
  test.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])('maps authorization status %i to %s', async (authorizationStatus, expected) => {
    const { notifications, nativeModule } = loadAdapter(os);
    nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await notifications.requestPermission()).toBe(expected);
  });

  test('attaches the alert to the notification', async () => {
    const { notifications, nativeModule } = loadAdapter(os);

    await notifications.display(NOTIFICATION);

    expect(nativeModule.displayNotification).toHaveBeenCalledWith(
      expect.objectContaining({ id: 'alert-1', data: TARGET }),
    );
  });

  test('reports a tap in the foreground', () => {
    const { notifications, emitForegroundEvent } = loadAdapter(os);
    const handler = jest.fn();
    notifications.onPress(handler);

    emitForegroundEvent(PRESS_EVENT);

    expect(handler.mock.calls).toEqual([[TARGET]]);
  });

  test('keeps a tap in the background until the app subscribes', async () => {
    const { notifications, emitBackgroundEvent } = loadAdapter(os);
    const handler = jest.fn();
    await emitBackgroundEvent(PRESS_EVENT);

    notifications.onPress(handler);

    expect(handler.mock.calls).toEqual([[TARGET]]);
  });

  test('reports the tap that launched the app', async () => {
    const { notifications, nativeModule } = loadAdapter(os);
    const handler = jest.fn();
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    notifications.onPress(handler);
    await flushPromises();

    expect(handler.mock.calls).toEqual([[TARGET]]);
  });

  test('reports a tap once when it arrives twice', async () => {
    const { notifications, nativeModule, emitForegroundEvent } = loadAdapter(os);
    const handler = jest.fn();
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    emitForegroundEvent(PRESS_EVENT);

    notifications.onPress(handler);
    await flushPromises();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test('ignores a dismissal', () => {
    const { notifications, emitForegroundEvent } = loadAdapter(os);
    const handler = jest.fn();
    notifications.onPress(handler);

    emitForegroundEvent(DISMISS_EVENT);

    expect(handler).not.toHaveBeenCalled();
  });
});

test('uses the channel of the category on Android', async () => {
  const { notifications, nativeModule } = loadAdapter('android');

  await notifications.display(NOTIFICATION);

  expect(nativeModule.createChannel.mock.calls).toMatchObject([[{ id: 'vehicle' }]]);
  expect(nativeModule.displayNotification.mock.calls).toMatchObject([
    [
      {
        android: {
          channelId: 'vehicle',
          smallIcon: 'ic_notification',
          pressAction: { id: 'default', launchActivity: 'default' },
        },
      },
    ],
  ]);
});

test('uses a channel without a pop-up while the app is open on Android', async () => {
  const { notifications, nativeModule, AppState } = loadAdapter('android');
  AppState.currentState = 'active';

  await notifications.display(NOTIFICATION);

  expect(nativeModule.createChannel.mock.calls).toMatchObject([[{ importance: 3 }]]);
});

test('shows no system banner while the app is open on iOS', async () => {
  const { notifications, nativeModule } = loadAdapter('ios');

  await notifications.display(NOTIFICATION);

  expect(nativeModule.displayNotification.mock.calls).toMatchObject([
    [{ ios: { foregroundPresentationOptions: { alert: false, banner: false, list: true } } }],
  ]);
});

test.each([
  ['android', 'Overspeed · Bus &lt;14>'],
  ['ios', 'Overspeed · Bus <14>'],
] as const)('keeps a label as plain text on %s', async (os, title) => {
  const { notifications, nativeModule } = loadAdapter(os);

  await notifications.display(NOTIFICATION);

  expect(nativeModule.displayNotification.mock.calls).toMatchObject([[{ title }]]);
});
