import { plural } from '@lingui/core/macro';

import { toastShown } from '@/redux/app/toastSlice';
import { UserError } from '@/redux/model/problems/errors';
import { FEEDBACK_LIMITS, fittedWidth } from '@/redux/model/records/feedback';
import { unlessBusy } from './unlessBusy';
import { FEEDBACK_FOLDER, screenshotAdded, screenshotRemoved } from './feedbackSlices';

/** @import { Thunk } from '@/redux/store' */

/** @type {import('@/redux/device/downscale').Fit} */
function fitScreenshot(size) {
  const width = fittedWidth(size);
  return width === null ? null : { width };
}

/**
 * Opens the photo picker, and keeps a downscaled copy of each choice that the draft has room for.
 * @returns {Thunk<Promise<void>>}
 */
export const addScreenshots =
  () =>
  async (dispatch, getState, { device }) => {
    const room = () => FEEDBACK_LIMITS.screenshots - getState().feedbackDraft.imageUris.length;

    /** @param {string[]} uris */
    async function keep(uris) {
      const fitting = uris.slice(0, room());
      const failures = [];
      for (const uri of fitting) {
        try {
          const { downscale } = await device.loadPictureTools();
          const name = `screenshot-${device.newId()}.jpg`;
          await device.files.write(FEEDBACK_FOLDER, name, await downscale(uri, fitScreenshot));
          dispatch(screenshotAdded(name));
        } catch (error) {
          failures.push(error);
        }
      }
      if (failures.length > 0) throw failures[0];
      if (uris.length > fitting.length) {
        dispatch(
          toastShown(
            plural(
              { most: FEEDBACK_LIMITS.screenshots },
              {
                one: 'Feedback holds # screenshot. The rest were left out.',
                other: 'Feedback holds # screenshots. The rest were left out.',
              },
            ),
          ),
        );
      }
    }

    const { uris, release } = await device.pickPhotos(room());
    if (uris.length > 0) await dispatch(unlessBusy('adding', () => keep(uris))).finally(release);
  };

/**
 * @param {string} name
 * @returns {Thunk<Promise<void>>}
 */
export const removeScreenshot =
  (name) =>
  (dispatch, _getState, { device }) => {
    dispatch(screenshotRemoved(name));
    return device.files.remove(FEEDBACK_FOLDER, name);
  };

/**
 * @param {string} name
 * @returns {Thunk<Promise<string>>} Its URI.
 */
export const locateScreenshot =
  (name) =>
  (_dispatch, getState, { device }) =>
    device.storedPictureUri(FEEDBACK_FOLDER, name).catch(() => {
      const position = getState().feedbackDraft.imageUris.indexOf(name) + 1;
      throw new UserError({ code: 'screenshotLost', position });
    });
