import { Directory } from 'expo-file-system';

import { checkFileCount } from '@/redux/model/readers/files/fileLimits';
import { readInPlace } from './files';
import { nextTurn } from './nextTurn';

/** @import { NamedFile } from '@/redux/model/readers/files/namedFiles' */
/** @typedef {{ name: string, files: NamedFile[] }} PickedFolder */

/** The codes of iOS and of Android. */
const CANCELLED = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/**
 * On Android each fact about a file is a question to another app, so none is asked before it is needed.
 * @param {import('expo-file-system').File} file
 * @param {string} name
 * @returns {NamedFile}
 */
const named = (file, name) => ({
  name,
  get size() {
    return file.size;
  },
  get modifiedAt() {
    return file.lastModified ?? 0;
  },
  open: async () => readInPlace(file),
});

/**
 * Lets the user choose a folder, and lists its files at any depth. They are read where they are.
 * @returns {Promise<PickedFolder | null>} null when nothing was chosen.
 */
export async function pickFolder() {
  const root = await Directory.pickDirectoryAsync().catch((error) =>
    CANCELLED.includes(error.code) ? null : Promise.reject(error),
  );
  if (!root) return null;
  const files = [];
  const folders = [{ folder: root, path: '' }];
  for (const { folder, path } of folders) {
    await nextTurn();
    for (const item of folder.list()) {
      if (item instanceof Directory) folders.push({ folder: item, path: `${path}${item.name}/` });
      else files.push(named(item, path + item.name));
    }
    checkFileCount(files.length + folders.length);
  }
  // Android puts the volume before the name of a top folder, as in "primary:Backups".
  return { name: root.name.replace(/^[\w-]+:/, ''), files };
}
