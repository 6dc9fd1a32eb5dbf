// On a full disk, old snapshots and copies give way to what the user saves.
import { t } from '@lingui/core/macro';

import { api } from '@/redux/api';
import { toastShown } from '@/redux/app/toastSlice';
import { SCRATCH_FOLDER } from '@/redux/device/scratchFolder';
import { formatInstant } from '@/redux/model/display/dateText';
import { isAutomatic, nextToGiveWay } from '@/redux/model/formats/snapshots';
import { problemOf } from '@/redux/model/problems/errors';
import { removeChangeFiles } from './changeFiles';
import { COPIES, listSaved, removeFile, SNAPSHOTS } from './shelves';

/** @import { Device } from '@/redux/device/device' */

/** More than any save of a shot needs, with SQLite's journal. */
const TRIAL_BYTES = 1_000_000;

/**
 * Writes a file that is not kept. SQLite's error is no proof: it may be a fault of the storage, or a very large change.
 * @param {Device} device
 */
const isDiskFull = ({ files }) =>
  files
    .stream(SCRATCH_FOLDER, (append) => append(new Uint8Array(TRIAL_BYTES)).then(() => null))
    .then(
      () => false,
      (error) => problemOf(error).code === 'diskFull',
    );

/**
 * Frees some space if the disk is full. The user is told when a snapshot or copy goes.
 * @returns {import('@/redux/store').Thunk<Promise<boolean>>} Whether it did.
 */
export const makeRoom =
  () =>
  async (dispatch, getState, { device }) => {
    if (!(await isDiskFull(device))) return false;
    const saved = await listSaved(device, SNAPSHOTS, COPIES);
    // The newest copy holds all that the change files before it hold.
    if ((await removeChangeFiles(device, 0, saved.find(isAutomatic)?.serial ?? 0)) > 0) return true;
    const oldest = nextToGiveWay(saved);
    if (!oldest) return false;
    await removeFile(device, oldest);
    const { preferences, today } = getState();
    const when = formatInstant(oldest.createdAt, { ...preferences, today });
    // A save may need several files to go, and only the last toast stays on screen.
    dispatch(
      toastShown(
        t`The device is out of storage space. Old snapshots or copies were deleted to make room. Most recent one deleted: ${when}`,
      ),
    );
    dispatch(api.util.invalidateTags(['copies']));
    return true;
  };
