// Release builds lose the INTERNET permission that the template and libraries ask for, so Android
// itself keeps every photo on the device. Debug builds keep it, to reach Metro.
const path = require('node:path');
const { withDangerousMod, XML } = require('expo/config-plugins');

const manifest = {
  $: {
    'xmlns:android': 'http://schemas.android.com/apk/res/android',
    'xmlns:tools': 'http://schemas.android.com/tools',
  },
  'uses-permission': [
    { $: { 'android:name': 'android.permission.INTERNET', 'tools:node': 'remove' } },
  ],
};

module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = path.join(
        mod.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await XML.writeXMLAsync({ path: file, xml: { manifest } });
      return mod;
    },
  ]);
