import { createFakeBilling } from '../../dev/fakes/createFakeBilling';
import { createFakePush } from '../../dev/fakes/createFakePush';
import FakeDatePicker from './FakeDatePicker';
import FakeMapView from './FakeMapView';

function createFakeSecureStorage() {
  const values = new Map();

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
}

/**
 * Fresh fakes of every service. Location is refused and the photo picker is cancelled, until a test
 * sets another result with `mockResolvedValue`.
 *
 * @param {Partial<import('../../src/services/interfaces').Services>} [overrides]
 */
export function createFakeServices(overrides) {
  return {
    apiUrl: 'http://api.test',
    secureStorage: createFakeSecureStorage(),
    MapView: FakeMapView,
    DatePicker: FakeDatePicker,
    location: { getCurrentPosition: jest.fn(async () => ({ status: 'denied' })) },
    photoPicker: { pickPhotos: jest.fn(async () => ({ status: 'cancelled' })) },
    push: createFakePush(),
    billing: createFakeBilling(),
    crashReporter: { captureException: jest.fn() },
    ...overrides,
  };
}
