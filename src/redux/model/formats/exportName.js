import { wallClockOf } from '@/redux/model/values/time';

/**
 * "espresso-shots-2026-11-14-0710.csv", by the device's clock.
 * @param {string} subject
 * @param {string} instant
 * @param {string} extension
 */
export function exportName(subject, instant, extension) {
  const minute = wallClockOf({ pulledAt: instant, utcOffsetMinutes: null }).slice(0, 16);
  return `espresso-${subject}-${minute.replace('T', '-').replace(':', '')}.${extension}`;
}

/** @param {{ createdAt: string }} snapshot */
export const snapshotExportName = ({ createdAt }) => exportName('snapshot', createdAt, 'json');
