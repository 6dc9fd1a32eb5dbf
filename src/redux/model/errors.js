/** An error whose message was written for the user, and names its cause. */
export class UserError extends Error {}

/** The database is sound, but another tab holds it. */
export class LogInUseError extends UserError {}

/** The database is damaged, or comes from a newer release. */
export class UnopenedLogError extends UserError {}

/**
 * Whether only a new database can hold the log again. Damage deep in the file shows on a read, not on opening.
 * @param {unknown} error
 */
export const isLogUnreadable = (error) =>
  error instanceof UnopenedLogError || /disk image is malformed|malformed database|not a database/i.test(String(error));

/** @param {unknown} error */
export const isDiskFull = (error) => /disk is full|SQLITE_FULL|ENOSPC|no space left|quota/i.test(String(error));

/**
 * The sentence that a screen shows for any error.
 * @param {unknown} error An Error, or the `{ message }` that the store keeps of one.
 */
export function describeError(error) {
  const message = String(/** @type {{ message?: unknown } | null | undefined} */ (error)?.message ?? error);
  if (error instanceof UserError) return message;
  if (isDiskFull(message)) return 'The device is out of storage space.';
  // A browser's storage reports its quota this way too.
  if (/disk I\/O error/i.test(message)) return 'The storage could not be written or read. It may be full.';
  return message;
}
