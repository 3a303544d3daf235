import { registerApp } from './src/registerApp';
import { createDeviceServices } from './src/services/device/createDeviceServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the origin of the Headroom server');
}

registerApp(createDeviceServices({ apiUrl, sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN }));
