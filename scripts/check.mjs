// The quick check for daily work: format, lint, types and most of Jest, side by side.
import { installPackages, installSqlite } from './install.mjs';
import { runQuietly } from './run.mjs';

installPackages();
installSqlite();

/** These try hundreds of random or damaged cases, or lay out every route, and take most of Jest's time. */
const LONG_SUITES = [
  'damage.test',
  'everyRoute.phone',
  'importProperties',
  'leftRows',
  'logging.test',
  'manyDevices',
  'openFile.test',
  'scale.phone',
  'sheetsAgain',
  'tagsOnTwoDevices',
  'workbookCells',
];

// ESLint's cache skips a file that has not changed, even if one that it imports has. `npm test` uses no such cache.
const STEPS = {
  Format: ['prettier', '--check', '--log-level', 'warn', '--cache', '--cache-location', '.build/check/prettier', '.'],
  Lint: ['eslint', '--max-warnings', '0', '--cache', '--cache-location', '.build/check/eslint', '.'],
  Types: ['tsc', '--incremental', '--tsBuildInfoFile', '.build/check/tsc'],
  Jest: ['jest', `^(?!.*(${LONG_SUITES.join('|')}))`, '--maxWorkers', '100%', '--selectProjects', 'node', 'ios'],
};

const start = Date.now();
await Promise.all(
  Object.entries(STEPS).map(async ([name, [program, ...args]]) => {
    const { hasPassed, output } = await runQuietly(program, args);
    console.log(`== ${name} ${hasPassed ? 'passed' : 'FAILED'} after ${Math.round((Date.now() - start) / 1000)} s`);
    if (output) console.log(output);
    if (!hasPassed) process.exitCode = 1;
  }),
);
