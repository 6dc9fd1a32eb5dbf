import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const runner =
  (output) =>
  (program, args = [], env = {}) => {
    const PATH = join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH;
    const { status, error } = spawnSync(program, args, {
      cwd: ROOT,
      stdio: ['inherit', output, 'inherit'],
      shell: process.platform === 'win32',
      env: { ...process.env, PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    });
    if (status === 0) return;
    console.error(`Failed: ${program} ${args.join(' ')}`, error?.message ?? '');
    process.exit(status ?? 1);
  };

/** Runs a program in the project's root, and ends this process if it fails. */
export const run = runner('inherit');

/** The same for a step on the way, which keeps off standard output: `npm pack` prints its file's name there. */
export const runStep = runner(process.stderr);
