import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPush } from '../../src/services/device/createPush';

jest.mock('expo-notifications', () => {
  const listeners = new Set();
  let lastResponse = null;

  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => {
      lastResponse = null;
    },
    addNotificationResponseReceivedListener: (listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitResponse: (response) => {
      lastResponse = response;
      listeners.forEach((listener) => listener(response));
    },
  };
});

const MESSAGE = {
  title: 'New message',
  body: 'Open Headroom to read it.',
  url: '/conversations/a1',
};

function tapNotification({ title, body, url }) {
  const content = { title, body, data: { url } };
  jest.requireMock('expo-notifications').emitResponse({ notification: { request: { content } } });
}

beforeEach(() => {
  Notifications.clearLastNotificationResponse();
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token-1' });
});

describe('push.register', () => {
  it('returns the device token', async () => {
    expect(await createPush().register()).toBe('token-1');
  });

  it('returns null when permission is refused', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false });
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await createPush().register()).toBeNull();
  });

  it('asks for permission only on the first of two calls', async () => {
    const push = createPush();

    await push.register();
    await push.register();

    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('returns null when the build cannot get a token', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('FCM is not configured'));

    expect(await createPush().register()).toBeNull();
  });

  it('has a channel when it asks for permission, on Android only', async () => {
    let channelCount;
    Notifications.requestPermissionsAsync.mockImplementation(async () => {
      channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
      return { granted: true };
    });

    await createPush().register();

    expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
  });
});

describe('push.showMessage', () => {
  it('shows a notification at once, identified by its route', async () => {
    await createPush().showMessage(MESSAGE);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: MESSAGE.url,
      content: { title: MESSAGE.title, body: MESSAGE.body, data: { url: MESSAGE.url } },
      trigger: Platform.select({ android: { channelId: 'default' }, ios: null }),
    });
  });

  it('shows a banner while the app is in the foreground', async () => {
    createPush();

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('shows nothing without permission', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });

    await createPush().showMessage(MESSAGE);

    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});

describe('push.onMessage', () => {
  const listener = jest.fn();

  it('delivers a notification that is tapped while subscribed', () => {
    const unsubscribe = createPush().onMessage(listener);

    tapNotification(MESSAGE);
    unsubscribe();

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  it('delivers the notification that launched the app to the first subscriber only', () => {
    const push = createPush();
    tapNotification(MESSAGE);

    push.onMessage(listener)();
    push.onMessage(listener)();

    expect(listener.mock.calls).toEqual([[MESSAGE]]);
  });

  it('delivers nothing after unsubscribing', () => {
    const unsubscribe = createPush().onMessage(listener);

    unsubscribe();
    tapNotification(MESSAGE);

    expect(listener).not.toHaveBeenCalled();
  });

  it.each(['https://example.com', '//example.com', undefined])(
    'ignores a notification whose url is %s',
    (url) => {
      const unsubscribe = createPush().onMessage(listener);

      tapNotification({ ...MESSAGE, url });
      unsubscribe();

      expect(listener).not.toHaveBeenCalled();
    },
  );
});
