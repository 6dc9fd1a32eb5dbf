// metro.config.js puts this in the place of the WebAssembly loader in expo-sqlite's worker. That worker keeps its
// databases in a pool of files, which it never adds to, and it stays broken if it once fails to take hold of them.
// A failure to load, though, is tried again at the next call: so the pool is made ready here.

// @ts-expect-error The package does not export its loader: metro.config.js resolves it.
import loadSqlite from 'expo-sqlite/web/wa-sqlite/wa-sqlite';

const POOL_FOLDER = 'expo-sqlite';

/** A file that holds no database is just its header. */
const HEADER_BYTES = 4096;

/**
 * Free files to keep: one for a new database and one for its journal, and the same again for a second recovery before
 * the next start.
 */
const FREE_FILES = 4;

/**
 * Fails while another page holds the file, or when the disk has no room for its header.
 * @param {any} file
 * @returns {Promise<boolean>} Whether it is free.
 */
async function prepareFile(file) {
  const access = await file.createSyncAccessHandle();
  try {
    if (access.getSize() < HEADER_BYTES) access.truncate(HEADER_BYTES);
    return access.getSize() === HEADER_BYTES;
  } finally {
    access.close();
  }
}

async function preparePool() {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER, { create: true });
  let [free, used] = [0, 0];
  for await (const file of /** @type {any} */ (pool).values()) {
    if (await prepareFile(file)) free += 1;
    else used += 1;
  }
  for (; free < FREE_FILES; free += 1) {
    const name = crypto.randomUUID();
    try {
      await prepareFile(await pool.getFileHandle(name, { create: true }));
    } catch (error) {
      await pool.removeEntry(name).catch(() => {});
      // On a full disk, a log that exists can still be read and exported.
      if (used > 0) return;
      throw error;
    }
  }
}

/** @param {object} options */
export default async function loadSqliteWithPool(options) {
  const pool = preparePool();
  return (await Promise.all([loadSqlite(options), pool]).finally(() => pool))[0];
}
