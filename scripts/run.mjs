import { spawn, spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const optionsWith = (env) => ({
  cwd: ROOT,
  shell: process.platform === 'win32',
  env: {
    ...process.env,
    PATH: join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...env,
  },
});

const runner =
  (output) =>
  (program, args = [], env = {}) => {
    const { status, error } = spawnSync(program, args, { ...optionsWith(env), stdio: ['inherit', output, 'inherit'] });
    if (status === 0) return;
    console.error(`Failed: ${program} ${args.join(' ')}`, error?.message ?? '');
    process.exit(status ?? 1);
  };

/** Runs a program in the project's root, and ends this process if it fails. */
export const run = runner('inherit');

/** The same for a step on the way, which keeps off standard output: `npm pack` prints its file's name there. */
export const runStep = runner(process.stderr);

/** Runs a program and collects what it prints, so that several can run at once without mixing their lines. */
export const runQuietly = (program, args) =>
  new Promise((resolve) => {
    const child = spawn(program, args, optionsWith({}));
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => (output += text));
    child.on('error', (error) => (output += error.message));
    child.on('close', (status) => resolve({ hasPassed: status === 0, output: output.trimEnd() }));
  });
