// Picks a file and opens it.
import { t } from '@lingui/core/macro';

import { hasData, readBackup } from '@/redux/model/readers/backupReader';
import { checkSize } from '@/redux/model/readers/files/fileLimits';
import { openFile } from '@/redux/model/readers/openFile';
import { createPace } from '@/redux/transfer/job/progress';

/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { BackupFacts } from '@/redux/model/readers/backupReader' */
/** @import { Source } from '@/redux/model/readers/reading' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */
/** @typedef {{ name: string, source: Source, backup?: BackupFacts }} ReadableFile */
/** @typedef {{ name: string, text: string, damage: Problem }} DamagedFile */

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
  async (_dispatch, _getState, { device }) => {
    const pace = createPace(device, onProgress);
    const opened = await openFile(bytes, pace(t`Reading the file`));
    if (!('json' in opened)) return { name, ...opened };
    if (!hasData(opened.json)) return { name, text: opened.text, damage: { code: 'backupWithoutData' } };
    const { facts, reading } = await readBackup(opened.json, device.sha256, pace(t`Checking the checksum`));
    return { name, backup: facts, source: { read: async () => reading } };
  };
