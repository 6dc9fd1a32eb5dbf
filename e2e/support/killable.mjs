import { once } from 'node:events';

import { chromium } from '@playwright/test';

import { launchOptions } from '../../scripts/chromium.cjs';
import { App } from './App.mjs';

/** Opens the app in a browser that keeps its profile in a folder, and that `kill` ends without notice. */
export async function openKillable(profile, baseURL) {
  const context = await chromium.launchPersistentContext(profile, {
    ...launchOptions(),
    baseURL,
    viewport: { width: 390, height: 844 },
    serviceWorkers: 'block',
  });
  const [page] = context.pages();
  await page.goto('/');
  async function kill() {
    const session = await context.browser().newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closed = once(context, 'close');
    process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
    await closed;
  }
  return { app: new App(page), kill };
}
