// The command, as npm packs and installs it.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { serve } from '../bin/serve.mjs';
import { replaceBuild } from '../scripts/replaceBuild.mjs';
import { ROOT } from '../scripts/run.mjs';
import { TEST_BUILD } from '../scripts/testBuild.mjs';
import { App } from './support/App.mjs';
import { stop } from './support/site.mjs';
import { expect, test } from './support/test.mjs';

const run = promisify(execFile);
const readJson = async (name) => JSON.parse(await readFile(join(ROOT, name), 'utf8'));

/** Packs a copy of the project, whose dist/ also holds a file of an earlier build. Returns the tarball's path. */
async function pack(folder) {
  await mkdir(join(folder, 'dist'), { recursive: true });
  await writeFile(join(folder, 'dist', 'earlier.js'), '');
  // The tests' own folder keeps the files of earlier builds too, which a new build does not have.
  const earlier = (await readFile(join(TEST_BUILD, '.npmignore'), 'utf8')).split('\n').filter(Boolean);
  const isCurrent = (path) => !earlier.some((name) => path === join(TEST_BUILD, name));
  await cp(TEST_BUILD, join(folder, 'next'), { recursive: true, filter: isCurrent });
  replaceBuild(join(folder, 'dist'), join(folder, 'next'));

  const { packages } = await readJson('package-lock.json');
  const bundled = Object.keys(packages).filter((path) => packages[path].inBundle);
  for (const path of ['bin', 'scripts', ...bundled])
    await cp(join(ROOT, path), join(folder, path), { recursive: true });
  // Its prepare script would build once more.
  const manifest = await readJson('package.json');
  delete manifest.scripts.prepare;
  await writeFile(join(folder, 'package.json'), JSON.stringify(manifest));
  return join(folder, (await run('npm', ['pack', '--silent'], { cwd: folder })).stdout.trim());
}

test('the installed command is small, serves the app, and refuses a busy port', async ({ page }) => {
  const prefix = test.info().outputPath('prefix');
  const tarball = await pack(test.info().outputPath('package'));
  const cache = test.info().outputPath('cache');
  await run('npm', ['install', '--global', '--offline', '--cache', cache, '--prefix', prefix, tarball]);

  const files = await readdir(prefix, { recursive: true });
  const sizes = await Promise.all(files.map(async (path) => (await stat(join(prefix, path))).size));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(20e6);
  expect(files.filter((path) => path.endsWith('earlier.js'))).toEqual([]);

  const command = join(prefix, 'bin', 'espresso-shot-logger');
  const failure = (...args) => run(command, args).catch(({ code, stderr }) => `${code}: ${stderr}`);
  expect((await run(command, ['--help'])).stdout).toContain('--port PORT');
  expect(await failure('--port', 'abc')).toMatch(/^1: The port must be a number/);
  const other = await serve(TEST_BUILD, 0);
  const { port } = new URL(other.url);
  expect(await failure('--port', port)).toContain(`1: Port ${port} is in use`);
  await stop(other.server);

  const child = spawn(command, ['--port', port]);
  try {
    const [line] = await once(child.stdout, 'data');
    await page.goto(/http\S+/.exec(line)[0]);
    const app = new App(page);
    await app.addBean();
    await app.openNewShot({ Dose: 18, Yield: 36 });
    await expect(app.text('1:2.00')).toBeVisible();
  } finally {
    child.kill();
  }
});
