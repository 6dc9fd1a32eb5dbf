// Picks a file and opens it. The readers load with this module, which only the Import screen uses.
import { createPace } from '../backup/progress';
import { openBackup } from '../dataJobs';
import { checkSize } from '../model/importing/fileLimits';
import { openFile } from '../model/importing/openFile';

/** @import { OnProgress } from '../backup/progress' */
/** @import { BackupFacts } from '../model/importing/backupReader' */
/** @import { Source } from '../model/importing/reading' */
/** @import { Thunk } from '../store' */
/** @typedef {{ name: string, source: Source, backup?: BackupFacts }} ReadableFile */
/** @typedef {{ name: string, text: string, damage: string }} DamagedFile */

/** @returns {Thunk<Promise<{ name: string, bytes: Uint8Array } | null>>} */
export const pickImportFile =
  () =>
  (_dispatch, _getState, { device }) =>
    device.pickDocument(checkSize);

/**
 * @param {{ name: string, bytes: Uint8Array }} file
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<ReadableFile | DamagedFile>>}
 */
export const openImport =
  ({ name, bytes }, onProgress) =>
  async (dispatch, _getState, { device }) => {
    const opened = await openFile(bytes, createPace(device, onProgress)('Reading the file'));
    return { name, ...('json' in opened ? await dispatch(openBackup(opened, onProgress)) : opened) };
  };
