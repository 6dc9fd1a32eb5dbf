import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { leaveApp } from './databaseFile.mjs';

/** Runs in the page. */
async function fillStorage({ files, keyValues }) {
  for (const [key, value] of Object.entries(keyValues)) localStorage.setItem(key, value);
  for (const { folders, name, bytes } of files) {
    let folder = await navigator.storage.getDirectory();
    for (const each of folders) folder = await folder.getDirectoryHandle(each, { create: true });
    const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
    await stream.write(Uint8Array.fromBase64(bytes));
    await stream.close();
  }
}

/**
 * Gives a new browser all that a release's web build left in one. Its browser.zip holds the origin's file system under
 * storage/, localStorage, and the backup that the release exported of that log, which is returned.
 */
export async function restoreBrowser(page, release) {
  const zip = readFileSync(new URL(`../../testing/fixtures/releases/${release}/browser.zip`, import.meta.url));
  const { 'backup.json': backup, 'localStorage.json': keyValues, ...stored } = unzipSync(zip);
  const parse = (bytes) => JSON.parse(Buffer.from(bytes).toString());
  const files = Object.entries(stored).map(([path, bytes]) => ({
    folders: path.split('/').slice(1, -1),
    name: path.split('/').at(-1),
    bytes: Buffer.from(bytes).toString('base64'),
  }));
  await leaveApp(page);
  await page.evaluate(fillStorage, { files, keyValues: parse(keyValues) });
  return parse(backup);
}
