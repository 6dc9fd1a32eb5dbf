import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import { toastShown } from '@/redux/app/toastSlice';
import { describeError } from '@/redux/model/problems/errors';

/** @import { ScaleSession } from '@/redux/scale/session' */

/**
 * Loads the scales' code, and keeps the chosen scale connected. It gives null until then, and when it is not wanted.
 * @param {boolean} isWanted
 */
export function useScale(isWanted) {
  const store = /** @type {import('@/redux/store').Store} */ (useStore());
  const [scale, setScale] = useState(/** @type {ScaleSession | null} */ (null));
  useEffect(() => {
    if (isWanted) store.loadScale().then(setScale, (error) => store.dispatch(toastShown(describeError(error))));
  }, [isWanted, store]);
  useEffect(() => (isWanted ? scale?.hold() : undefined), [isWanted, scale]);
  return isWanted ? scale : null;
}

const subscribeToNothing = () => () => {};

/**
 * One part of what the scale is doing. The component is drawn again only when that part changes.
 * @template T
 * @param {ScaleSession | null} scale
 * @param {(state: import('@/redux/scale/feed').ScaleState) => T} select
 */
export const useScaleState = (scale, select) =>
  useSyncExternalStore(scale?.feed.subscribe ?? subscribeToNothing, () => scale && select(scale.feed.get()));
