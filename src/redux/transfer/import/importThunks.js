import { t } from '@lingui/core/macro';

import { selectWriteCount } from '@/redux/database/schema';
import { selectLibrary } from '@/redux/library/librarySql';
import { UserError } from '@/redux/model/problems/errors';
import { EMPTY_LOG, planImport } from '@/redux/model/readers/plan/plan';
import { countCauses } from '@/redux/model/readers/plan/planQuarantine';
import { checkRecords } from '@/redux/model/readers/plan/planRecords';
import { selectCounts } from '@/redux/transfer/job/countSql';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { createPace } from '@/redux/transfer/job/progress';
import { selectLocalLog } from '@/redux/transfer/log/localLogSql';
import { logReplaced } from '@/redux/transfer/log/logReplaced';
import { deleteRecords } from '@/redux/transfer/log/planSql';
import { withPhotos } from '@/redux/transfer/photos/foreignPhotos';
import { quarantineFile } from '@/redux/transfer/quarantine/quarantineSql';
import { guardedChange } from '@/redux/transfer/snapshots/guardedChange';
import { storePlan } from './storePlan';

/** @import { BackupFacts } from '@/redux/model/readers/backupReader' */
/** @import { Outcome } from '@/redux/model/readers/plan/outcome' */
/** @import { Mode, Plan } from '@/redux/model/readers/plan/plan' */
/** @import { Cause } from '@/redux/model/readers/plan/planQuarantine' */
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
 * @property {Answers} answers
 * @property {Library} library The local one.
 * @property {Counts} localCounts
 * @property {Plan} merge
 * @property {Cause[]} causes Of what the merge puts in quarantine.
 * @property {number} writeCount The database's, when `merge` was planned.
 * @property {Plan} [replace] Absent when the file can only be merged.
 */

/**
 * What importing a file would do. It changes nothing in the log.
 * @param {ReadableFile} file
 * @param {Answers} answers
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Preview>>}
 */
export const previewImport =
  ({ name, source, backup, intake }, answers, onProgress) =>
  async (_dispatch, _getState, { database, device }) => {
    const pace = createPace(device, onProgress);
    const library = await database.enqueue(selectLibrary);
    const records = await source.read(answers, { library, pause: pace(t`Reading records`) });
    const reading = await withPhotos(records, intake, { database, pace });
    const checked = await checkRecords(reading, pace(t`Checking records`));
    const pause = pace(t`Comparing with your log`);
    const planned = await database.enqueue(async (sql) => ({
      merge: await planImport(checked, await selectLocalLog(sql, pace), pause, answers),
      localCounts: await selectCounts(sql),
      writeCount: await selectWriteCount(sql),
    }));
    const replace = backup && !backup.replaceBlocker ? await planImport(checked, EMPTY_LOG, pause) : undefined;
    const { notices, questions } = reading;
    return {
      name,
      source: reading.source,
      backup,
      checked,
      notices,
      questions,
      answers,
      library,
      ...planned,
      causes: await countCauses(planned.merge.quarantined, pause),
      replace,
    };
  };

/**
 * Writes the preview's plan. If a shot was saved since, it plans again within the queued job.
 * @param {Pick<Preview, 'name' | 'backup' | 'checked' | 'questions'> & Partial<Preview>} preview
 * @param {Mode} mode
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<Outcome>>}
 */
export const applyImport =
  ({ name, backup, checked, questions, answers, writeCount, ...plans }, mode, onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const replaces = mode === 'replace';
    if (questions.some(({ open }) => open)) throw new UserError({ code: 'questionOpen' });
    if (replaces && (!backup || backup.replaceBlocker)) {
      throw new UserError(backup?.replaceBlocker ?? { code: 'notOurBackup' });
    }
    const context = { ...contextOf(getState(), device, onProgress), precedes: name };
    const { pace } = context;
    const written = await database.enqueue(async (sql) => {
      const local = replaces ? EMPTY_LOG : await selectLocalLog(sql, pace);
      const previewed = replaces || writeCount === (await selectWriteCount(sql)) ? plans[mode] : undefined;
      const plan = previewed ?? (await planImport(checked, local, pace(t`Comparing with your log`), answers));
      if (plan.isOpen) throw new UserError({ code: 'questionOpen' });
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
    const id = await device.sha256((add) => add(text));
    await database.write((sql) => quarantineFile(sql, { id, sourceFile: name, reasons: [damage], text }));
    dispatch(logChanged());
  };
