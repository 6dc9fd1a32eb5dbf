const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const onPath = (names) =>
  process.env.PATH.split(delimiter).flatMap((folder) => names.map((name) => join(folder, name)));

/** The browser that CHROMIUM_PATH names, one on PATH, or Playwright's own. Undefined when there is none. */
function findChromium() {
  const playwrights = require('@playwright/test').chromium.executablePath();
  return process.env.CHROMIUM_PATH ?? [...onPath(NAMES), playwrights].find(existsSync);
}

const launchOptions = () => ({ executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] });

module.exports = { findChromium, launchOptions, onPath };
