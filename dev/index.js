import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { createFakeBilling } from './fakes/createFakeBilling';
import TestLoginOverlay from './test-logins/TestLoginOverlay';

// Each side is required lazily, because react-native-maps throws when it is evaluated in a browser.
const services =
  Platform.OS === 'web'
    ? require('./preview/createPreviewServices').createPreviewServices()
    : require('./createPhoneServices').createPhoneServices();

registerApp({ ...services, billing: createFakeBilling() }, TestLoginOverlay);
