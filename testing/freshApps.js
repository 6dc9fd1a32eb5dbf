import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startApp } from './dataApp';

/** Call it at the top of a test file. What it starts is closed and removed after each test. */
export function freshApps() {
  const [apps, folders] = [[], []];
  afterEach(() => {
    for (const app of apps.splice(0)) app.close();
    for (const folder of folders.splice(0)) rmSync(folder, { recursive: true });
  });

  function newFolder() {
    folders.push(mkdtempSync(join(tmpdir(), 'espresso-data-')));
    return folders.at(-1);
  }
  async function openApp(records, folder = newFolder(), onCall = undefined) {
    apps.push(await startApp(folder, records, onCall));
    return apps.at(-1);
  }
  return { newFolder, openApp };
}
