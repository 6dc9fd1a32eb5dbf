import { once } from 'node:events';

import { chromium } from '@playwright/test';

import { launchOptions } from '../../scripts/chromium.cjs';
import { App } from './App.mjs';
import { test as base, expect } from './test.mjs';

/** Opens the app in a browser that keeps its profile in a folder, and that `kill` ends without notice. */
export async function openKillable(profile, baseURL, path = '/', prepare = undefined) {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions(),
    baseURL,
    viewport: { width: 390, height: 844 },
    serviceWorkers: 'block',
  });
  const [page] = context.pages();
  await prepare?.(page);
  await page.goto(path);
  async function kill() {
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = once(context, 'close');
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;
  }
  return { app: new App(page), kill };
}

/** Adds `killable`, whose `start(path, prepare)` kills the browser that runs, and opens the app on the same profile. */
export const test = base.extend({
  killable: async ({ origin }, provide, testInfo) => {
    const errors = [];
    let running;
    async function start(path, prepare) {
      await running?.kill();
      running = await openKillable(testInfo.outputPath('profile'), origin, path, (page) => {
        page.on('pageerror', (error) => errors.push(error.message));
        return prepare?.(page);
      });
      return running.app;
    }
    await provide({ start });
    await running?.kill();
    expect(errors).toEqual([]);
  },
});
