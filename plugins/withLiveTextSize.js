const {
  AndroidConfig: { Manifest },
  withAndroidManifest,
} = require('expo/config-plugins');

/** Android would otherwise build the activity anew for another text size, and close whatever is open. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: activity } = Manifest.getMainActivityOrThrow(mod.modResults);
    activity['android:configChanges'] = [
      ...new Set([...activity['android:configChanges'].split('|'), 'fontScale']),
    ].join('|');
    return mod;
  });
