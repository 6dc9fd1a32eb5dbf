// Load this only through loadJobs.js. Whatever one of these files exports is a job.
export * from './export/exportSnapshot';
export * from './export/exportThunks';
export * from './import/importThunks';
export * from './import/openImport';
export * from './photos/unusedPhotos';
export * from './quarantine/quarantineThunks';
export * from './recovery/deleteThunks';
export * from './recovery/faultThunks';
export * from './recovery/restoreThunks';
export * from './recovery/setAsideThunks';
export * from './snapshots/copyThunks';
export * from './snapshots/snapshotThunks';
