import { selectCounts } from '../backup/countSql';
import { contextOf, logChanged } from '../backup/jobContext';
import { createPace } from '../backup/progress';
import { filterCleared } from '../history/filterSlice';
import { selectLibrary } from '../library/librarySql';
import { toUtf8 } from '../model/backupFormat';
import { UserError } from '../model/errors';
import { hasData, NO_DATA, readBackup } from '../model/importing/backupReader';
import { EMPTY_LOG, planImport } from '../model/importing/plan';
import { checkRecords } from '../model/importing/planRecords';
import { preferencesChanged } from '../preferences/preferencesSlice';
import { guardedChange } from '../recovery/guardedChange';
import { quarantineFile } from '../recovery/quarantineSql';
import { deleteRecords, selectLocalLog, writePlan } from './importSql';

/** @import { OnProgress } from '../backup/progress' */
/** @import { Counts } from '../model/counts' */
/** @import { BackupFacts } from '../model/importing/backupReader' */
/** @import { Mode, Outcome, Plan } from '../model/importing/plan' */
/** @import { CheckedRecords } from '../model/importing/planRecords' */
/** @import { Answers, Question, Reading } from '../model/importing/reading' */
/** @import { Library } from '../model/records' */
/** @import { Thunk } from '../store' */
/** @import { DamagedFile, ReadableFile } from './openImport' */

/**
 * @typedef {object} Preview
 * @property {string} name
 * @property {Reading['source']} source
 * @property {BackupFacts} [backup]
 * @property {CheckedRecords} checked
 * @property {string[]} notices
 * @property {Question[]} questions
 * @property {Library} library The local one.
 * @property {Counts} localCounts
 * @property {Plan} merge
 * @property {Plan} [replace] Absent when the file can only be merged.
 */

/**
 * @param {{ text: string, json: unknown }} file
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Omit<ReadableFile, 'name'> | Omit<DamagedFile, 'name'>>>}
 */
export const openBackup =
  ({ text, json }, onProgress) =>
  async (_dispatch, _getState, { device }) => {
    if (!hasData(json)) return { text, damage: NO_DATA };
    const pause = createPace(device, onProgress)('Checking the checksum');
    const { facts, reading } = await readBackup(json, device.sha256, pause);
    return { backup: facts, source: { read: async () => reading } };
  };

/**
 * What importing a file would do. It changes nothing.
 * @param {ReadableFile} file
 * @param {Answers} answers
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Preview>>}
 */
export const previewImport =
  ({ name, source, backup }, answers, onProgress) =>
  async (_dispatch, _getState, { database, device }) => {
    const pace = createPace(device, onProgress);
    const library = await database.enqueue(selectLibrary);
    const reading = await source.read(answers, { library, pause: pace('Reading records') });
    const checked = await checkRecords(reading, pace('Checking records'));
    const [local, localCounts] = await database.enqueue(
      async (sql) => /** @type {const} */ ([await selectLocalLog(sql, checked, pace), await selectCounts(sql)]),
    );
    const pause = pace('Comparing with your log');
    const merge = await planImport(checked, local, pause);
    const replace = backup && !backup.replaceBlocker ? await planImport(checked, EMPTY_LOG, pause) : undefined;
    const { notices, questions } = reading;
    return { name, source: reading.source, backup, checked, notices, questions, library, localCounts, merge, replace };
  };

/**
 * What follows once another log has taken the place of this one.
 * @param {Plan} plan
 * @param {BackupFacts} backup
 * @returns {Thunk}
 */
export const logReplaced =
  ({ writes }, { preferences }) =>
  (dispatch) => {
    const lastBeanId = writes.beans.find(({ id }) => id === preferences.lastBeanId)?.id ?? null;
    dispatch(preferencesChanged({ ...preferences, lastBeanId }));
    dispatch(filterCleared());
  };

/**
 * Plans again within the queued job, since a shot may have been saved after the preview.
 * @param {Pick<Preview, 'name' | 'backup' | 'checked' | 'questions'>} preview
 * @param {Mode} mode
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Outcome>>}
 */
export const applyImport =
  ({ name, backup, checked, questions }, mode, onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const replaces = mode === 'replace';
    if (questions.some(({ open }) => open)) throw new UserError('A question about this file has no answer yet.');
    if (replaces && (!backup || backup.replaceBlocker)) {
      throw new UserError(backup?.replaceBlocker ?? 'Only a backup from this app can replace the log.');
    }
    const context = contextOf(getState(), device, onProgress);
    const { pace } = context;
    const written = await database.enqueue(async (sql) => {
      const local = replaces ? EMPTY_LOG : await selectLocalLog(sql, checked, pace);
      const plan = await planImport(checked, local, pace('Comparing with your log'));
      await guardedChange(sql, replaces ? 'before_replace' : 'before_merge', context, async () => {
        if (replaces) await deleteRecords(sql);
        await writePlan(sql, plan, name, pace);
      });
      return plan;
    });
    if (replaces && backup) dispatch(logReplaced(written, backup));
    dispatch(logChanged());
    return written.outcome;
  };

/**
 * @param {DamagedFile} file
 * @returns {Thunk<Promise<void>>}
 */
export const keepDamagedFile =
  ({ name, text, damage }) =>
  async (dispatch, _getState, { database, device }) => {
    const id = await device.sha256([toUtf8(text)]);
    await database.write((sql) => quarantineFile(sql, { id, sourceFile: name, reason: damage, text }));
    dispatch(logChanged());
  };
