import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

import { trimFonts } from './fonts.mjs';
import { replaceBuild, STAMP } from './replaceBuild.mjs';
import { ROOT, runStep } from './run.mjs';
import { addServiceWorker } from './serviceWorker.mjs';

export const DIST = join(ROOT, 'dist');

const INPUTS =
  /^(src|public|assets|locales|scripts|index(\.web)?\.js|(package(-lock)?|tsconfig)\.json|(app|babel|lingui|metro)\.config\.js|\.env.*)$/;

/**
 * Without live bindings, a module that is imported by its default export also runs only on first use, and the bundle is
 * a tenth smaller. No module of the web build changes an export after it has run.
 */
const PLAIN_IMPORTS = { EXPO_UNSTABLE_LIVE_BINDINGS: 'false' };

const filesIn = (path) =>
  statSync(path).isDirectory() ? readdirSync(path).flatMap((name) => filesIn(join(path, name))) : [path];

/** A digest of everything that goes into a build. */
function fingerprint(env) {
  const settings = Object.entries({ ...process.env, ...env }).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort()));
  const files = readdirSync(ROOT)
    .filter((name) => INPUTS.test(name))
    .flatMap((name) => filesIn(join(ROOT, name)));
  for (const file of files) if (!file.endsWith('.test.js')) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Writes the production web build to a folder, unless the one there is up to date. */
export async function buildWeb(folder, env = {}) {
  await trimFonts();
  const stampFile = join(folder, STAMP);
  const stamp = fingerprint(env);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

  // Expo empties its output folder first, and a server may be serving this one.
  mkdirSync(join(ROOT, '.build'), { recursive: true });
  const next = mkdtempSync(join(ROOT, '.build', 'next-'));
  process.on('exit', () => rmSync(next, { recursive: true, force: true }));
  runStep('expo', ['export', '--platform', 'web', '--output-dir', next], { ...PLAIN_IMPORTS, ...env });
  await addServiceWorker(next);
  writeFileSync(join(next, STAMP), stamp);
  replaceBuild(folder, next);
  console.error(`Moved to: ${folder}`);
}
