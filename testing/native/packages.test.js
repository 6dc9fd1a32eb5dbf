import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import expected from 'expo/bundledNativeModules.json';
import { satisfies } from 'semver';

import lock from '@/package-lock.json';
import { dependencies, devDependencies } from '@/package.json';
import { linkedPackages, ROOT } from './expoCommand';
import LINKED from './linkedPackages.json';

const installed = Object.entries(lock.packages)
  .filter(([path]) => path !== '')
  .map(([path, entry]) => ({ ...entry, name: path.split('node_modules/').pop() }));

const namesOf = (packages) => packages.map(({ name }) => name);
const neededBy = (name) =>
  namesOf(
    installed.filter(
      (each) => name in { ...each.dependencies, ...each.optionalDependencies, ...each.peerDependencies },
    ),
  );

const REPORTING =
  /^expo-(updates|insights|observe|app-metrics|notifications|tracking-transparency)$|analytics|telemetry|sentry|bugsnag|crashlytics|firebase|amplitude|mixpanel|posthog|datadog|appsflyer|admob|mobile-ads|fbsdk|code-push|^@segment\//;

test('no package for updates, analytics, advertising or tracking can reach the app', () => {
  // Metro would bundle a tool's package too if the app imported it, so every package counts.
  expect(namesOf(installed)).toContain('axios');
  // The one that matches is an option of the tool that writes the service worker, and nothing else needs it.
  const option = 'workbox-google-analytics';
  expect(namesOf(installed).filter((name) => REPORTING.test(name))).toEqual([option]);
  expect(neededBy(option)).toEqual(['workbox-build']);
  expect(neededBy('workbox-build')).toEqual([]);
  expect({ ...dependencies, ...devDependencies }).not.toHaveProperty(option);
});

test('Expo and the libraries with native code are in dependencies, where EAS looks for them', () => {
  expect(Object.keys(dependencies)).toEqual(expect.arrayContaining(['expo', 'react', 'react-native']));
  expect(Object.keys(devDependencies).filter((name) => Object.values(LINKED).flat().includes(name))).toEqual([]);
});

test('each package that the Expo SDK pins is installed at the version that it expects', () => {
  const pinned = installed.filter(({ name }) => name in expected);
  expect(pinned.map(({ name }) => name)).toEqual(expect.arrayContaining(['react-native', 'react-native-reanimated']));
  expect(pinned.filter(({ name, version }) => !satisfies(version, expected[name]))).toEqual([]);
});

/** Whether a package ships native code for a platform. React Native itself is not linked: it is the host. */
function hasNativeCode(name, platform) {
  if (name === 'react-native') return false;
  const folder = join(ROOT, 'node_modules', name);
  if (platform === 'android')
    return ['build.gradle', 'build.gradle.kts'].some((file) => existsSync(join(folder, 'android', file)));
  return [folder, join(folder, 'ios')].some(
    (place) => existsSync(place) && readdirSync(place).some((file) => file.endsWith('.podspec')),
  );
}

test.each(['ios', 'android'])('autolinking finds each native library once for %s', (platform) => {
  const native = Object.keys(dependencies).filter((name) => hasNativeCode(name, platform));
  expect(native).toEqual(expect.arrayContaining(['expo-sqlite', 'react-native-fs', 'react-native-image-crop-picker']));

  const linked = linkedPackages(platform);
  expect(native.filter((name) => !linked.some((each) => each.name === name))).toEqual([]);
  expect(linked.filter(({ duplicates }) => duplicates.length > 0)).toEqual([]);
  // Autolinking reads devDependencies, so a tool could bring native code into the app as well.
  expect([...new Set(namesOf(linked))].sort()).toEqual([...LINKED.both, ...LINKED[platform]].sort());
});
