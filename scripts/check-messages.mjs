// Fails when a catalogue does not match the messages in the code.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, runStep } from './run.mjs';

const FOLDER = join(ROOT, 'locales');
const catalogues = () =>
  readdirSync(FOLDER)
    .map((name) => readFileSync(join(FOLDER, name), 'utf8'))
    .join();

const before = catalogues();
runStep('lingui', ['extract', '--clean']);
if (catalogues() !== before) {
  console.error('The catalogues in locales/ were out of date, and have been rewritten. Commit them.');
  process.exit(1);
}
