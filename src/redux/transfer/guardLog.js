// Looks after the log without being asked: checks it, copies it, and tells the screens when it was repaired.
import { t } from '@lingui/core/macro';

import { toastShown } from '@/redux/app/toastSlice';
import { checkIfQuick } from '@/redux/database/integrity';
import { needsWholeCopy } from '@/redux/database/uncopiedRows';
import { isCopyDue } from '@/redux/model/formats/snapshots';
import { describeError, isLogDamaged, problemOf } from '@/redux/model/problems/errors';
import { describeProblem } from '@/redux/model/problems/problems';
import { oneAtATime } from '@/redux/model/values/oneAtATime';
import { today } from '@/redux/model/values/time';
import { listPhotoFiles } from '@/redux/photos/photoFiles';
import { logChanged } from './job/jobContext';
import { loadJobs } from './loadJobs';
import { hasChangesSince } from './snapshots/changeFiles';
import { copyChanges } from './snapshots/copyChanges';
import { makeRoom } from './snapshots/makeRoom';
import { COPIES, listSaved, SNAPSHOTS } from './snapshots/shelves';

/** @import { Services, Store } from '@/redux/store' */

const REST_MS = 2000;

/** By then the screen after Save has read its data, and the second file is still written well within a second. */
const AFTER_JOB_MS = 200;

/** A copy that failed, as on a full disk, is not tried again after every save. */
const RETRY_MS = 3_600_000;

/**
 * Call it before the database has opened.
 * @param {Store} store
 * @param {Services} services
 * @returns {{ afterJobs: () => Promise<void>, atRest: () => Promise<void> }} For `scheduleGuard`. Neither fails.
 */
export function guardLog({ dispatch, stored }, { database, device }) {
  // Two queues, so that a save never waits for a whole copy.
  const [inTurn, appendInTurn] = [oneAtATime(), oneAtATime()];
  let [lastChecked, failedAt, hasAppendFailed] = ['', -Infinity, false];

  /** @param {unknown} error */
  function report(error) {
    failedAt = performance.now();
    dispatch(toastShown(t`An automatic copy of the log could not be saved. ${{ cause: describeError(error) }}`));
  }

  database.listen({
    // Damage stops the migration, so that it is repaired first. After any other failure the log opens without the copy.
    beforeMigration: (sql) =>
      loadJobs()
        .then((jobs) => dispatch(jobs.copyBeforeMigration(sql)))
        .catch((error) => (isLogDamaged(error) ? Promise.reject(error) : report(error))),
    makeRoom: () => dispatch(makeRoom()).catch(() => false),
    onChange(event) {
      dispatch(logChanged());
      if (event === 'repaired')
        dispatch(toastShown(t`The database was damaged and has been repaired. Every record could be read.`));
      if (event === 'readOnly') dispatch(toastShown(describeProblem({ code: 'logReadOnly' })));
    },
  });

  inTurn(async () => {
    // The stored settings are erased too, so they have to be loaded first.
    await stored;
    if (!(await database.beside((files) => files.isErasing()).catch(() => false))) return;
    await dispatch((await loadJobs()).finishErasing());
  }).catch((error) => dispatch(toastShown(describeError(error))));

  /** @param {unknown} error */
  function reportAppend(error) {
    if (!hasAppendFailed)
      dispatch(
        toastShown(
          t`Your log is saved, but the latest change is missing from its automatic copy. ${{ cause: describeError(error) }}`,
        ),
      );
    hasAppendFailed = true;
  }

  const afterJobs = () =>
    appendInTurn(() => copyChanges({ database, device })).then(() => void (hasAppendFailed = false), reportAppend);

  async function isWholeCopyDue() {
    if (!(await database.enqueueQuietly((sql) => sql.one('SELECT 1 FROM shots LIMIT 1')))) return false;
    const [[newest], snapshots] = await Promise.all([listSaved(device, COPIES), listSaved(device, SNAPSHOTS)]);
    if (!newest || (await database.enqueueQuietly(needsWholeCopy))) return true;
    return isCopyDue(newest, snapshots, today()) && (hasAppendFailed || hasChangesSince(device, newest.serial));
  }

  let photosClearedOn = '';

  /** Once after each start, and once a day. A file that stays for longer does no harm, so a failure is not reported. */
  async function clearPhotos() {
    if (photosClearedOn === today()) return;
    const clear = async () =>
      (await listPhotoFiles(device)).length === 0 || dispatch((await loadJobs()).removeUnusedPhotos());
    if (await clear().catch(() => true)) photosClearedOn = today();
  }

  const atRest = () =>
    inTurn(async () => {
      await afterJobs();
      // The screens say why a log does not open.
      const revision = await database.revision().catch(() => null);
      const checked = `${today()} ${revision}`;
      if (!revision || database.isReadOnly() || checked === lastChecked || performance.now() < failedAt + RETRY_MS)
        return;
      lastChecked = checked;
      try {
        await database.enqueueQuietly(checkIfQuick);
        if (await isWholeCopyDue()) await dispatch((await loadJobs()).copyInBackground(revision));
      } catch (error) {
        if (!isLogDamaged(error) && problemOf(error).code !== 'logChanged') report(error);
      }
      await clearPhotos();
    });

  return { afterJobs, atRest };
}

/**
 * The app is "at rest" when no action was dispatched for two seconds. The calendar dispatches one each minute, so
 * `atRest` is also called in an app that is left open.
 * @param {Store} store
 * @param {Services['database']} database
 * @param {ReturnType<typeof guardLog>} guard
 */
export function scheduleGuard(store, database, { afterJobs, atRest }) {
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let restTimeout;
  store.subscribe(() => {
    clearTimeout(restTimeout);
    restTimeout = setTimeout(atRest, REST_MS);
  });

  // Later jobs do not put it off, or steady typing in a note would never be copied.
  let isWaiting = false;
  database.watchJobs(() => {
    if (isWaiting) return;
    isWaiting = true;
    setTimeout(() => {
      isWaiting = false;
      afterJobs();
    }, AFTER_JOB_MS);
  });
}
