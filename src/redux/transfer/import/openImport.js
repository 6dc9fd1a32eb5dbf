// Picks a file and opens it.
import { t } from '@lingui/core/macro';

import { readBackup } from '@/redux/model/readers/backupReader';
import { openFile } from '@/redux/model/readers/openFile';
import { createPace } from '@/redux/transfer/job/progress';

/** @import { PickedFile } from '@/redux/device/pickDocument' */
/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { BackupFacts } from '@/redux/model/readers/backupReader' */
/** @import { Source } from '@/redux/model/readers/reading' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */
/** @typedef {{ name: string, source: Source, backup?: BackupFacts }} ReadableFile */
/** @typedef {{ name: string, text: string, damage: Problem }} DamagedFile */

/** @returns {Thunk<Promise<PickedFile | null>>} */
export const pickImportFile =
  () =>
  (_dispatch, _getState, { device }) =>
    device.pickDocument();

/**
 * @param {PickedFile} picked
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<ReadableFile | DamagedFile>>}
 */
export const openImport =
  ({ name, file, release }, onProgress) =>
  async (_dispatch, _getState, { device }) => {
    const pace = createPace(device, onProgress);
    const opened = await openFile(file, pace(t`Reading the file`)).finally(release);
    if (!('json' in opened)) return { name, ...opened };
    const { facts, reading } = await readBackup(opened.json, device.sha256, pace(t`Checking the checksum`));
    return { name, backup: facts, source: { read: async () => reading } };
  };
