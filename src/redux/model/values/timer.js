// A stopwatch on the monotonic clock.
import { asTyped } from './numbers';

/**
 * @typedef {object} Timer
 * @property {'idle' | 'running' | 'paused'} status
 * @property {number} elapsedMs The time counted before `startedAt`.
 * @property {number} startedAt
 * @property {boolean} leftForeground Whether it was paused because the app went to the background.
 */

/**
 * @param {Timer} timer
 * @param {number} now
 */
export const elapsedAt = (timer, now) => timer.elapsedMs + (timer.status === 'running' ? now - timer.startedAt : 0);

/** @param {Timer} timer */
export const holdsTime = (timer) => timer.status === 'running' || timer.elapsedMs > 0;

/**
 * Seconds with tenths, rounded down as on a stopwatch.
 * @param {number} elapsedMs
 */
export const formatElapsed = (elapsedMs) => asTyped((Math.floor(elapsedMs / 100) / 10).toFixed(1));
