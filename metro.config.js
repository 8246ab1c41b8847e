const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    // Vite and Playwright create short-lived directories here. Metro exits when one vanishes before it is watched.
    blockList: /[\\/](\.vite|\.vite-temp|test-results)([\\/]|$)/,
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
