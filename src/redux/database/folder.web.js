import { UserError } from '@/redux/model/problems/errors';

/** Long enough for a page that is being reloaded to let go. */
const WAIT_MS = 1500;

/**
 * A browser lets one tab at a time open the database. The lock is held until this tab closes.
 * @type {typeof import('./folder').claimDatabaseFolder}
 */
export const claimDatabaseFolder = () =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('espresso-log', { signal: AbortSignal.timeout(WAIT_MS) }, () => new Promise(() => resolve(undefined)))
      .catch(() => reject(new UserError({ code: 'logInUse' })));
  });
