import { AndroidImportance } from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { getNativeModule } from '../../../dev/testing/nativeModules';
import { createPushGateway } from './pushGateway';

jest.mock('expo', () => jest.requireActual('../../../dev/testing/nativeModules').createExpoMock());

const IS_ANDROID = Platform.OS === 'android';
const PAYLOAD = { id: 'evening-1', title: 'Strike tomorrow', body: 'ANM', path: '/strike/ab12' };
const GRANTED = { status: 'granted', canAskAgain: true };
// Android 13 and later report "denied" until the permission is granted.
const NOT_REQUESTED = { status: IS_ANDROID ? 'denied' : 'undetermined', canAskAgain: true };
const REFUSED = { status: 'denied', canAskAgain: IS_ANDROID };

let storedResponse: object | null = null;
const emitter = Object.assign(getNativeModule('ExpoNotificationsEmitter'), {
  getLastNotificationResponse: () => storedResponse,
  clearLastNotificationResponse: () => (storedResponse = null),
});
const permissions = Object.assign(getNativeModule('ExpoNotificationPermissionsModule'), {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
});
const scheduler = Object.assign(getNativeModule('ExpoNotificationScheduler'), {
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'evening-1', content: {} }],
});
const channels = Object.assign(getNativeModule('ExpoNotificationChannelManager'), {
  setNotificationChannelAsync: jest.fn(async (id, channel) => ({ id, ...channel })),
});
const push = createPushGateway();

function answerPromptWith(response: object) {
  permissions.getPermissionsAsync.mockResolvedValue(NOT_REQUESTED);
  permissions.requestPermissionsAsync.mockImplementation(async () => {
    permissions.getPermissionsAsync.mockResolvedValue(response);
    return response;
  });
}

function storeTap() {
  const { id, title, body, path } = PAYLOAD;
  const data = IS_ANDROID ? { dataString: JSON.stringify({ path }) } : { data: { path } };
  const request = { identifier: id, content: { title, body, ...data } };
  storedResponse = { notification: { request } };
  return storedResponse;
}

describe('permission', () => {
  it('is undetermined before the first prompt', async () => {
    answerPromptWith(GRANTED);

    expect(await push.getPermission()).toBe('undetermined');
  });

  it('is granted when the user accepts the prompt', async () => {
    answerPromptWith(GRANTED);

    expect(await push.register()).toBe('granted');
  });

  it('stays denied after a refusal, without a second prompt', async () => {
    answerPromptWith(REFUSED);

    expect([await push.register(), await push.register()]).toEqual(['denied', 'denied']);
    expect(permissions.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('opens the system settings', async () => {
    await push.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('schedule', () => {
  it('sets a date trigger under the id of the payload', async () => {
    const localAt = Date.now() + 3_600_000;

    await push.schedule(localAt, PAYLOAD);

    expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
      'evening-1',
      { title: 'Strike tomorrow', body: 'ANM', data: { path: '/strike/ab12' }, sound: true },
      { type: 'date', timestamp: localAt, channelId: 'strike-alerts' },
    );
  });

  it.each([
    ['null', null],
    ['an instant that has just passed', Date.now() - 1],
  ])('shows the alert immediately for %s', async (_name, localAt) => {
    await push.schedule(localAt, PAYLOAD);

    const trigger = scheduler.scheduleNotificationAsync.mock.calls[0][2];
    expect(trigger).toEqual(IS_ANDROID ? { type: 'channel', channelId: 'strike-alerts' } : null);
  });

  it('lists the ids of pending alerts', async () => {
    expect(await push.getScheduledIds()).toEqual(['evening-1']);
  });

  it('cancels an alert by id', async () => {
    await push.cancel('evening-1');

    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('evening-1');
  });

  it('shows a banner for an alert that arrives in the foreground', async () => {
    const handler = getNativeModule('ExpoNotificationsHandlerModule');
    const behavior = new Promise((resolve) => {
      handler.handleNotificationAsync = (_id: string, value: object) => resolve(value);
    });

    handler.emit('onHandleNotification', { id: '1', notification: { request: { content: {} } } });

    expect(await behavior).toMatchObject({ shouldShowBanner: true, shouldSetBadge: false });
  });
});

describe('onMessage', () => {
  const listener = jest.fn();

  it('reports a tap while the app runs', () => {
    const unsubscribe = push.onMessage(listener);
    emitter.emit('onDidReceiveNotificationResponse', storeTap());
    unsubscribe();

    expect(listener.mock.calls).toEqual([[PAYLOAD]]);
  });

  it('reports the tap that launched the app to the first subscriber only', () => {
    storeTap();

    push.onMessage(listener)();
    push.onMessage(listener)();

    expect(listener.mock.calls).toEqual([[PAYLOAD]]);
  });

  it('ignores the late event of a tap that it has reported', () => {
    const response = storeTap();

    const unsubscribe = push.onMessage(listener);
    emitter.emit('onDidReceiveNotificationResponse', response);
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

if (IS_ANDROID) {
  describe('channel', () => {
    it('is created with high importance when an alert is scheduled', async () => {
      await push.schedule(null, PAYLOAD);

      expect(channels.setNotificationChannelAsync).toHaveBeenCalledWith(
        'strike-alerts',
        expect.objectContaining({ importance: AndroidImportance.HIGH }),
      );
    });

    it('makes the permission denied when the user has turned it off', async () => {
      permissions.getPermissionsAsync.mockResolvedValue(GRANTED);
      const importance = AndroidImportance.NONE;
      channels.setNotificationChannelAsync.mockResolvedValueOnce({ importance });

      expect(await push.getPermission()).toBe('denied');
    });
  });
}
