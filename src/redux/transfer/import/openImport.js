// Picks a file or a folder, and opens it.
import { t } from '@lingui/core/macro';

import { readBackup } from '@/redux/model/readers/backupReader';
import { openFile, openFolder } from '@/redux/model/readers/openFile';
import { countOf } from '@/redux/model/values/countOf';
import { createPace } from '@/redux/transfer/job/progress';
import { createPhotoIntake } from '@/redux/transfer/photos/photoIntake';

/** @import { PickedFile } from '@/redux/device/pickDocument' */
/** @import { PickedFolder } from '@/redux/device/pickFolder' */
/** @import { Problem } from '@/redux/model/problems/problems' */
/** @import { BackupFacts } from '@/redux/model/readers/backupReader' */
/** @import { Source } from '@/redux/model/readers/reading' */
/** @import { Thunk } from '@/redux/store' */
/** @import { OnProgress } from '@/redux/transfer/job/progress' */
/** @import { PhotoIntake } from '@/redux/transfer/photos/photoIntake' */
/** @typedef {PickedFile | (PickedFolder & { release?: () => Promise<unknown> })} Picked */
/** @typedef {{ name: string, text: string, damage: Problem }} DamagedFile */

/**
 * @typedef {object} ReadableFile
 * @property {string} name
 * @property {Source} source
 * @property {BackupFacts} [backup]
 * @property {PhotoIntake} intake
 * @property {() => Promise<void>} close Call it when the import is done or called off. It does not fail.
 */

/**
 * Several files are read as a folder of them would be.
 * @param {PickedFile[]} picked
 */
function asOne(picked) {
  if (picked.length < 2) return picked[0] ?? null;
  return {
    name: countOf(picked.length, 'files'),
    files: picked.map(({ name, file }) => ({ name, size: file.size, modifiedAt: 0, open: async () => file })),
    release: () => Promise.all(picked.map(({ release }) => release?.())),
  };
}

/**
 * @param {'file' | 'folder'} [what]
 * @returns {Thunk<Promise<Picked | null>>}
 */
export const pickImportFile =
  (what = 'file') =>
  (_dispatch, _getState, { device }) =>
    what === 'folder' ? device.pickFolder() : device.pickDocuments().then(asOne);

/**
 * @param {Picked} picked
 * @param {OnProgress} [onProgress]
 * @returns {Thunk<Promise<ReadableFile | DamagedFile>>}
 */
export const openImport =
  (picked, onProgress) =>
  async (dispatch, _getState, { device }) => {
    const pace = createPace(device, onProgress);
    const intake = createPhotoIntake(dispatch, device);
    const releaseCopy = async () => 'release' in picked && picked.release?.();
    const close = () => releaseCopy().then(intake.release);
    const readable = { name: picked.name, intake, close };

    async function open() {
      const pause = pace(t`Reading the file`);
      const opened = await ('files' in picked
        ? openFolder(picked.files, pause)
        : openFile(picked.file, pause, intake.fromBackup));
      if (!('source' in opened && opened.source.needsFile)) await releaseCopy();
      if ('source' in opened) return { ...readable, ...opened };
      if ('damage' in opened) return close().then(() => ({ name: picked.name, ...opened }));
      const { facts, reading } = await readBackup(opened.json, device.sha256, pace(t`Checking the checksum`));
      reading.notices.unshift(...(await intake.describeMissing(reading.records.photos)));
      return { ...readable, backup: facts, source: { read: async () => reading } };
    }
    return open().catch((error) => close().then(() => Promise.reject(error)));
  };
