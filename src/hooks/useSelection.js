import xor from 'lodash/xor';
import { useState } from 'react';

/**
 * Choosing rows of a list: some by tapping them, or all but those that are tapped.
 * @param {unknown} listKey Another list ends the choosing.
 */
export function useSelection(listKey) {
  const [state, setState] = useState(/** @type {{ listKey: unknown, isAll: boolean, ids: string[] } | null} */ (null));
  if (state && state.listKey !== listKey) setState(null);
  const { isAll = false, ids = [] } = state ?? {};
  return {
    isOn: state !== null,
    isAll,
    ids,
    has: (/** @type {string} */ id) => isAll !== ids.includes(id),
    countOf: (/** @type {number} */ total) => (isAll ? total - ids.length : ids.length),
    start: () => setState({ listKey, isAll: false, ids: [] }),
    end: () => setState(null),
    toggle: (/** @type {string} */ id) => setState((before) => before && { ...before, ids: xor(before.ids, [id]) }),
    toggleAll: () => setState({ listKey, isAll: !(isAll && ids.length === 0), ids: [] }),
  };
}

/** @typedef {ReturnType<typeof useSelection>} Choosing */
