import { existsSync } from 'node:fs';

import { onPath } from './chromium.cjs';
import { installFromDebian, installPackages, leaveOut } from './install.mjs';
import { run } from './run.mjs';
import { TEST_BUILD, TEST_BUILD_SETTINGS } from './testBuild.mjs';
import { buildWeb } from './webBuild.mjs';

const PLACES = [
  ...onPath(['firefox-esr', 'firefox']),
  '/Applications/Firefox.app/Contents/MacOS/firefox',
  'C:\\Program Files\\Mozilla Firefox\\firefox.exe',
];
const findFirefox = () => process.env.FIREFOX_PATH ?? PLACES.find(existsSync);

installPackages();
if (!findFirefox()) installFromDebian('firefox-esr');
const FIREFOX_PATH = findFirefox() ?? leaveOut('the main path in Firefox', 'Install it, or name it in FIREFOX_PATH.');
await buildWeb(TEST_BUILD, TEST_BUILD_SETTINGS);
run('node', ['--test-reporter=spec', 'e2e/firefox.mjs'], { FIREFOX_PATH });
