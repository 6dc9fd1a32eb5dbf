import { randomUUID } from 'node:crypto';

/** The device contract on Node. Pass the same `stored` map again to restart the app. */
export function createNodeDevice({ stored = new Map() } = {}) {
  return {
    keyValues: {
      get: async (key) => JSON.parse(stored.get(key) ?? 'null'),
      set: async (key, value) => void stored.set(key, JSON.stringify(value)),
    },
    newId: randomUUID,
    uses24HourClock: () => true,
  };
}
