const path = require('node:path');

const PRIMARY_COLOR = '#047857';
const PAGE_COLOR = '#F8FAFC';
const APPLICATION_ID = 'com.headroom.app';

const { EAS_BUILD_PLATFORM, GOOGLE_MAPS_API_KEY, GOOGLE_SERVICES_FILE, SENTRY_AUTH_TOKEN } =
  process.env;

if (EAS_BUILD_PLATFORM === 'android' && !GOOGLE_MAPS_API_KEY) {
  throw new Error('GOOGLE_MAPS_API_KEY must be set: without it the Android map crashes the app');
}

/**
 * @param {{ projectRoot: string }} context Asset paths are relative to `projectRoot`, which is
 *   `dev/` when the dev project extends this config.
 */
module.exports = ({ projectRoot }) => {
  const getAssetPath = (name) =>
    `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;

  return {
    name: 'Headroom',
    slug: 'headroom',
    scheme: 'headroom',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: PAGE_COLOR,
    primaryColor: PRIMARY_COLOR,
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // The cache holds private listings and conversations.
      allowBackup: false,
      googleServicesFile: GOOGLE_SERVICES_FILE,
      adaptiveIcon: {
        backgroundColor: PRIMARY_COLOR,
        foregroundImage: getAssetPath('adaptive-icon.png'),
        monochromeImage: getAssetPath('adaptive-icon.png'),
      },
      // Libraries and the project template declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      // The generated sitemap would let a link list every route in a release.
      ['expo-router', { sitemap: false }],
      '@react-native-community/datetimepicker',
      [
        'expo-splash-screen',
        { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: PAGE_COLOR },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Headroom uses the photos that you choose for your classified ads.',
          cameraPermission: 'Headroom uses the camera to take photos for your classified ads.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Headroom uses your location to center the map and search near you. Other members never see it.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: PRIMARY_COLOR }],
      ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
      // This plugin uploads source maps during a native build, and fails the build without a token.
      ...(SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
    ],
  };
};
