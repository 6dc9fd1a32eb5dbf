import { t } from '@lingui/core/macro';

import { transaction } from '@/redux/database/database';
import { exportName } from '@/redux/model/formats/exportName';
import { isLogUnreadable, problemOf, UserError } from '@/redux/model/problems/errors';
import { hasData, readBackup } from '@/redux/model/readers/backupReader';
import { EMPTY_LOG, planImport } from '@/redux/model/readers/plan/plan';
import { checkRecords } from '@/redux/model/readers/plan/planRecords';
import { applyImport } from '@/redux/transfer/import/importThunks';
import { storePlan } from '@/redux/transfer/import/storePlan';
import { selectCounts } from '@/redux/transfer/job/countSql';
import { contextOf, logChanged } from '@/redux/transfer/job/jobContext';
import { logReplaced } from '@/redux/transfer/log/logReplaced';
import { deleteRecords } from '@/redux/transfer/log/planSql';
import { pruneSnapshots, readSnapshot } from '@/redux/transfer/snapshots/snapshotFiles';

/** @import { Snapshot } from '@/redux/model/formats/snapshots' */
/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */

const DAMAGED = /** @type {const} */ ({ code: 'snapshotDamaged' });

/** @param {Uint8Array} bytes */
function parseSnapshot(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

/**
 * @param {Snapshot} snapshot
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<void>>}
 */
export const restoreSnapshot =
  (snapshot, onProgress) =>
  async (dispatch, getState, { database, device }) => {
    const { pace } = contextOf(getState(), device, onProgress);
    const json = parseSnapshot(await readSnapshot(device, snapshot));
    if (!hasData(json)) throw new UserError(DAMAGED);
    const { facts: backup, reading } = await readBackup(json, device.sha256, pace(t`Checking the checksum`));
    if (backup.replaceBlocker) throw new UserError(backup.isKnownSchema ? DAMAGED : backup.replaceBlocker);
    const checked = await checkRecords(reading, pace(t`Checking records`));
    const name = exportName('snapshot', snapshot.createdAt, 'json');
    try {
      await dispatch(applyImport({ name, backup, checked, questions: [] }, 'replace', onProgress));
    } catch (error) {
      if (!isLogUnreadable(error)) throw error;
      const plan = await planImport(checked, EMPTY_LOG, pace(t`Checking records`));
      await database.rebuild((sql) =>
        transaction(sql, async () => {
          // An earlier attempt may have filled this file, and been cut short before it became the log.
          await deleteRecords(sql);
          await storePlan(sql, plan, name, pace);
        }),
      );
      await database.enqueue((sql) => pruneSnapshots(sql, device));
      dispatch(logReplaced(plan, backup));
      dispatch(logChanged());
    }
  };

/**
 * Why the log cannot be used, or null. Checking every page would take seconds, so damage deep in
 * the file is taken from the screens that have met it.
 * @returns {Thunk<Promise<{ problem: Problem, isUnreadable: boolean } | null>>}
 */
export const findLogFault =
  () =>
  async (_dispatch, getState, { database }) => {
    const failure = await database.enqueue(selectCounts).then(
      () =>
        Object.values(getState().api.queries)
          .map((query) => query?.status === 'rejected' && query.error)
          .find((error) => error && isLogUnreadable(error)),
      (error) => error,
    );
    return failure ? { problem: problemOf(failure), isUnreadable: isLogUnreadable(failure) } : null;
  };

/**
 * Sets an unreadable database aside, so that shots can be logged and a backup imported again.
 * @returns {Thunk<Promise<void>>}
 */
export const startEmptyLog =
  () =>
  async (dispatch, _getState, { database }) => {
    await database.rebuild((sql) => transaction(sql, () => deleteRecords(sql)));
    dispatch(logChanged());
  };
