// Removes the photo files that nothing names any more. Whenever it cannot be sure, it removes nothing.
import difference from 'lodash/difference';

import { selectWriteCount } from '@/redux/database/schema';
import { toUtf8 } from '@/redux/model/formats/backupFormat';
import { readWhole } from '@/redux/model/values/byteFile';
import { listPhotoFiles, removePhotoFile } from '@/redux/photos/photoFiles';
import { createPace } from '@/redux/transfer/job/progress';
import { CHANGES, COPIES, PHOTO_LISTS, SNAPSHOTS } from '@/redux/transfer/snapshots/shelves';
import { findNamesInFile, selectNames } from './namedPhotos';

/** @import { Device } from '@/redux/device/device' */
/** @import { Services, Thunk } from '@/redux/store' */

/**
 * Searching a large snapshot takes seconds, so the result is kept in a small file. Without it the search runs again.
 * @param {Device} device
 * @param {string} key
 * @param {() => Promise<string[]>} search
 * @returns {Promise<string[]>}
 */
async function remembered({ files }, key, search) {
  const known = await files
    .read(PHOTO_LISTS, key)
    .then(async (file) => JSON.parse(new TextDecoder().decode(await readWhole(file))))
    .catch(() => null);
  if (Array.isArray(known)) return known;
  const names = await search();
  await files.write(PHOTO_LISTS, key, toUtf8(JSON.stringify(names))).catch(() => {});
  return names;
}

/**
 * The files that a snapshot, a copy, a change file or a log that was set aside names.
 * @param {Services} services
 * @param {string[]} stored All the files that there are.
 */
async function findNamesOutsideLog({ database, device }, stored) {
  const pause = createPace(device)('');
  /** @type {Map<string, string[]>} */
  const lists = new Map();
  /** @param {string} key @param {() => Promise<string[]>} search */
  const add = async (key, search) => void lists.set(key, await remembered(device, key, search));

  for (const folder of [CHANGES, COPIES, SNAPSHOTS]) {
    for (const name of await device.files.list(folder)) {
      const file = await device.files.read(folder, name);
      // A change file grows, and a snapshot's own name can be as long as a name may be.
      const key = await device.sha256((addText) => addText(`${folder} ${name} ${file.size}`));
      await add(key, () => findNamesInFile(file, pause));
    }
  }
  // Where damage hides what a log names, it may be any file that is here by now.
  await database.beside((files) =>
    files.mapSetAside((sql, number) => add(`log-${number}`, () => selectNames(sql).catch(() => stored))),
  );
  for (const key of await device.files.list(PHOTO_LISTS))
    if (!lists.has(key)) await device.files.remove(PHOTO_LISTS, key);
  return [...lists.values()].flat();
}

/**
 * It changes nothing but those files, so it can be cut short at any point.
 * @returns {Thunk<Promise<boolean>>} False when the log changed meanwhile, so that it has to run again.
 */
export const removeUnusedPhotos = () => async (_dispatch, _getState, services) => {
  const { database, device } = services;
  const stored = await listPhotoFiles(device);
  if (stored.length === 0 || database.isReadOnly()) return true;
  const read = await database.enqueueQuietly(async (sql) => ({
    sql,
    writeCount: await selectWriteCount(sql),
    names: await selectNames(sql),
  }));
  const outsideLog = difference(stored, read.names);
  if (outsideLog.length === 0) return true;
  const unused = difference(outsideLog, await findNamesOutsideLog(services, stored));
  // As a job, so that no record can be written between the check and the removal.
  return database.enqueueQuietly(async (sql) => {
    if (sql !== read.sql || (await selectWriteCount(sql)) !== read.writeCount) return false;
    for (const sha256 of unused) await removePhotoFile(device, sha256);
    return true;
  });
};
