const { cp } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const RULES = 'data_extraction_rules';

/** From Android 12, `allowBackup: false` no longer stops a transfer to another phone; these rules do. */
module.exports = function withoutAndroidBackup(config) {
  const withRulesNamed = withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return manifest;
  });
  return withDangerousMod(withRulesNamed, [
    'android',
    async (project) => {
      const folder = path.join(project.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await cp(path.join(__dirname, `${RULES}.xml`), path.join(folder, `${RULES}.xml`));
      return project;
    },
  ]);
};
