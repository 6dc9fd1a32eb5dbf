const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/**
 * react-native-image-crop-picker asks for the camera's permission, but does not declare it. Declared alone, it would
 * hide the app in the Play Store from devices without a camera.
 */
module.exports = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, ['android.permission.CAMERA']), (mod) => {
    const { manifest } = mod.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter(({ $ }) => !FEATURES.includes($['android:name'])),
      ...FEATURES.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    ];
    return mod;
  });
