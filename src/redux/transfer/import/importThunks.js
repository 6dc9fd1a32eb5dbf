import { t } from '@lingui/core/macro';

import { selectLibrary } from '@/redux/library/librarySql';
import { toUtf8 } from '@/redux/model/formats/backupFormat';
import { UserError } from '@/redux/model/problems/errors';
import { EMPTY_LOG, planImport } from '@/redux/model/readers/plan/plan';
import { checkRecords } from '@/redux/model/readers/plan/planRecords';
import { selectCounts } from '@/redux/transfer/job/countSql';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { createPace } from '@/redux/transfer/job/progress';
import { logReplaced } from '@/redux/transfer/log/logReplaced';
import { deleteRecords, selectLocalLog } from '@/redux/transfer/log/planSql';
import { quarantineFile } from '@/redux/transfer/quarantine/quarantineSql';
import { guardedChange } from '@/redux/transfer/snapshots/guardedChange';
import { storePlan } from './storePlan';

/** @import { BackupFacts } from '@/redux/model/readers/backupReader' */
/** @import { Mode, Outcome, Plan } from '@/redux/model/readers/plan/plan' */
/** @import { CheckedRecords } from '@/redux/model/readers/plan/planRecords' */
/** @import { Answers, Question, Reading } from '@/redux/model/readers/reading' */
/** @import { Counts } from '@/redux/model/records/counts' */
/** @import { Library } from '@/redux/model/records/records' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */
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
    const reading = await source.read(answers, { library, pause: pace(t`Reading records`) });
    const checked = await checkRecords(reading, pace(t`Checking records`));
    const [local, localCounts] = await database.enqueue(
      async (sql) => /** @type {const} */ ([await selectLocalLog(sql, checked, pace), await selectCounts(sql)]),
    );
    const pause = pace(t`Comparing with your log`);
    const merge = await planImport(checked, local, pause);
    const replace = backup && !backup.replaceBlocker ? await planImport(checked, EMPTY_LOG, pause) : undefined;
    const { notices, questions } = reading;
    return { name, source: reading.source, backup, checked, notices, questions, library, localCounts, merge, replace };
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
    if (questions.some(({ open }) => open)) throw new UserError({ code: 'questionOpen' });
    if (replaces && (!backup || backup.replaceBlocker)) {
      throw new UserError(backup?.replaceBlocker ?? { code: 'notOurBackup' });
    }
    const context = { ...contextOf(getState(), device, onProgress), precedes: name };
    const { pace } = context;
    const written = await database.enqueue(async (sql) => {
      const local = replaces ? EMPTY_LOG : await selectLocalLog(sql, checked, pace);
      const plan = await planImport(checked, local, pace(t`Comparing with your log`));
      await guardedChange(sql, replaces ? 'before_replace' : 'before_merge', context, async () => {
        if (replaces) await deleteRecords(sql);
        await storePlan(sql, plan, name, pace);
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
    await database.write((sql) => quarantineFile(sql, { id, sourceFile: name, reasons: [damage], text }));
    dispatch(logChanged());
  };
