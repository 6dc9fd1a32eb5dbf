import { test as base, expect } from '@playwright/test';

import { serve } from '../../bin/serve.mjs';
import { TEST_BUILD } from '../../scripts/testBuild.mjs';
import { App } from './App.mjs';

export { expect };

/** Runs in the page, and counts what the database's worker has yet to answer. */
function countUnanswered() {
  window.unanswered = 0;
  window.Worker = class extends window.Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => (window.unanswered -= 1));
    }
    postMessage(...args) {
      window.unanswered += 1;
      super.postMessage(...args);
    }
  };
}

/** A test can leave a page within a millisecond of a keystroke, as no person can, so it lets the write finish. */
export async function leaveWhenStored(page) {
  await page.addInitScript(countUnanswered);
  for (const method of ['goto', 'reload']) {
    const leave = page[method].bind(page);
    page[method] = async (...args) => {
      await expect.poll(() => page.evaluate(() => window.unanswered ?? 0)).toBeLessThanOrEqual(0);
      return leave(...args);
    };
  }
}

export const test = base.extend({
  origin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, provide) => {
      const { server, url } = await serve(TEST_BUILD, 0);
      await provide(url);
      server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ origin }, provide) => provide(origin),

  /** The app, freshly installed and open on Log. An uncaught error in the page fails the test. */
  app: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await leaveWhenStored(page);
    await page.goto('/');
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});
