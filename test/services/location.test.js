import * as Location from 'expo-location';

import { location } from '../../src/services/device/location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const AMES = { latitude: 42.03, longitude: -93.62 };
const BOONE = { latitude: 42.06, longitude: -93.88 };

beforeEach(() => {
  jest.useFakeTimers();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { ...AMES, altitude: 290 } });
});

describe('location.getCurrentPosition', () => {
  it('returns the coordinates of a new fix', async () => {
    expect(await location.getCurrentPosition()).toEqual({ status: 'found', ...AMES });
  });

  it('prefers a recent position to a new fix', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValue({ coords: BOONE });

    expect(await location.getCurrentPosition()).toEqual({ status: 'found', ...BOONE });
  });

  it('returns denied when permission is refused', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await location.getCurrentPosition()).toEqual({ status: 'denied' });
  });

  it('returns unavailable when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));

    expect(await location.getCurrentPosition()).toEqual({ status: 'unavailable' });
  });

  it('returns unavailable when no fix arrives before the timeout', async () => {
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const result = location.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await result).toEqual({ status: 'unavailable' });
  });
});
