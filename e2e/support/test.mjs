import { test as base, expect } from '@playwright/test';

import { serve } from '../../bin/serve.mjs';
import { TEST_BUILD } from '../../scripts/testBuild.mjs';
import { App } from './App.mjs';

export { expect };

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
    await page.goto('/');
    await provide(new App(page));
    expect(errors).toEqual([]);
  },
});
