// Looks after the log without being asked: checks it, copies it, and tells the screens when it was repaired.
import { t } from '@lingui/core/macro';

import { toastShown } from '@/redux/app/toastSlice';
import { checkIfQuick } from '@/redux/database/integrity';
import { isCopyDue } from '@/redux/model/formats/snapshots';
import { describeError, isLogDamaged, problemOf } from '@/redux/model/problems/errors';
import { describeProblem } from '@/redux/model/problems/problems';
import { oneAtATime } from '@/redux/model/values/oneAtATime';
import { today } from '@/redux/model/values/time';
import { logChanged } from './job/jobContext';
import { loadJobs } from './loadJobs';
import { makeRoom } from './snapshots/makeRoom';
import { COPIES, LAST_COPY_CHECK_KEY, listSaved, SNAPSHOTS } from './snapshots/shelves';

/** @import { Services, Store } from '@/redux/store' */

const REST_MS = 2000;

/** A copy that failed, as on a full disk, is not tried again after every save. */
const RETRY_MS = 3_600_000;

const LOG_FACTS = `SELECT (SELECT max(serial) FROM shots) AS lastSerial, total_changes() AS writes
  FROM shots ORDER BY serial LIMIT 1`;

/**
 * Call it before the database has opened.
 * @param {Store} store
 * @param {Services} services
 * @returns {() => Promise<void>} What to call when the app has come to rest.
 */
export function guardLog({ dispatch, stored }, { database, device }) {
  const inTurn = oneAtATime();
  let [lastSeen, failedAt] = ['', -Infinity];

  /** @param {unknown} error */
  function report(error) {
    failedAt = performance.now();
    dispatch(toastShown(t`An automatic copy of the log could not be saved. ${{ cause: describeError(error) }}`));
  }

  database.listen({
    // Damage is repaired first. Nothing else may keep the user from the log.
    beforeMigration: (sql) =>
      loadJobs()
        .then((jobs) => dispatch(jobs.copyBeforeMigration(sql)))
        .catch((error) => (isLogDamaged(error) ? Promise.reject(error) : report(error))),
    makeRoom: () => dispatch(makeRoom()).catch(() => false),
    onChange(event) {
      dispatch(logChanged());
      if (event === 'repaired') dispatch(toastShown(t`The database was damaged, and is repaired. Every row was read.`));
      if (event === 'readOnly') dispatch(toastShown(describeProblem({ code: 'logReadOnly' })));
    },
  });

  inTurn(async () => {
    // The stored settings are erased too, so they have to be loaded first.
    await stored;
    if (!(await database.beside((files) => files.isErasing()).catch(() => false))) return;
    await dispatch((await loadJobs()).finishErasing());
  }).catch((error) => dispatch(toastShown(describeError(error))));

  /** @param {string} revision */
  async function copyIfDue(revision) {
    await database.enqueue(checkIfQuick);
    const log = await database.enqueue((sql) => sql.one(LOG_FACTS));
    if (!log) return;
    const [copies, snapshots] = await Promise.all([listSaved(device, COPIES), listSaved(device, SNAPSHOTS)]);
    if (!isCopyDue({ copies, snapshots, today: today() })) return;
    // Only reading the whole log shows that the newest copy holds it already. That counts for the day's later starts.
    const check = [today(), log.lastSerial, copies[0]?.id, snapshots[0]?.id].join();
    if (copies.length > 0 && log.writes === 0 && (await device.keyValues.get(LAST_COPY_CHECK_KEY)) === check) return;
    await dispatch((await loadJobs()).copyInBackground(revision));
    // Without the note, the next start only reads the log again.
    await device.keyValues.set(LAST_COPY_CHECK_KEY, check).catch(() => {});
  }

  return () =>
    inTurn(async () => {
      // The screens say why a log does not open.
      const revision = await database.revision().catch(() => null);
      const seen = `${today()} ${revision}`;
      if (!revision || database.isReadOnly() || seen === lastSeen || performance.now() < failedAt + RETRY_MS) return;
      lastSeen = seen;
      await copyIfDue(revision).catch((error) => {
        if (!isLogDamaged(error) && problemOf(error).code !== 'logChanged') report(error);
      });
    });
}

/**
 * The app is at rest when the store has heard nothing for a moment. The calendar's tick ends a rest once a minute.
 * @param {Store} store
 * @param {() => void} onRest
 */
export function callAtRest(store, onRest) {
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timeout;
  store.subscribe(() => {
    clearTimeout(timeout);
    timeout = setTimeout(onRest, REST_MS);
  });
}
