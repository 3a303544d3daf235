import mapValues from 'lodash-es/mapValues.js';
import { contract } from '../contract.js';

const DEFAULT_SETTINGS = mapValues(
  contract.components.schemas.NotificationSettings.properties,
  () => true,
);

/** Every setting is on until the user turns it off. */
export function getNotificationSettings(user) {
  return { ...DEFAULT_SETTINGS, ...user.notificationSettings };
}
