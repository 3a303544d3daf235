import * as Notifications from 'expo-notifications';
import once from 'lodash/once';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';

async function requestPermission() {
  // Android 13 shows the permission prompt only after the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Messages and alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }

  await Notifications.requestPermissionsAsync();
}

async function getDeviceToken() {
  const permission = await Notifications.getPermissionsAsync();
  if (!permission.granted) return null;

  try {
    return (await Notifications.getDevicePushTokenAsync()).data;
  } catch {
    // There is no token offline, or in a build without FCM settings. Local notifications still work.
    return null;
  }
}

async function showMessage({ title, body, url }) {
  const permission = await Notifications.getPermissionsAsync();
  if (!permission.granted) return;

  await Notifications.scheduleNotificationAsync({
    identifier: url,
    content: { title, body, data: { url } },
    // Both triggers deliver at once.
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

function onMessage(listener) {
  function handleResponse(response) {
    // Without this, the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();

    const { title, body, data } = response.notification.request.content;
    const isAppRoute = typeof data?.url === 'string' && /^\/\w/.test(data.url);
    if (isAppRoute) listener({ title, body, url: data.url });
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** @returns {import('../interfaces').Push} */
export function createPush() {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // The app registers again on each reconnect, and Android would repeat a refused prompt.
  const requestPermissionOnce = once(requestPermission);

  async function register() {
    await requestPermissionOnce();
    return getDeviceToken();
  }

  return { register, showMessage, onMessage };
}
