import { chromium } from '@playwright/test';

import { App } from './App.mjs';
import { test as base } from './test.mjs';

/** A Chromium whose profile is on disk, so that it can be killed and started again on what had reached the disk. */
class KillableBrowser {
  #context = null;
  errors = [];

  constructor(profile, options) {
    Object.assign(this, { profile, options });
  }

  /** Starts the browser, and opens the app at a path. `prepare` gets the page before that. */
  async open(path = '/', prepare = undefined) {
    this.#context = await chromium.launchPersistentContext(this.profile, this.options);
    const [page] = this.#context.pages();
    page.on('pageerror', (error) => this.errors.push(error.message));
    await prepare?.(page);
    await page.goto(path);
    return new App(page);
  }

  /** SIGKILL to each of its processes: nothing is flushed, and no page is told. */
  async kill() {
    const session = await this.#context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = this.#context.waitForEvent('close');
    for (const { id } of processInfo) {
      try {
        process.kill(id, 'SIGKILL');
      } catch (error) {
        // It ended with its parent.
        if (error.code !== 'ESRCH') throw error;
      }
    }
    await closed;
    await this.close();
  }

  /** Kills the browser, and opens the app again. */
  async restart(path, prepare) {
    await this.kill();
    return this.open(path, prepare);
  }

  async close() {
    await this.#context?.close();
    this.#context = null;
  }
}

export { expect } from './test.mjs';

/** Adds the fixture `killable`. An uncaught error in any of its pages fails the test. */
export const test = base.extend({
  killable: async ({ origin, launchOptions }, provide, testInfo) => {
    const { viewport, hasTouch, locale, timezoneId, serviceWorkers } = testInfo.project.use;
    const options = { ...launchOptions, viewport, hasTouch, locale, timezoneId, serviceWorkers, baseURL: origin };
    const browser = new KillableBrowser(testInfo.outputPath('profile'), options);
    await provide(browser);
    await browser.close();
    base.expect(browser.errors).toEqual([]);
  },
});
