// The log as it was last saved, from the files outside its database: the newest copy, and the changes since.
import { t } from '@lingui/core/macro';

import { COPIED_TABLES, keyOf } from '@/redux/database/uncopiedRows';
import { isAutomatic } from '@/redux/model/formats/snapshots';
import { problemOf } from '@/redux/model/problems/errors';
import { eachText } from '@/redux/model/readers/files/fileText';
import { ENTITIES } from '@/redux/model/records/records';
import { validateRecord } from '@/redux/model/records/validation';
import { readChangeFile } from '@/redux/transfer/snapshots/changeFiles';
import { COPIES, listChangeFiles, listSaved, readSnapshot, SNAPSHOTS } from '@/redux/transfer/snapshots/shelves';
import { openSnapshot } from '@/redux/transfer/snapshots/snapshotFiles';

/** @import { ChangedRows } from '@/redux/database/uncopiedRows' */
/** @import { JobContext } from '@/redux/transfer/snapshots/snapshotFiles' */
/** @typedef {Awaited<ReturnType<typeof openLastSaved>>} LastSaved */
/** @typedef {Record<string, Map<string, Record<string, any> | null>>} LatestRows By table and key. A deleted row is null. */

/**
 * The newest copy or snapshot that is intact, and the serial of the first change file that it may lack.
 * @param {JobContext} context
 */
async function openNewest(context) {
  const all = await listSaved(context.device, COPIES, SNAPSHOTS);
  for (const [index, saved] of all.entries()) {
    try {
      const opened = await openSnapshot(await readSnapshot(context.device, saved), context);
      // A snapshot starts no change file. Applying a change that it holds already does no harm.
      return { saved, ...opened, firstChanges: all.slice(index).find(isAutomatic)?.serial ?? 0 };
    } catch (error) {
      if (problemOf(error).code !== 'snapshotDamaged') throw error;
    }
  }
  return null;
}

/**
 * @param {string} line
 * @returns {ChangedRows} Nothing for an entry that was cut short or is damaged.
 */
function parseEntry(line) {
  try {
    return JSON.parse(line) ?? {};
  } catch {
    return {};
  }
}

/**
 * Entries are applied in the order of writing. Their times decide nothing: a restore brings older values back on purpose.
 * @param {number[]} serials
 * @param {JobContext} context
 */
async function readChanges(serials, { device, pace }) {
  /** @type {LatestRows} */
  const latest = Object.fromEntries(COPIED_TABLES.map((table) => [table, new Map()]));
  /** @param {string} line */
  function apply(line) {
    const entry = parseEntry(line);
    for (const table of COPIED_TABLES) {
      for (const key of entry[table]?.deleted ?? []) latest[table].set(key, null);
      const entity = ENTITIES.find((each) => each === table);
      for (const stored of entry[table]?.rows ?? []) {
        const row = entity ? validateRecord(entity, stored).record : stored;
        if (row) latest[table].set(keyOf(table, row), row);
      }
    }
  }
  for (const serial of serials) {
    let unfinished = '';
    /** @param {string} text */
    function visit(text) {
      const [first, ...starts] = text.split('\n');
      unfinished += first;
      for (const start of starts) {
        apply(unfinished);
        unfinished = start;
      }
    }
    // An entry can be cut in the middle of a character.
    await eachText(await readChangeFile(device, serial), pace(t`Reading the file`), visit, { fatal: false });
    apply(unfinished);
  }
  return latest;
}

/**
 * `endsAt` is the copy's time if the changes after it are not all there, and else null.
 * @param {JobContext} context
 */
export async function openLastSaved(context) {
  const copy = await openNewest(context);
  const first = copy?.firstChanges ?? 0;
  const serials = (await listChangeFiles(context.device)).filter((serial) => serial >= first);
  // Release 1.1.0 wrote no change files, and an older copy no longer has its own.
  const isOutdated = copy !== null && (copy.saved.serial === 0 || serials[0] !== first);
  return { copy, endsAt: isOutdated ? copy.saved.createdAt : null, changes: await readChanges(serials, context) };
}
