const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo reads its tree-shaking switches only from the environment. They affect release bundles only.
process.env.EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH ??= '1';
process.env.EXPO_UNSTABLE_TREE_SHAKING ??= '1';
// Live bindings add a getter for every export, about 0.5 MB of bytecode. Only an import cycle or a
// reassigned export needs them, so launch a release build after upgrading a library.
process.env.EXPO_UNSTABLE_LIVE_BINDINGS ??= '0';

// Expo's default config, plus the debug ID that ties a crash report to its source map.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
