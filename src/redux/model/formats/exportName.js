import moment from 'moment';

import { wallClockOf } from '@/redux/model/values/time';

/**
 * "espresso-shots-2026-11-14-0710.csv", by the device's clock.
 * @param {string} subject
 * @param {string} instant
 * @param {string} extension
 */
export function exportName(subject, instant, extension) {
  const minute = moment.utc(wallClockOf({ pulledAt: instant, utcOffsetMinutes: null })).format('YYYY-MM-DD-HHmm');
  return `espresso-${subject}-${minute}.${extension}`;
}

/** @param {{ createdAt: string }} snapshot */
export const snapshotExportName = ({ createdAt }) => exportName('snapshot', createdAt, 'json');
