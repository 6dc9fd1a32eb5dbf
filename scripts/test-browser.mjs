// The browser tests alone. Arguments go to Playwright.
import { installChromium, installDbus, installJapaneseFont, installPackages } from './install.mjs';
import { run } from './run.mjs';
import { TEST_BUILD, TEST_BUILD_SETTINGS } from './testBuild.mjs';
import { buildWeb } from './webBuild.mjs';

installPackages();
installChromium();
installDbus();
installJapaneseFont();
await buildWeb(TEST_BUILD, TEST_BUILD_SETTINGS);
run('playwright', ['test', ...process.argv.slice(2)]);
