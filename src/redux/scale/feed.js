// What the scale is doing now. It changes up to 20 times a second, so it stays out of the store.

/**
 * @typedef {object} ScaleState
 * @property {'idle' | 'searching' | 'connecting' | 'connected'} status
 * @property {import('@/redux/model/problems/problems').Problem | null} problem
 * @property {import('@/redux/model/scales/scales').FoundScale[]} found For the user to choose from.
 * @property {number | null} grams As the scale reads.
 * @property {number | null} cupG Since Start, while a shot is being recorded.
 * @property {number | null} flowGPerS
 */

/** @typedef {ReturnType<typeof createFeed>} Feed */

export function createFeed() {
  /** @type {ScaleState} */
  let state = { status: 'idle', problem: null, found: [], grams: null, cupG: null, flowGPerS: null };
  /** @type {Set<() => void>} */
  const listeners = new Set();
  return {
    get: () => state,
    /** @param {Partial<ScaleState>} change */
    set(change) {
      state = { ...state, ...change };
      for (const listener of listeners) listener();
    },
    /** @param {() => void} listener */
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
