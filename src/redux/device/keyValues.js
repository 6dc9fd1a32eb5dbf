import AsyncStorage from '@react-native-async-storage/async-storage';

/** Small JSON values: preferences and drafts. */
export const keyValues = {
  /**
   * @param {string} key
   * @returns {Promise<unknown>} null when absent.
   */
  get: async (key) => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),

  /**
   * @param {string} key
   * @param {unknown} value
   */
  set: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
};
