const fs = require('node:fs/promises');

const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

/**
 * Excludes all app data from Android backups. From Android 12, allowBackup="false" alone leaves
 * device-to-device transfer enabled.
 */
module.exports = function withBackupExclusion(config) {
  const configWithRules = withAndroidSourceFile(config, {
    relativePath: 'res/xml/data_extraction_rules.xml',
    getContent: () => fs.readFile(require.resolve('./android/data_extraction_rules.xml')),
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};
