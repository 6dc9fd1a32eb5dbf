// Database files that were once the log. They are only ever read.
import { t } from '@lingui/core/macro';

import { transaction } from '@/redux/database/database';
import { salvage } from '@/redux/database/salvage';
import { writeBackup } from '@/redux/model/formats/backupFormat';
import { exportName } from '@/redux/model/formats/exportName';
import { holdsRecords } from '@/redux/model/formats/snapshots';
import { UserError } from '@/redux/model/problems/errors';
import { ENTITIES } from '@/redux/model/records/records';
import { fileOf } from '@/redux/model/values/byteFile';
import { selectPhotoFiles } from '@/redux/photos/photosSql';
import { selectCounts } from '@/redux/transfer/job/countSql';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { photoFilesOf } from '@/redux/transfer/photos/exportPhotos';
import { guardedChange } from '@/redux/transfer/snapshots/guardedChange';
import { openSnapshot, selectContent } from '@/redux/transfer/snapshots/snapshotFiles';
import { mergeSnapshot } from './mergeSnapshot';
import { mendReferences } from './standIns';

/** @import { Database } from '@/redux/database/database' */
/** @import { Counts } from '@/redux/model/records/counts' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */
/** @import { Content, JobContext } from '@/redux/transfer/snapshots/snapshotFiles' */
/** @typedef {{ number: number, counts: Counts | null }} SetAside Without counts when damage hides them. */
/** @typedef {{ shots: number, isWhole: boolean }} Salvaged `isWhole` when every record of the file could be read. */

/** @returns {Thunk<Promise<SetAside[]>>} */
export const findSetAside =
  () =>
  async (_dispatch, _getState, { database }) => {
    const logs = await database.beside((files) =>
      files.mapSetAside(async (sql, number) => ({ number, counts: await selectCounts(sql).catch(() => null) })),
    );
    return logs.filter(({ counts }) => !counts || holdsRecords({ counts }));
  };

/**
 * @template T
 * @param {Database} database
 * @param {SetAside} log
 * @param {JobContext} context
 * @param {(content: Content & { createdAt: string, photoNames: string[] }) => Promise<T>} write
 */
const readSetAside = (database, { number }, context, write) =>
  database.beside((files) =>
    files.readSetAside(number, async (setAside, scratch) => {
      const gaps = new Set();
      const pause = context.pace(t`Reading the earlier log`);
      await transaction(scratch, async () => {
        await salvage(setAside, scratch, { onGap: (table) => gaps.add(table), pause });
        await mendReferences(scratch);
      });
      const content = await selectContent(scratch, context);
      if (!holdsRecords(content)) throw new UserError({ code: 'nothingReadable' });
      const photoNames = await selectPhotoFiles(scratch);
      const file = await write({ ...content, photoNames, createdAt: new Date().toISOString() });
      return { file, shots: content.counts.shots, isWhole: !ENTITIES.some((entity) => gaps.has(entity)) };
    }),
  );

/**
 * Merges an earlier log into the present one, after a snapshot, so that what was logged since stays.
 * @param {SetAside} log
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Salvaged>>} The shots that were added.
 */
export const bringBack =
  (log, onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const name = t`Earlier log ${{ number: log.number }}`;
    const context = { ...contextOf(getState(), device, onProgress), precedes: name };
    const { file, isWhole } = await readSetAside(database, log, context, async (content) => {
      /** @type {Uint8Array[]} */
      const pieces = [];
      await writeBackup(async (bytes) => pieces.push(bytes), device.sha256, content);
      return fileOf(pieces);
    });
    const opened = await openSnapshot(file, context);
    const { outcome } = await database.enqueue((sql) =>
      guardedChange(sql, 'before_merge', context, () => mergeSnapshot(sql, opened, name, context.pace)),
    );
    dispatch(logChanged());
    return { shots: outcome.tallies.shots.added, isWhole };
  };

/**
 * Shares an earlier log as a JSON backup.
 * @param {SetAside} log
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Salvaged>>}
 */
export const exportSetAside =
  (log, onProgress) =>
  async (_dispatch, getState, { database, device }) => {
    const context = contextOf(getState(), device, onProgress);
    const { file, ...salvaged } = await readSetAside(database, log, context, ({ createdAt, addData, photoNames }) =>
      device.sharing.prepare(exportName(`earlier-log-${log.number}`, createdAt, 'json'), 'application/json', (append) =>
        writeBackup(append, device.sha256, { createdAt, addData, photoFiles: photoFilesOf(photoNames, context) }),
      ),
    );
    await device.sharing.share(file);
    return salvaged;
  };
