// Runs the readers and rules on a Hermes VM, the phones' engine, and compares the results with Node's.
import { deepStrictEqual } from 'node:assert';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { callOnHermes, callOnNode, findHermes } from './hermes.mjs';
import { installFromDebian, installPackages, leaveOut } from './install.mjs';
import { ROOT } from './run.mjs';

const SAMPLES = join(ROOT, 'testing', 'fixtures', 'samples');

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
const call = { module: 'testing/hermes/results', name: 'resultsOf', input: files };
const [expected, actual] = [await callOnNode(call), await callOnHermes(hermes, call)];
for (const name of Object.keys(expected)) deepStrictEqual({ [name]: actual[name] }, { [name]: expected[name] });
console.log(`Hermes and Node agree on the rules, and on ${Object.keys(files).length} sample files.`);
