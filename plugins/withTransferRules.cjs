const { cp } = require('node:fs/promises');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const RESOURCE_NAME = 'data_extraction_rules';

function withRulesResource(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await cp(join(__dirname, `${RESOURCE_NAME}.xml`), join(xmlDirectory, `${RESOURCE_NAME}.xml`));
      return modConfig;
    },
  ]);
}

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

/**
 * Excludes AsyncStorage from Android's device-to-device transfer, which ignores `allowBackup` since Android 12.
 * AsyncStorage holds the installation id, and two phones with the same id would issue the same report numbers.
 */
module.exports = function withTransferRules(config) {
  return withPlugins(config, [withRulesResource, withRulesAttribute]);
};
