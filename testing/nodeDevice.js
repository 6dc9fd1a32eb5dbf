import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { appendFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { writersOn } from '@/redux/device/folderWriters';
import { fileOf } from '@/redux/model/values/byteFile';

const UNFINISHED = '.unfinished';

export async function sha256(fill) {
  const hash = createHash('sha256');
  await fill((piece) => void hash.update(piece));
  return hash.digest('hex');
}

/** Private files, in a real folder. */
function createFiles(root) {
  async function open(folder) {
    await mkdir(join(root, folder), { recursive: true });
    return join(root, folder);
  }
  async function writeWhole(folder, fill) {
    const unfinished = join(await open(folder), UNFINISHED);
    try {
      await writeFile(unfinished, '');
      const name = await fill((bytes) => appendFile(unfinished, bytes));
      if (name !== null) await rename(unfinished, join(root, folder, name));
    } finally {
      await rm(unfinished, { force: true });
    }
  }
  return {
    ...writersOn(
      writeWhole,
      // At once, or it could go on after a test has "killed" the app.
      async (folder) => rmSync(join(root, folder), { force: true, recursive: true }),
      async (folder, name, bytes) => appendFile(join(await open(folder), name), bytes),
    ),
    read: async (folder, name) => fileOf([await readFile(join(root, folder, name))]),
    list: async (folder) => (await readdir(await open(folder))).filter((name) => name !== UNFINISHED),
    remove: async (folder, name) => rm(join(root, folder, name), { force: true }),
  };
}

/** What a Map does for key-value storage, in a file of a folder. */
function storedIn(folder) {
  const path = join(folder, 'key-values.json');
  const all = () => (existsSync(path) ? JSON.parse(readFileSync(path)) : {});
  return {
    get: (key) => all()[key],
    set: (key, value) => writeFileSync(path, JSON.stringify({ ...all(), [key]: value })),
  };
}

/**
 * The device contract on Node. Pass the same `folder`, or `stored` map, again to restart the app.
 * Files that the app shares collect in `shared`.
 */
export function createNodeDevice({ folder, stored = folder ? storedIn(folder) : new Map(), shared = [] } = {}) {
  return {
    files: createFiles(folder),
    keyValues: {
      get: async (key) => JSON.parse(stored.get(key) ?? 'null'),
      set: async (key, value) => void stored.set(key, JSON.stringify(value)),
    },
    sharing: {
      async prepare(name, type, fill) {
        const pieces = [];
        await fill(async (bytes) => pieces.push(bytes));
        return { name, type, bytes: Buffer.concat(pieces) };
      },
      async share(file) {
        shared.push(file);
        return true;
      },
      eraseCopies: async () => void shared.splice(0),
    },
    sha256,
    erasePhotoCopies: async () => {},
    erasePickedCopies: async () => {},
    nextTurn: setImmediate,
    tick() {},
    newId: randomUUID,
    readLocale: () => ({ languages: ['en'], decimalMark: '.' }),
    loadCatalogue: async () => null,
  };
}
