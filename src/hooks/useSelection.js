import { useState } from 'react';

import { useMeaning } from '@/components/ui/lastTap';

/** @type {Set<string>} */
const NONE = new Set();

/**
 * The rows of a list that are ticked, by id.
 * @param {unknown} listKey Another list ends the choosing.
 */
export function useSelection(listKey) {
  const [state, setState] = useState(/** @type {{ listKey: unknown, ticked: Set<string> } | null} */ (null));
  if (state && state.listKey !== listKey) setState(null);
  const ticked = state?.ticked ?? NONE;
  // The buttons in the header change places.
  useMeaning(state !== null);

  /** @param {(ticked: Set<string>) => void} change It gets a copy. */
  const update = (change) =>
    setState((before) => {
      if (!before || before.listKey !== listKey) return before;
      const after = new Set(before.ticked);
      change(after);
      return { listKey, ticked: after };
    });
  return {
    isOn: state !== null,
    ids: [...ticked],
    has: (/** @type {string} */ id) => ticked.has(id),
    start: () => setState({ listKey, ticked: NONE }),
    end: () => setState(null),
    toggle: (/** @type {string} */ id) => update((ids) => ids.delete(id) || ids.add(id)),
    tick: (/** @type {string[]} */ added) => update((ids) => added.forEach((id) => ids.add(id))),
    untick: (/** @type {string[]} */ removed) => update((ids) => removed.forEach((id) => ids.delete(id))),
  };
}

/** @typedef {ReturnType<typeof useSelection>} Choosing */
