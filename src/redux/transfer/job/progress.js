/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @typedef {{ step: string, fraction: number }} Progress */
/** @typedef {(progress: Progress) => void} OnProgress */
/** @typedef {(step: string) => Pause} Pace Starts a step, and returns the pause that its loops await. */

/** Short enough for taps to be answered, long enough that drawing takes little of the time. */
const WORK_MS = 30;
const REPORT_MS = 120;

/**
 * @param {import('@/redux/device/device').Device} device
 * @param {OnProgress} [onProgress]
 * @returns {Pace}
 */
export function createPace(device, onProgress) {
  let pausedAt = performance.now();
  // A job that ends at once shows no progress.
  let reportedAt = pausedAt;
  return (step) => async (done, total) => {
    const now = performance.now();
    if (now - reportedAt >= REPORT_MS) {
      reportedAt = now;
      onProgress?.({ step, fraction: total > 0 ? Math.min(done / total, 1) : 0 });
    }
    if (now - pausedAt < WORK_MS) return;
    await device.nextTurn();
    pausedAt = performance.now();
  };
}
