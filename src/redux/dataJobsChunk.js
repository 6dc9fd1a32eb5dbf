// Load this only through dataJobs.js.
export { exportBackup, exportShots } from './exports/exportThunks';
export { applyImport, keepDamagedFile, openBackup, previewImport } from './importing/importThunks';
export {
  deleteAllData,
  eraseEverything,
  exportSnapshot,
  restoreSnapshot,
  takeManualSnapshot,
} from './recovery/snapshotThunks';
