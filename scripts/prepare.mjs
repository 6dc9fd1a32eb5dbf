// npm runs this when it packs the project, installs it from git, or installs its dependencies.
// The command in bin/ serves dist/, so a package has to carry it. A phone build on EAS does not.
import { lstatSync, mkdirSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { env, platform } = process;

// `npm install --global` from git first links the package to a temporary clone, then unpacks
// through that link and deletes the clone. A folder in the link's place keeps the package.
if (env._PACOTE_NO_PREPARE_ && env.npm_config_global === 'true') {
  const installed = join(
    env.npm_config_global_prefix,
    platform === 'win32' ? '' : 'lib',
    'node_modules',
    env.npm_package_name,
  );
  if (lstatSync(installed, { throwIfNoEntry: false })?.isSymbolicLink()) {
    unlinkSync(installed);
    mkdirSync(installed);
  }
} else if (!env.EAS_BUILD) {
  await import('./build-web.mjs');
}
