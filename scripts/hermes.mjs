// Runs the project's pure modules on a Hermes VM, the phones' engine, and on Node.
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { bundleSource } from './bundleSource.cjs';
import { ROOT } from './run.mjs';

const FOLDER = join(ROOT, '.build', 'hermes');

/** The package has a VM for x64 only. Macs and Windows emulate that by themselves, and Linux through QEMU. */
export function findHermes() {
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

/** A script that prints what the function `name` of a module gives for `input`. */
const entryOf = ({ module, name, input }, print) => `
  import { ${name} } from './${module}';
  ${name}(${JSON.stringify(input)}).then(JSON.stringify, (error) => error.stack).then((text) => ${print}(text));`;

export const callOnNode = async (call) =>
  resultsOn([process.execPath], `${call.name}.cjs`, await bundleSource(entryOf(call, 'console.log')));

export const callOnHermes = async (hermes, call) =>
  resultsOn([...hermes, '-w', '-O'], `${call.name}.js`, await forHermes(entryOf(call, 'print')));
