import { installPackages, installSqlite } from './install.mjs';
import { run } from './run.mjs';

installPackages();
installSqlite();

const STEPS = {
  Format: ['prettier', '--check', '--log-level', 'warn', '.'],
  Lint: ['eslint', '--max-warnings', '0', '.'],
  Types: ['tsc'],
  'Unused code': ['knip'],
  Messages: ['node', 'scripts/check-messages.mjs'],
  Jest: ['jest', '--maxWorkers', '100%'],
  'iOS and Android bundles': ['node', 'scripts/bundle-phones.mjs'],
  Browser: ['node', 'scripts/test-browser.mjs'],
  // These come last, so that a "LEFT OUT" message stands at the end of the output.
  Firefox: ['node', 'scripts/test-firefox.mjs'],
  Hermes: ['node', 'scripts/test-hermes.mjs'],
};

for (const [name, [program, ...args]] of Object.entries(STEPS)) {
  console.log(`\n== ${name}`);
  run(program, args);
}
