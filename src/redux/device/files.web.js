/** @type {typeof import('./files').files} */
export const files = {};
