import { loadSource } from '../../scripts/loadSource.mjs';
import { backupOf } from '../../testing/backupOf.js';
import { fileOf, importFile } from './dataSteps.mjs';

export const seededLog = async (options) => (await loadSource('testing/seededLog')).seededLog(options);

export const taggedLog = async (options) => (await loadSource('testing/taggedLog')).taggedLog(options);

/** Puts a log into the app as a user would, and ends on Log. */
export async function loadLog(app, data) {
  await importFile(app, fileOf('backup.json', backupOf(data)), 'Replace');
  await app.page.goto('/');
}
