import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '..', '..');

const askAutolinking = (...args) =>
  execFileSync(process.execPath, [join(ROOT, 'node_modules', 'expo', 'bin', 'autolinking'), ...args, '--json'], {
    cwd: ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });

/** The packages whose native code goes into a platform's build, as `{ name, folder }`. */
export function linkedPackages(platform) {
  const ask = (question) => JSON.parse(askAutolinking(question, '--platform', platform));
  const resolved = ask('resolve').modules.map(({ packageName }) => packageName);
  const found = ask('search');
  const community = Object.values(ask('react-native-config').dependencies).filter((each) => each.platforms[platform]);
  return [
    ...resolved.map((name) => ({ name, folder: found[name].path, duplicates: found[name].duplicates ?? [] })),
    ...community.map(({ name, root }) => ({ name, folder: root, duplicates: [] })),
  ];
}
