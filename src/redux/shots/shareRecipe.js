import { t } from '@lingui/core/macro';

import { toastShown } from '@/redux/app/toastSlice';

/** @import { Thunk } from '@/redux/store' */

/**
 * @param {string} recipe
 * @returns {Thunk<Promise<void>>}
 */
export const shareRecipe =
  (recipe) =>
  async (dispatch, _getState, { device }) => {
    if ((await device.shareText(recipe)) === 'copied') dispatch(toastShown(t`Recipe copied`));
  };
