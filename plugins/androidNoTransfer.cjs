// From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. There, the saved
// ids would name other photos.
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
} = require('expo/config-plugins');

const RULES = 'data_extraction_rules';
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

const nothing = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
const xml = { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } };

const withRulesFile = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = path.join(
        mod.modRequest.platformProjectRoot,
        `app/src/main/res/xml/${RULES}.xml`,
      );
      await XML.writeXMLAsync({ path: file, xml });
      return mod;
    },
  ]);

module.exports = (config) =>
  withAndroidManifest(withRulesFile(config), (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });
