// AsyncStorage stops at 6 MB on Android. A library of 100,000 items needs about 20 MB.
const { AndroidConfig } = require('expo/config-plugins');

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '128' }],
  'withStorageRoom',
);
