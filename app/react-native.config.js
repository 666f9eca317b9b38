const { existsSync } = require('node:fs');
const path = require('node:path');

// Firebase fails the build without its settings, so it is linked only on a platform that has them.
const firebase = {
  platforms: {
    ...(!existsSync(path.join(__dirname, 'android/app/google-services.json')) && { android: null }),
    ...(!existsSync(path.join(__dirname, 'ios/GoogleService-Info.plist')) && { ios: null }),
  },
};

module.exports = {
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
    // Each platform has its own reminder library. docs/phone-apps.md says why.
    'react-native-notifications': { platforms: { android: null } },
    'react-native-notify-kit': { platforms: { ios: null } },
  },
};
