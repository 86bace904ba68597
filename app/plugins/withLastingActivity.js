const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Text size, display size and bold text. */
const handledChanges = ['fontScale', 'density', 'fontWeightAdjustment'];

/**
 * Android recreates an Activity for each change that it does not declare, and the camera and the
 * gallery then fail until the app restarts: https://github.com/expo/expo/issues/50386
 */
module.exports = function withLastingActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const changes = new Set([...attributes['android:configChanges'].split('|'), ...handledChanges]);
    attributes['android:configChanges'] = [...changes].join('|');
    return mod;
  });
};
