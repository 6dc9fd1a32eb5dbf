// A stopwatch on the monotonic clock.
import { asTyped } from './numbers';

/**
 * @typedef {object} Timer
 * @property {'idle' | 'running' | 'paused'} status
 * @property {number} elapsedMs The time counted before `startedAt`.
 * @property {number} startedAt
 * @property {boolean} leftForeground Whether that is what paused it.
 */

/**
 * @param {Timer} timer
 * @param {number} now
 */
export const elapsedAt = (timer, now) => timer.elapsedMs + (timer.status === 'running' ? now - timer.startedAt : 0);

/** @param {Timer} timer */
export const holdsTime = (timer) => timer.status === 'running' || timer.elapsedMs > 0;

/**
 * Seconds with tenths, cut as a stopwatch cuts them.
 * @param {number} elapsedMs
 */
export const formatElapsed = (elapsedMs) => asTyped((Math.floor(elapsedMs / 100) / 10).toFixed(1));
