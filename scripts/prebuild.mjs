// Generates ios/ and android/ afresh. Arguments go to `expo prebuild`.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, run } from './run.mjs';

// Expo copies expo, react and react-native to `dependencies`, from where the installed command would fetch them.
const file = join(ROOT, 'package.json');
const before = readFileSync(file);
process.on('exit', () => writeFileSync(file, before));

run('expo', ['prebuild', '--clean', '--no-install', ...process.argv.slice(2)]);
