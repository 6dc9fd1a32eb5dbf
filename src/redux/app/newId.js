/** @returns {import('@/redux/store').Thunk<string>} */
export const newId =
  () =>
  (_dispatch, _getState, { device }) =>
    device.newId();
