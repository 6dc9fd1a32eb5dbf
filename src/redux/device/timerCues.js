// Keeping the screen awake, and vibrating. A device may lack or refuse either, and the timer works without them.
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'shot-timer';

/** @param {boolean} isAwake */
export const setScreenAwake = (isAwake) =>
  (isAwake ? activateKeepAwakeAsync(TAG) : deactivateKeepAwake(TAG)).catch(() => {});

/** A short tap under the finger. */
export const tick = () => impactAsync().catch(() => {});
