const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_CONFIG_PATHS = {
  android: 'android/app/google-services.json',
  ios: 'ios/GoogleService-Info.plist',
};

// Firebase fails the build or the start without its configuration file.
// A null platform turns autolinking off.
const platforms = Object.fromEntries(
  Object.entries(FIREBASE_CONFIG_PATHS)
    .filter(([, configPath]) => !existsSync(path.join(__dirname, configPath)))
    .map(([platform]) => [platform, null]),
);

module.exports = {
  dependencies: {
    '@react-native-firebase/app': { platforms },
    '@react-native-firebase/crashlytics': { platforms },
  },
};
