const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches a file with its inlined settings, so a release could inherit the test store from an
// earlier build.
config.cacheVersion = `test-store:${process.env.EXPO_PUBLIC_TEST_STORE === '1'}`;

module.exports = config;
