/** @import { Thunk } from '@/redux/store' */

/**
 * Auto-lock would send the app to the background, and so pause the shot.
 * @param {boolean} isAwake
 * @returns {Thunk}
 */
export const keepScreenAwake =
  (isAwake) =>
  (_dispatch, _getState, { device }) => {
    device.setScreenAwake(isAwake);
  };

/** @returns {Thunk} */
export const confirmByTouch =
  () =>
  (_dispatch, _getState, { device }) => {
    device.tick();
  };
