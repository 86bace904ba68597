const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const { join } = require('node:path');

/**
 * Android's transfer to a new phone takes the notebook with it, unsent work included. The rules of
 * expo-secure-store, which these replace, take only shared preferences.
 */
module.exports = function withDeviceTransfer(config) {
  return withAndroidManifest(withDangerousMod(config, ['android', copyRules]), nameRules);
};

async function copyRules(mod) {
  const { projectRoot, platformProjectRoot } = mod.modRequest;
  const resources = join(platformProjectRoot, 'app/src/main/res/xml');
  await cp(join(projectRoot, 'plugins/backup-rules'), resources, { recursive: true });
  return mod;
}

function nameRules(mod) {
  const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
  attributes['android:dataExtractionRules'] = '@xml/data_extraction_rules';
  attributes['android:fullBackupContent'] = '@xml/full_backup_content';
  return mod;
}
