module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // Without this plugin the app still bundles, and the bottom sheet crashes when it opens.
  plugins: ['react-native-worklets/plugin'],
};
