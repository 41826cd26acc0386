const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

function updateManifest(config) {
  config.modResults.manifest['uses-feature'] = [
    { $: { 'android:name': 'android.hardware.touchscreen', 'android:required': 'false' } },
  ];

  // Without `density`, moving the window to another display restarts the activity.
  const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(config.modResults).$;
  const configChanges = new Set([...attributes['android:configChanges'].split('|'), 'density']);
  attributes['android:configChanges'] = [...configChanges].join('|');
  return config;
}

/** Lets the app install on ChromeOS without a touchscreen and keep its state across displays. */
module.exports = function withAndroidDesktop(config) {
  return withAndroidManifest(config, updateManifest);
};
