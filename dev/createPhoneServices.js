import Constants from 'expo-constants';

import { createDeviceServices } from '../src/services/device/createDeviceServices';
import { getDevApiUrl } from './getDevApiUrl';

export function createPhoneServices() {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return createDeviceServices({ apiUrl: getDevApiUrl(hostname) });
}
