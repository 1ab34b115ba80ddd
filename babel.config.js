module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites imports from react-native-paper so that unused components stay out of the bundle.
    plugins: ['react-native-paper/babel'],
  };
};
