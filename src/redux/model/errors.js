/** An error whose message was written for the user, and names its cause. */
export class UserError extends Error {}

/**
 * The sentence that a screen shows for any error.
 * @param {unknown} error An Error, or the `{ message }` that the store keeps of one.
 */
export function describeError(error) {
  const message = String(/** @type {{ message?: unknown } | null | undefined} */ (error)?.message ?? error);
  if (error instanceof UserError) return message;
  if (/disk is full|SQLITE_FULL|ENOSPC|no space left|quota/i.test(message))
    return 'The device is out of storage space.';
  return message;
}
