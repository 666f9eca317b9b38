const reactNative = require('@react-native/jest-preset/jest/resolver');
const reanimated = require('react-native-reanimated/jest/resolver');

// The sheet's built entry has its worklets compiled away, so load its source, as Metro does.
const packageFilter = (manifest) =>
  manifest.name === '@gorhom/bottom-sheet' ? { ...manifest, main: manifest['react-native'] } : manifest;

/** Jest takes one resolver, and React Native and Reanimated each bring their own. */
module.exports = (request, options) =>
  reanimated(request, {
    ...options,
    defaultResolver: (name, changed) =>
      reactNative(name, { ...changed, packageFilter, defaultResolver: options.defaultResolver }),
  });
