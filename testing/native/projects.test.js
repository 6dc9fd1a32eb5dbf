// Generates the Android and iOS projects as a phone build does, and reads them. This needs no phone SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { linkedPackages, ROOT } from './expoCommand';

const project = mkdtempSync(join(tmpdir(), 'espresso-native-'));
const IOS = join(project, 'ios', 'EspressoShotLogger');
const ANDROID = join(project, 'android', 'app', 'src', 'main');

const readPlist = (name) => plist.parse(readFileSync(join(IOS, name), 'utf8'));
const readManifest = async (folder) =>
  (await AndroidConfig.Manifest.readAndroidManifestAsync(join(folder, 'AndroidManifest.xml'))).manifest;
const permissionsOf = (manifest) =>
  (manifest['uses-permission'] ?? []).map(({ $ }) => ({ ...$, name: $['android:name'].split('.').pop() }));

beforeAll(() => {
  for (const name of ['package.json', 'app.config.js', 'assets', 'locales', 'plugins']) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  const template = join(ROOT, 'node_modules', 'expo', 'template.tgz');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync('npm', ['run', 'native', '--', '--template', template], { cwd: project, env, stdio: 'pipe' });
});

afterAll(() => rmSync(project, { recursive: true }));

test('generating the projects leaves package.json as it was', () => {
  expect(readFileSync(join(project, 'package.json'), 'utf8')).toBe(readFileSync(join(ROOT, 'package.json'), 'utf8'));
});
const LANGUAGES = Object.keys(require('@/locales/languages.json'));

describe('Android', () => {
  test('cloud backup and over-the-air updates are off', async () => {
    const [application] = (await readManifest(ANDROID)).application;
    expect(application.$['android:allowBackup']).toBe('false');
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
    });
  });

  test('only the needed permissions remain, counting those that libraries bring', async () => {
    const folders = linkedPackages('android')
      .map(({ folder }) => join(folder, 'android', 'src', 'main'))
      .filter((folder) => existsSync(join(folder, 'AndroidManifest.xml')));
    expect(folders.length).toBeGreaterThan(10);
    const declared = (await Promise.all([ANDROID, ...folders].map(readManifest))).flatMap(permissionsOf);
    const remaining = new Set(declared.map(({ name }) => name));
    for (const permission of declared) if (permission['tools:node'] === 'remove') remaining.delete(permission.name);

    expect([...remaining].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('the storage permissions end with Android 10, whatever a library asks for', async () => {
    const storage = permissionsOf(await readManifest(ANDROID)).filter(({ name }) => name.endsWith('STORAGE'));
    const limited = { 'android:maxSdkVersion': '29', 'tools:replace': 'android:maxSdkVersion' };
    expect(storage).toMatchObject([limited, limited]);
  });

  test('a scale needs no location after Android 11, and no phone needs Bluetooth to install the app', async () => {
    const manifest = await readManifest(ANDROID);
    const named = (end) => permissionsOf(manifest).filter(({ name }) => name.endsWith(end));
    const limited = { 'android:maxSdkVersion': '30', 'tools:replace': 'android:maxSdkVersion' };
    expect(named('LOCATION')).toMatchObject([limited, limited]);
    expect(named('SCAN')).toMatchObject([{ 'android:usesPermissionFlags': 'neverForLocation' }]);
    expect(JSON.stringify(manifest['uses-feature'] ?? [])).not.toContain('bluetooth');
  });

  test('no phone needs a camera to install the app', async () => {
    const features = (await readManifest(ANDROID))['uses-feature'].map(({ $ }) => $);
    expect(features).toContainEqual({ 'android:name': 'android.hardware.camera', 'android:required': 'false' });
  });

  test('the back button reaches the app, and the keyboard does not pan it', async () => {
    const [application] = (await readManifest(ANDROID)).application;
    expect(application.$['android:enableOnBackInvokedCallback']).toBe('false');
    expect(application.activity[0].$['android:windowSoftInputMode']).toBe('adjustResize');
  });

  test('another text size leaves the activity running', async () => {
    const [application] = (await readManifest(ANDROID)).application;
    expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['fontScale', 'orientation']),
    );
  });

  test.each([
    'res/font/bitter_700bold.ttf',
    'res/font/xml_bitter.xml',
    'res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'res/drawable-xxxhdpi/splashscreen_logo.png',
    'res/drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('the project has %s', (path) => {
    expect(existsSync(join(ANDROID, path))).toBe(true);
  });

  test('every language is declared', () => {
    const declared = readFileSync(join(ANDROID, 'res/xml/locales_config.xml'), 'utf8').match(/(?<=name=")[^"]+/g);
    expect(declared).toEqual(LANGUAGES);
  });

  test('system dialogs take the accent, in light and in dark', () => {
    const resource = (path) => readFileSync(join(ANDROID, 'res', path), 'utf8');
    expect(resource('values/styles.xml')).toContain('<item name="colorAccent">@color/accent</item>');
    expect(resource('values/colors.xml')).toContain('<color name="accent">#86400F</color>');
    expect(resource('values-night/colors.xml')).toContain('<color name="accent">#E6AE6C</color>');
  });
});

describe('iOS', () => {
  test('only the needed permissions are declared, each with its usage text', () => {
    const usages = Object.entries(readPlist('Info.plist')).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(usages)).toEqual({
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos of beans and shots'),
      NSCameraUsageDescription: expect.stringContaining('stay on this device'),
      NSBluetoothAlwaysUsageDescription: expect.stringContaining('coffee scale'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
    // The last one belongs to the development client.
    expect(readFileSync(`${IOS}.xcodeproj/project.pbxproj`, 'utf8')).toContain('Strip Local Network Keys for Release');
  });

  test('every language is declared, with permission texts of its own', () => {
    expect(readPlist('Info.plist').CFBundleLocalizations).toEqual(LANGUAGES);
    const texts = LANGUAGES.flatMap((language) =>
      readFileSync(join(IOS, `Supporting/${language}.lproj/InfoPlist.strings`), 'utf8').match(/UsageDescription.*/g),
    );
    expect(new Set(texts).size).toBe(3 * LANGUAGES.length);
  });

  test('nothing goes to iCloud, shows in Files, runs in the background or travels unencrypted', () => {
    const info = readPlist('Info.plist');
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    expect([info.UIFileSharingEnabled, info.UIBackgroundModes]).toEqual([undefined, undefined]);
    expect(readPlist('EspressoShotLogger.entitlements')).toEqual({});
    expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test('the privacy manifest declares feedback, no tracking, and the reasons for restricted APIs', () => {
    const privacy = readPlist('PrivacyInfo.xcprivacy');
    expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
    expect(privacy.NSPrivacyCollectedDataTypes).toMatchObject(
      Array(4).fill({ NSPrivacyCollectedDataTypeTracking: false }),
    );
    const categories = privacy.NSPrivacyAccessedAPITypes.map((type) => type.NSPrivacyAccessedAPIType.slice(28));
    expect(categories.sort()).toEqual(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults']);
  });

  test('the app uses the scene life cycle, and has its fonts, icon and splash', () => {
    const info = readPlist('Info.plist');
    expect(info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
    expect(info.UIAppFonts.sort()).toEqual(['Bitter_700Bold.ttf', 'MaterialDesignIcons.ttf']);
    for (const picture of ['AppIcon.appiconset/App-Icon-1024x1024@1x', 'SplashScreenLogo.imageset/dark_image@3x']) {
      expect(existsSync(join(IOS, 'Images.xcassets', `${picture}.png`))).toBe(true);
    }
  });
});
