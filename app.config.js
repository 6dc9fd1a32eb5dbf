const LANGUAGES = Object.keys(require('./locales/languages.json'));
const PERMISSION_TEXTS = require('./locales/permissions.json');

const SLAB = './node_modules/@expo-google-fonts/bitter/700Bold/Bitter_700Bold.ttf';

/** The stores know the app by this. Set it to a domain of your own before the first release. */
const APP_ID = 'app.espressoshotlogger';

const KRAFT = '#EADCC3';
const DARK_KRAFT = '#1A130E';

/** Feedback is the only data that leaves the phone. It can carry an e-mail address, so it counts as linked. */
const sentAsFeedback = (type) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const accessedApi = (category, reasons) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

module.exports = {
  name: 'Espresso Shot Logger',
  slug: 'espresso-shot-logger',
  scheme: 'espresso-shot-logger',
  version: require('./package.json').version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: PERMISSION_TEXTS[language] }])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...PERMISSION_TEXTS.en,
      RCTAsyncStorageExcludeFromBackup: true,
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: ['CustomerSupport', 'EmailAddress', 'PhotosorVideos', 'OtherDiagnosticData'].map(
        sentAsFeedback,
      ),
      NSPrivacyAccessedAPITypes: [
        accessedApi('UserDefaults', ['CA92.1']),
        accessedApi('FileTimestamp', ['C617.1', '3B52.1']),
        accessedApi('SystemBootTime', ['35F9.1']),
        accessedApi('DiskSpace', ['E174.1']),
      ],
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: KRAFT,
    },
  },
  web: { output: 'single', bundler: 'metro' },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { root: './src/navigations', sitemap: false }],
    [
      'expo-font',
      {
        ios: { fonts: [SLAB] },
        android: { fonts: [{ fontFamily: 'Bitter', fontDefinitions: [{ path: SLAB, weight: 700 }] }] },
      },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    '@react-native-vector-icons/material-design-icons',
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        // Android cuts its splash to a circle of 192 dp.
        imageWidth: 180,
        image: './assets/splash-light.png',
        backgroundColor: KRAFT,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_KRAFT },
      },
    ],
    ['react-native-ble-manager', { neverForLocation: true }],
    './plugins/withAndroidAccent',
    './plugins/withLiveTextSize',
    './plugins/withLocationUpToAndroid11',
    './plugins/withOptionalCamera',
    './plugins/withStorageUpToAndroid10',
  ],
};
