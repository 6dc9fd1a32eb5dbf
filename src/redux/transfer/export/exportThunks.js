import { t } from '@lingui/core/macro';

import { api } from '@/redux/api';
import { selectPage, selectSummary } from '@/redux/history/historySql';
import { selectLibrary } from '@/redux/library/librarySql';
import { listFilter } from '@/redux/model/display/filterText';
import { toUtf8 } from '@/redux/model/formats/backupFormat';
import { CSV_START, toCsvLines } from '@/redux/model/formats/csvFormat';
import { exportName } from '@/redux/model/formats/exportName';
import { textStart, toTextBlocks } from '@/redux/model/formats/textFormat';
import { totalOf } from '@/redux/model/records/counts';
import { LIMITS } from '@/redux/model/values/limits';
import { contextOf } from '@/redux/transfer/job/jobContext';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { selectBackup } from '@/redux/transfer/log/backupSql';
import { LAST_BACKUP_KEY } from './lastBackup';

/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { NamedShot } from '@/redux/model/records/records' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */
/** @typedef {{ name: string, shots: number, isPastLimits?: boolean } | null} Exported null when the share sheet was closed. */

/**
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Exported>>}
 */
export const exportBackup =
  (onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const { preferences, pace } = contextOf(getState(), device, onProgress);
    const createdAt = new Date().toISOString();
    const { counts, pieces } = await database.enqueue((sql) =>
      selectBackup(sql, { createdAt, preferences, sha256: device.sha256, pause: pace(t`Writing the backup`) }),
    );
    const name = exportName('log-backup', createdAt, 'json');
    if (!(await device.sharing.share({ name, type: 'application/json', pieces }))) return null;
    await device.keyValues.set(LAST_BACKUP_KEY, { createdAt, shots: counts.shots });
    dispatch(api.util.invalidateTags(['lastBackup']));
    const bytes = pieces.reduce((length, piece) => length + piece.length, 0);
    return { name, shots: counts.shots, isPastLimits: bytes > LIMITS.fileBytes || totalOf(counts) > LIMITS.records };
  };

/**
 * @param {'csv' | 'text'} format
 * @param {HistoryFilter} filter
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Exported>>}
 */
export const exportShots =
  (format, filter, onProgress) =>
  async (_dispatch, getState, { database, device }) => {
    const { preferences, pace } = contextOf(getState(), device, onProgress);
    const pause = pace(t`Writing shots`);
    const createdAt = new Date().toISOString();
    const isCsv = format === 'csv';
    let shots = 0;
    const pieces = await database.enqueue(async (sql) => {
      const { count } = await selectSummary(sql, filter);
      const filterLabels = listFilter(filter, await selectLibrary(sql));
      const written = [toUtf8(isCsv ? CSV_START : textStart({ createdAt, count, filterLabels }))];
      await eachPage(
        (/** @type {NamedShot | undefined} */ last) => selectPage(sql, filter, last ?? null, RECORDS_PER_PAGE),
        (page) => {
          written.push(toUtf8(isCsv ? toCsvLines(page) : toTextBlocks(page, preferences)));
          shots += page.length;
          return pause(shots, count);
        },
      );
      return written;
    });
    const name = exportName('shots', createdAt, isCsv ? 'csv' : 'txt');
    const isShared = await device.sharing.share({ name, type: isCsv ? 'text/csv' : 'text/plain', pieces });
    return isShared ? { name, shots } : null;
  };
