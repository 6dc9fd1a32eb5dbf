const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ANDROID_11 = '30';
const NAMES = ['android.permission.ACCESS_COARSE_LOCATION', 'android.permission.ACCESS_FINE_LOCATION'];

/**
 * Up to Android 11, a search for Bluetooth devices needs the location permissions. The manifest of
 * react-native-ble-manager asks for them on every version, whatever its plugin is told.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => !NAMES.includes($['android:name'])),
      ...NAMES.map((name) => ({
        $: { 'android:name': name, 'android:maxSdkVersion': ANDROID_11, 'tools:replace': 'android:maxSdkVersion' },
      })),
    ];
    return mod;
  });
