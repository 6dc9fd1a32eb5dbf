// Load this only through dataJobs.js.
export { exportBackup, exportShots } from './exports/exportThunks';
export { applyImport, keepDamagedFile, openBackup, previewImport } from './importing/importThunks';
export { deleteAllData, eraseEverything } from './recovery/deleteThunks';
export { exportQuarantine, retryQuarantine, retryQuarantineItem } from './recovery/quarantineThunks';
export {
  exportSnapshot,
  findLogFault,
  findSnapshots,
  restoreSnapshot,
  startEmptyLog,
  takeManualSnapshot,
} from './recovery/snapshotThunks';
