const { withAndroidManifest } = require('expo/config-plugins');

const ANDROID_10 = '29';

/** Only the photo picker uses the storage permissions, and only up to Android 10. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission']) {
      if (!permission['android:name'].endsWith('_EXTERNAL_STORAGE')) continue;
      permission['android:maxSdkVersion'] = ANDROID_10;
      permission['tools:replace'] = 'android:maxSdkVersion';
    }
    return mod;
  });
