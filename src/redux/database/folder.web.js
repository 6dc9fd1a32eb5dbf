import { UserError } from '@/redux/model/problems/errors';

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

let hasLock = false;

/**
 * A browser lets one tab at a time open the database. The lock is held until this tab closes.
 * @returns {Promise<void>}
 */
const takeLock = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('espresso-log', { signal: AbortSignal.timeout(WAIT_MS) }, () => new Promise(() => resolve()))
      .catch(() => reject(new UserError({ code: 'logInUse' })));
  });

/** @type {typeof import('./folder').claimDatabaseFolder} */
export async function claimDatabaseFolder() {
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw new UserError({ code: 'logNotKept' });
  }
  if (!hasLock) await takeLock();
  hasLock = true;
  return undefined;
}
