// The one way in to the code that exports, imports and restores. The bundler would move it into
// the start-up download if the screens that share it imported it directly.

/** @typedef {typeof import('./dataJobsChunk')} Jobs */

const load = () => import('./dataJobsChunk');

/** Fetches the code before it is needed. If that fails, the job that needs it tries again and reports. */
export const preloadDataJobs = () => void load().catch(() => {});

/**
 * @template {keyof Jobs} Name
 * @param {Name} name
 * @returns {Jobs[Name]}
 */
const deferred = (name) =>
  /** @type {any} */ (
    (/** @type {unknown[]} */ ...args) =>
      async (/** @type {import('./store').Dispatch} */ dispatch) =>
        dispatch(/** @type {Function} */ ((await load())[name])(...args))
  );

export const exportBackup = deferred('exportBackup');
export const exportShots = deferred('exportShots');
export const openBackup = deferred('openBackup');
export const previewImport = deferred('previewImport');
export const applyImport = deferred('applyImport');
export const keepDamagedFile = deferred('keepDamagedFile');
export const takeManualSnapshot = deferred('takeManualSnapshot');
export const restoreSnapshot = deferred('restoreSnapshot');
export const exportSnapshot = deferred('exportSnapshot');
export const deleteAllData = deferred('deleteAllData');
export const eraseEverything = deferred('eraseEverything');
export const findSnapshots = deferred('findSnapshots');
export const findLogFault = deferred('findLogFault');
export const startEmptyLog = deferred('startEmptyLog');
export const exportQuarantine = deferred('exportQuarantine');
export const retryQuarantine = deferred('retryQuarantine');
export const retryQuarantineItem = deferred('retryQuarantineItem');
