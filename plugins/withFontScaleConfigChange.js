const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Adds `fontScale` to the activity's `configChanges`. Without it, Android recreates the activity
 * when the font size changes, which closes Round entry and resets the navigation stack.
 */
module.exports = function withFontScaleConfigChange(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults).$;
    const configChanges = new Set([...attributes['android:configChanges'].split('|'), 'fontScale']);
    attributes['android:configChanges'] = [...configChanges].join('|');
    return manifestConfig;
  });
};
