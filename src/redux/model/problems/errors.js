import { describeProblem } from './problems';

/** @import { Problem } from './problems' */

/** An error that names its cause to the user. */
export class UserError extends Error {
  /** @param {Problem} problem */
  constructor(problem) {
    super(describeProblem(problem));
    this.problem = problem;
  }
}

/** SQLite and the file systems give their causes only as text. */
const FOREIGN_CAUSES = /** @type {const} */ ([
  ['diskFull', /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|quota|ENSCOCOAERRORDOMAIN640/i],
  ['storageFailed', /disk I\/O error|unable to open database|sqlite3_open/i],
  ['logDamaged', /disk image is malformed|malformed database|not a database|unsupported file format/i],
  ['logReadOnly', /readonly database/i],
  ['fileHeld', /database is locked|NoModificationAllowedError/i],
  ['appNotLoaded', /wasm|WebAssembly/],
]);

/**
 * The problem behind anything that was thrown, or that the store keeps of a failed query.
 * @param {any} error
 * @returns {Problem}
 */
export function problemOf(error) {
  if (error?.problem) return error.problem;
  const detail = String(error?.message ?? error);
  const text = `${error?.name} ${error?.code} ${detail}`;
  const [code = 'foreign'] = FOREIGN_CAUSES.find(([, pattern]) => pattern.test(text)) ?? [];
  return { code, detail };
}

/**
 * Whether an error, or any cause behind it, has one of these codes.
 * @param {unknown} error
 * @param {Problem['code'][]} codes
 * @returns {boolean}
 */
function isCausedBy(error, ...codes) {
  const { code, cause } = problemOf(error);
  return codes.includes(code) || (cause !== undefined && isCausedBy({ problem: cause }, ...codes));
}

/**
 * Only corruption is damage. Any other failure may be temporary, and says nothing against the log.
 * @param {unknown} error
 */
export const isLogDamaged = (error) => isCausedBy(error, 'logDamaged');

/**
 * Whether the database file is damaged or gone, so that the log has to be rebuilt in a new one.
 * @param {unknown} error
 */
export const isLogUnreadable = (error) => isCausedBy(error, 'logDamaged', 'logMissing');

/**
 * Whether a write may have failed for lack of space. In a browser SQLite reports that as an I/O error.
 * @param {unknown} error
 */
export const mayBeDiskFull = (error) => isCausedBy(error, 'diskFull', 'storageFailed');

/**
 * The sentence that a screen shows for any error.
 * @param {unknown} error
 */
export const describeError = (error) => describeProblem(problemOf(error));
