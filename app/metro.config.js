const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's dev server calls this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../domain', '../node_modules'].map((folder) => path.resolve(__dirname, folder)),
});
