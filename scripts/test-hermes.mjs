// Runs the readers and rules on a Hermes VM, the phones' engine, and holds the results against Node's.
import { deepStrictEqual } from 'node:assert';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { bundleSource } from './bundleSource.cjs';
import { installFromDebian, installPackages, leaveOut } from './install.mjs';
import { ROOT } from './run.mjs';

const SAMPLES = join(ROOT, 'testing', 'fixtures', 'samples');
const FOLDER = join(ROOT, '.build', 'hermes');

/** The package has a VM for x64 only. Macs and Windows emulate that by themselves, and Linux through QEMU. */
function findHermes() {
  const folder = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform] ?? '';
  const vm = join(ROOT, 'node_modules', 'hermes-engine-cli', folder, 'hermes');
  return [[vm], ['qemu-x86_64', vm]].find(
    ([program, ...args]) => spawnSync(program, [...args, '-version']).status === 0,
  );
}

/** As Metro builds it: the packages' versions for React Native, through Expo's Babel preset. */
async function forHermes(entry) {
  const code = await bundleSource(`import './testing/hermes/globals';\n${entry}`, {
    platform: 'browser',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
  });
  const { transformAsync } = await import('@babel/core');
  const presets = [['babel-preset-expo', { enableBabelRuntime: false, unstable_transformProfile: 'default' }]];
  const options = { cwd: ROOT, filename: 'bundle.js', configFile: false, sourceType: 'script', compact: true };
  return (await transformAsync(code, { ...options, presets })).code;
}

function resultsOn([program, ...args], name, code) {
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(join(FOLDER, name), code);
  const env = { ...process.env, TZ: 'Europe/Berlin' };
  const output = execFileSync(program, [...args, join(FOLDER, name)], { env, encoding: 'utf8', maxBuffer: Infinity });
  if (!output.startsWith('{')) throw new Error(`${name} failed: ${output}`);
  return JSON.parse(output);
}

installPackages();
if (!findHermes() && process.platform === 'linux') installFromDebian('qemu-user');
const hermes =
  findHermes() ?? leaveOut('the run on a Hermes VM', 'The VM needs an x64 processor, Rosetta or qemu-user.');

const files = Object.fromEntries(
  readdirSync(SAMPLES, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name))
    .map((path) => [relative(SAMPLES, path), readFileSync(path, 'base64')]),
);
const entryWith = (print) => `
  import { resultsOf } from './testing/hermes/results';
  resultsOf(${JSON.stringify(files)}).then(JSON.stringify, (error) => error.stack).then((text) => ${print}(text));`;

const expected = resultsOn([process.execPath], 'node.cjs', await bundleSource(entryWith('console.log')));
const actual = resultsOn([...hermes, '-w'], 'hermes.js', await forHermes(entryWith('print')));
for (const name of Object.keys(expected)) deepStrictEqual({ [name]: actual[name] }, { [name]: expected[name] });
console.log(`Hermes and Node agree on the rules, and on ${Object.keys(files).length} sample files.`);
