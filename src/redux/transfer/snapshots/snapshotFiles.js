// Writing and reading the file of a snapshot or an automatic copy.
import { t } from '@lingui/core/macro';
import sumBy from 'lodash/sumBy';

import { digestOfJson, writeBackup } from '@/redux/model/formats/backupFormat';
import { snapshotFileName } from '@/redux/model/formats/snapshots';
import { UserError } from '@/redux/model/problems/errors';
import { hasData, readBackup } from '@/redux/model/readers/backupReader';
import { parseJson } from '@/redux/model/readers/files/jsonPieces';
import { checkRecords } from '@/redux/model/readers/plan/planRecords';
import { eachPiece, partOf } from '@/redux/model/values/byteFile';
import { selectBackup } from '@/redux/transfer/log/backupSql';
import { addSideTables, usableSideTables } from '@/redux/transfer/log/sideTables';
import { folderOf, readSnapshot, removeFile } from './shelves';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Device } from '@/redux/device/device' */
/** @import { AddMembers, Part } from '@/redux/model/formats/backupFormat' */
/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { ByteFile } from '@/redux/model/values/byteFile' */

/**
 * @typedef {object} JobContext
 * @property {Device} device
 * @property {import('@/redux/model/records/preferences').Preferences} preferences
 * @property {import('@/redux/transfer/job/progress').Pace} pace
 * @property {string} [precedes] The name of the file that the job imports.
 * @property {number} [pageSize]
 * @property {boolean} [withDrafts] Whether a snapshot holds the unsaved entries too.
 */

/** @typedef {Awaited<ReturnType<typeof selectContent>>} Content */
/** @typedef {Awaited<ReturnType<typeof openSnapshot>>} OpenSnapshot */

const DAMAGED = /** @type {const} */ ({ code: 'snapshotDamaged' });
const NOT_READ_BACK = /** @type {const} */ ({ code: 'notReadBack' });

/**
 * What a snapshot will hold. The rows are read as it is written, so write it within the same queued job.
 * @param {Sql} sql
 * @param {JobContext} context
 */
export async function selectContent(sql, { preferences, pace, pageSize, withDrafts }) {
  /** @type {AddMembers} */
  const addTables = (object) => addSideTables(sql, object, { pageSize, withDrafts });
  return { ...(await selectBackup(sql, { preferences, pageSize, pause: pace(t`Taking a snapshot`) })), addTables };
}

/**
 * @param {ByteFile} stored
 * @param {Part[]} parts All that was written.
 * @param {JobContext} context
 */
async function checkParts(stored, parts, { device, pace }) {
  if (stored.size !== sumBy(parts, 'size')) throw new UserError(NOT_READ_BACK);
  const pause = pace(t`Checking the snapshot`);
  let from = 0;
  for (const { size, digest } of parts) {
    const found = await device.sha256((add) =>
      eachPiece(partOf(stored, from, size), async (piece, start) => {
        await add(piece);
        await pause(from + start, stored.size);
      }),
    );
    if (found !== digest) throw new UserError(NOT_READ_BACK);
    from += size;
  }
}

/**
 * Writes the file and reads it back. After a failure, no file is left.
 * @param {Content} content
 * @param {{ serial: number, reason: Snapshot['reason'], idOf: (checksums: string[]) => Promise<string | null> }} naming
 *   Without an id, the file is not kept.
 * @param {JobContext} context
 */
export async function writeSnapshot({ counts, ...content }, { serial, reason, idOf }, context) {
  const { device, precedes } = context;
  const createdAt = new Date(Date.now()).toISOString();
  let written = /** @type {{ snapshot: Snapshot, parts: Part[] } | null} */ (null);
  await device.files.stream(folderOf({ reason }), async (append) => {
    const { checksums, parts } = await writeBackup(append, device.sha256, { createdAt, ...content });
    const id = await idOf(checksums);
    if (id === null) return null;
    const facts = { id, serial, reason, createdAt, counts, precedes };
    written = { snapshot: { ...facts, filePath: snapshotFileName(facts) }, parts };
    return written.snapshot.filePath;
  });
  if (!written) return null;
  const { snapshot, parts } = written;
  try {
    await checkParts(await readSnapshot(device, snapshot), parts, context);
  } catch (error) {
    await removeFile(device, snapshot).catch(() => {});
    throw error;
  }
  return snapshot;
}

/**
 * What a file holds, unless it is damaged.
 * @param {ByteFile} file
 * @param {JobContext} context
 */
export async function openSnapshot(file, { device: { sha256 }, pace }) {
  const { json } = await parseJson(file, pace(t`Reading the file`), Infinity).catch((error) => {
    // The parser may report damage as a limit that was passed, such as nesting that is too deep.
    throw error instanceof UserError ? new UserError(DAMAGED) : error;
  });
  const pause = pace(t`Checking the checksum`);
  if (!hasData(json)) throw new UserError(DAMAGED);
  const { facts, reading } = await readBackup(json, sha256, pause);
  if (facts.replaceBlocker) throw new UserError(facts.isKnownSchema ? DAMAGED : facts.replaceBlocker);
  if (json.tables && (await digestOfJson(sha256, json.tables, pause)) !== json.tablesSha256)
    throw new UserError(DAMAGED);
  const checked = await checkRecords(reading, pace(t`Checking records`));
  return { facts, checked, tables: usableSideTables(json.tables ?? {}) };
}
