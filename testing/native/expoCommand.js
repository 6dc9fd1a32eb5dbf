import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..', '..');

/** Runs one of the expo package's programs, offline, and returns what it printed. */
export const runExpo = (program, args, cwd = ROOT) =>
  execFileSync(process.execPath, [join(ROOT, 'node_modules', 'expo', 'bin', program), ...args], {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });

/** The packages whose native code goes into a platform's build, as `{ name, folder }`. */
export function linkedPackages(platform) {
  const ask = (question) => JSON.parse(runExpo('autolinking', [question, '--platform', platform, '--json']));
  const resolved = ask('resolve').modules.map(({ packageName }) => packageName);
  const found = ask('search');
  const community = Object.values(ask('react-native-config').dependencies).filter((each) => each.platforms[platform]);
  return [
    ...resolved.map((name) => ({ name, folder: found[name].path, duplicates: found[name].duplicates ?? [] })),
    ...community.map(({ name, root }) => ({ name, folder: root, duplicates: [] })),
  ];
}
