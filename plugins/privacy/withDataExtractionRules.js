const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');
const withAndroidXmlFile = require('./withAndroidXmlFile');

const RESOURCE_NAME = 'data_extraction_rules';

/** Android applies a rule to one domain only: excluding "root" does not exclude "file". */
const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

/** From Android 12, `allowBackup="false"` no longer prevents a device-to-device transfer. */
module.exports = function withDataExtractionRules(config) {
  const rules = { exclude: DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const configWithResource = withAndroidXmlFile(config, {
    relativePath: `main/res/xml/${RESOURCE_NAME}.xml`,
    xml: { 'data-extraction-rules': { 'cloud-backup': rules, 'device-transfer': rules } },
  });

  return withAndroidManifest(configWithResource, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
};
