// React Native Web sizes text in pixels, which a browser's text size setting does not reach.
const wanted = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

/** @type {typeof import('./fontScale').fontScale} */
export const fontScale = { wanted, ours: wanted };
