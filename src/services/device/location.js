import * as Location from 'expo-location';

const POSITION_TIMEOUT_MS = 15_000;
const MAX_POSITION_AGE_MS = 10 * 60_000;

// getCurrentPositionAsync has no timeout, and can wait without end under a steel roof.
async function readPosition() {
  const recentPosition = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  if (recentPosition) return recentPosition;

  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position after ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getCurrentPosition() {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };

    const { coords } = await readPosition();
    return { status: 'found', latitude: coords.latitude, longitude: coords.longitude };
  } catch {
    return { status: 'unavailable' };
  }
}

/** @type {import('../interfaces').LocationService} */
export const location = { getCurrentPosition };
