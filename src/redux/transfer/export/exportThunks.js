import { t } from '@lingui/core/macro';
import sumBy from 'lodash/sumBy';

import { api } from '@/redux/api';
import { selectManyNamedShots } from '@/redux/database/tables';
import { selectDailySettings } from '@/redux/history/dailySettingsSql';
import { countWithoutIndex, selectPage } from '@/redux/history/historySql';
import { selectStatistics } from '@/redux/history/statisticsSql';
import { selectLibrary } from '@/redux/library/librarySql';
import { listFilter } from '@/redux/model/display/filterText';
import { tagNamesOf } from '@/redux/model/display/tagText';
import { toUtf8, writeBackup } from '@/redux/model/formats/backupFormat';
import { CSV_START, toCsvLines } from '@/redux/model/formats/csvFormat';
import { exportName } from '@/redux/model/formats/exportName';
import { toReport } from '@/redux/model/formats/report';
import { textStart, toTextBlocks } from '@/redux/model/formats/textFormat';
import { UserError } from '@/redux/model/problems/errors';
import { checkBackupSize, checkSizeWithPhotos } from '@/redux/model/readers/files/fileLimits';
import { inFixedFormats } from '@/redux/model/values/deviceFormats';
import { deviceDayOf } from '@/redux/model/values/time';
import { selectPhotoFiles } from '@/redux/photos/photosSql';
import { contextOf } from '@/redux/transfer/job/jobContext';
import { eachPage, RECORDS_PER_PAGE } from '@/redux/transfer/job/paging';
import { selectBackup } from '@/redux/transfer/log/backupSql';
import { photoFilesOf } from '@/redux/transfer/photos/exportPhotos';
import { noteBackup, selectIdsInNoBackup } from './lastBackup';

/** @import { Device } from '@/redux/device/device' */
/** @import { HistoryFilter } from '@/redux/model/records/historyFilter' */
/** @import { NamedShot } from '@/redux/model/records/records' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */
/** @typedef {{ name: string, shots: number, lostPhotos?: number } | null} Exported null when the file was not saved. */
/** @typedef {(name: string) => Promise<boolean>} AskIfSaved For when the share sheet does not tell. */

/**
 * @param {Device} device
 * @param {import('@/redux/device/sharing').OutgoingFile} file
 * @param {AskIfSaved} [askIfSaved]
 */
const deliver = async ({ sharing }, file, askIfSaved) => (await sharing.share(file)) ?? askIfSaved?.(file.name);

/**
 * @param {OnProgress} [onProgress]
 * @param {AskIfSaved} [askIfSaved]
 * @returns {Thunk<Promise<Exported>>}
 */
export const exportBackup = (onProgress, askIfSaved) => async (dispatch, getState, services) => {
  const { database, device } = services;
  const { preferences, pace } = contextOf(getState(), device, onProgress);
  const createdAt = new Date().toISOString();
  const name = exportName('log-backup', createdAt, 'json');
  let lostPhotos = 0;
  const { file, shots, newIds } = await database.enqueue(async (sql) => {
    const { counts, addData } = await selectBackup(sql, { preferences, pause: pace(t`Writing the backup`) });
    const photoFiles = photoFilesOf(await selectPhotoFiles(sql), { device, pace });
    return {
      file: await device.sharing.prepare(name, 'application/json', async (append) => {
        const { parts, photos } = await writeBackup(append, device.sha256, { createdAt, addData, photoFiles });
        checkBackupSize(sumBy(parts, 'size'));
        checkSizeWithPhotos(sumBy(parts, 'size') + photos.size);
        lostPhotos = photos.lost;
      }),
      shots: counts.shots,
      newIds: await selectIdsInNoBackup(sql),
    };
  });
  if (!(await deliver(device, file, askIfSaved))) return null;
  // On a full disk the backup cannot be recorded, so its shots still count as in no backup. The export has succeeded
  // anyway.
  await noteBackup(services, createdAt, newIds).catch(() => {});
  dispatch(api.util.invalidateTags(['lastBackup']));
  return { name, shots, ...(lostPhotos > 0 && { lostPhotos }) };
};

/**
 * @param {'csv' | 'text'} format
 * @param {HistoryFilter} filter
 * @param {OnProgress} [onProgress]
 * @param {AskIfSaved} [askIfSaved]
 * @returns {Thunk<Promise<Exported>>}
 */
export const exportShots =
  (format, filter, onProgress, askIfSaved) =>
  async (_dispatch, getState, { database, device }) => {
    const { preferences, pace } = contextOf(getState(), device, onProgress);
    const pause = pace(t`Writing shots`);
    const createdAt = new Date().toISOString();
    const isCsv = format === 'csv';
    const name = exportName('shots', createdAt, isCsv ? 'csv' : 'txt');
    const { file, shots } = await database.enqueue(async (sql) => {
      const count = await countWithoutIndex(sql, filter);
      const library = await selectLibrary(sql);
      const tagNames = tagNamesOf(library.tags);
      const filterLabels = inFixedFormats(() => listFilter(filter, library));
      const prepared = await device.sharing.prepare(name, isCsv ? 'text/csv' : 'text/plain', async (append) => {
        await append(toUtf8(isCsv ? CSV_START : textStart({ createdAt, count, filterLabels })));
        let done = 0;
        await eachPage(
          (/** @type {NamedShot | undefined} */ last) =>
            selectPage(sql, filter, last ?? null, RECORDS_PER_PAGE, selectManyNamedShots),
          async (some) => {
            await append(toUtf8(isCsv ? toCsvLines(some, tagNames) : toTextBlocks(some, { ...preferences, tagNames })));
            await pause((done += some.length), count);
          },
        );
        if (done !== count) throw new UserError({ code: 'logDamaged' });
      });
      return { file: prepared, shots: count };
    });
    return (await deliver(device, file, askIfSaved)) ? { name, shots } : null;
  };

/**
 * @param {HistoryFilter} filter
 * @param {AskIfSaved} [askIfSaved]
 * @returns {Thunk<Promise<Exported>>}
 */
export const exportReport =
  (filter, askIfSaved) =>
  async (_dispatch, getState, { database, device }) => {
    const createdAt = new Date().toISOString();
    const statistics = await selectStatistics(database, filter);
    const dailySettings = await selectDailySettings(database, filter, Object.keys(statistics.days));
    const page = toReport(statistics, {
      day: deviceDayOf(createdAt),
      filter,
      library: await database.enqueue(selectLibrary),
      dailySettings,
      display: getState().preferences,
    });
    const name = exportName('report', createdAt, 'html');
    const file = await device.sharing.prepare(name, 'text/html', (append) => append(toUtf8(page)));
    return (await deliver(device, file, askIfSaved)) ? { name, shots: statistics.count } : null;
  };
