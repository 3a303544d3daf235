module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites imports so that a release holds only the Paper components that the app uses.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
