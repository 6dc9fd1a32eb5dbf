// npm runs this after `npm pack`, to give the tarball a package.json of its own. The tarball holds the built app, so
// installing it must not fetch Expo, React Native and the other libraries that the app was built from.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { ROOT, runStep } from './run.mjs';

if (process.env.npm_config_dry_run === 'true') process.exit();

const { name, version, description, engines, bin, files, dependencies, bundleDependencies } = JSON.parse(
  readFileSync(join(ROOT, 'package.json'), 'utf8'),
);
const manifest = {
  name,
  version,
  description,
  private: true,
  engines,
  bin,
  files,
  dependencies: Object.fromEntries(bundleDependencies.map((bundled) => [bundled, dependencies[bundled]])),
  bundleDependencies,
};

const destination = resolve(process.env.INIT_CWD, process.env.npm_config_pack_destination ?? '.');
const unpacked = mkdtempSync(join(tmpdir(), 'espresso-pack-'));
process.on('exit', () => rmSync(unpacked, { recursive: true }));

runStep('tar', ['-xzf', join(destination, `${name}-${version}.tgz`), '-C', unpacked, '--strip-components=1']);
writeFileSync(join(unpacked, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
runStep('npm', ['pack', unpacked, '--pack-destination', destination, '--json=false', '--loglevel=error']);
