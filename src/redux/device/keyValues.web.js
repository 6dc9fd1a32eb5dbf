// AsyncStorage is localStorage here, which reaches the disk up to a minute late, so a kill would undo a setting.
// IndexedDB gets there at once, but misses a write that a reload cuts off. So each value goes to both, with a count of
// its writes that tells which is newer.
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as durable from 'idb-keyval';

/** @param {string} key */
const countKeyOf = (key) => `${key}.writes`;

/** @param {string} key */
const countOf = (key) => Number(localStorage.getItem(countKeyOf(key)));

/** @type {(key: string, written: { text: string, count: number }) => Promise<void>} */
const store = (key, { text, count }) =>
  AsyncStorage.multiSet([
    [key, text],
    [countKeyOf(key), `${count}`],
  ]);

/** @type {typeof import('./keyValues').keyValues} */
export const keyValues = {
  async get(key) {
    const kept = await durable.get(key).catch(() => undefined);
    if (kept?.count > countOf(key)) await store(key, kept);
    return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
  },

  async set(key, value) {
    const written = { text: JSON.stringify(value), count: countOf(key) + 1 };
    await Promise.all([store(key, written), durable.set(key, written).catch(() => {})]);
  },
};
