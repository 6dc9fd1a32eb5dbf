/** @typedef {typeof import('./jobs')} Jobs */

/**
 * The one way in to the code that exports, imports and restores. The bundler would move it into
 * the start-up download if the screens that share it imported it directly.
 */
export const loadJobs = () => import('./jobs');
