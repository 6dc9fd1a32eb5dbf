// Bundles the app for iOS and Android, which catches imports that only the web accepts. It needs no phone SDK.
import { join } from 'node:path';

import { ROOT, run } from './run.mjs';

// The Hermes compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const folder = join(ROOT, '.build', 'phones');
run('expo', ['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...bytecode]);
