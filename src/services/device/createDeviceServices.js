import { billing } from './billing';
import { createCrashReporter } from './createCrashReporter';
import { createPush } from './createPush';
import DatePicker from './DatePicker';
import { location } from './location';
import MapView from './MapView';
import { photoPicker } from './photoPicker';
import { secureStorage } from './secureStorage';

/**
 * @param {{ apiUrl: string, sentryDsn?: string }} settings
 * @returns {import('../interfaces').Services}
 */
export function createDeviceServices({ apiUrl, sentryDsn }) {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    crashReporter: createCrashReporter(sentryDsn),
    secureStorage,
    MapView,
    DatePicker,
    location,
    photoPicker,
    push: createPush(),
    billing,
  };
}
