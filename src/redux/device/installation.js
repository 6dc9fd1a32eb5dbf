/** What a browser needs in order to keep the app and its log. A phone app is installed already. */
export const installation = {
  /** Whether the system promises not to clear the app's storage by itself. */
  keepStorage: async () => true,

  /** Whether the system clears the app's storage after 7 days without a visit. */
  isClearedWhenUnused: () => false,

  /**
   * Stores the app for use offline.
   * @param {() => void} _onUpdateReady Called when a new version has been stored and is ready to start.
   */
  storeApp: async (_onUpdateReady) => {},

  /** Restarts the app as the new version that `storeApp` reported. */
  takeUpdate: () => {},
};
