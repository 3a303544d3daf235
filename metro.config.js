const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo reads its tree-shaking switches only from the environment. They affect release bundles only.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH ??= '1';
process.env.EXPO_UNSTABLE_TREE_SHAKING ??= '1';

// Expo's default config, plus the debug ID that ties a crash report to its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
