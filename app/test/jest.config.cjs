const path = require('node:path');

const app = path.resolve(__dirname, '..');

/** Renders the app as that platform does, under React Native's own preset. */
const project = (platform) => ({
  displayName: platform,
  rootDir: app,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['**/*.test.tsx'],
  resolver: require.resolve('./resolver.cjs'),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: path.join(app, 'babel.config.js'), plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  // These ship source or ES modules for React Native.
  transformIgnorePatterns: [
    'node_modules/(?!.*(react-native|@react-navigation|@gorhom|@shopify|@tanstack|redux|immer))',
  ],
});

// The phone is far from its organisation, so that nothing can lean on the phone's own zone.
process.env.TZ = 'Pacific/Honolulu';

module.exports = { testTimeout: 300_000, projects: ['ios', 'android'].map(project) };
