import { expect } from '@playwright/test';

/**
 * Runs in the page. expo-sqlite keeps each database in a file of its own naming, after a header of 4,096 bytes
 * that starts with the database's name. Reads it as base64, or first writes `content` in its place.
 */
async function poolFile({ name, content, from }) {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    if (!(await (await handle.getFile()).slice(0, 40).text()).startsWith(`/${name}\0`)) continue;
    if (content === undefined)
      return new Uint8Array(await (await handle.getFile()).slice(from).arrayBuffer()).toBase64();
    const stream = await handle.createWritable({ keepExistingData: true });
    await stream.truncate(from);
    await stream.write({ type: 'write', position: from, data: Uint8Array.fromBase64(content) });
    return stream.close();
  }
  return null;
}

/** Goes to a page of the same origin that does not hold the database. */
export async function leaveApp(page) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
}

/** Its bytes, or null when there is no such database. */
export async function readDatabase(page, name = 'espresso-log.db', from = 4096) {
  const content = await page.evaluate(poolFile, { name, from });
  return content === null ? null : Buffer.from(content, 'base64');
}

/**
 * Leaves the app, and lets `change` alter a database's bytes or return others. With `from` 0 they include the
 * pool's header.
 */
export async function changeDatabase(page, change, { name = 'espresso-log.db', from = 4096 } = {}) {
  await leaveApp(page);
  const sound = await readDatabase(page, name, from);
  const bytes = change(sound) ?? sound;
  // The page that was left holds the file for a moment.
  await expect(() => page.evaluate(poolFile, { name, from, content: bytes.toString('base64') })).toPass();
  return bytes;
}

/** Deletes every database file. Call it on a page that does not hold them. */
export const removeDatabases = (page) =>
  page.evaluate(async () => (await navigator.storage.getDirectory()).removeEntry('expo-sqlite', { recursive: true }));
