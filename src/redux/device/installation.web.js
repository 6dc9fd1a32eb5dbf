import { Workbox } from 'workbox-window';

/** @type {Workbox | undefined} */
let workbox;

/** @type {typeof import('./installation').installation} */
export const installation = {
  keepStorage: () => navigator.storage.persist(),

  // The vendor is Apple in Safari, and in every browser on an iPhone or iPad.
  isClearedWhenUnused: () => /^Apple/.test(navigator.vendor) && !matchMedia('(display-mode:standalone)').matches,

  async storeApp(onUpdateReady) {
    if (__DEV__) return;
    workbox = new Workbox('/sw.js');
    workbox.addEventListener('waiting', onUpdateReady);
    await workbox.register();
  },

  takeUpdate() {
    workbox?.addEventListener('controlling', () => location.reload());
    workbox?.messageSkipWaiting();
  },
};
