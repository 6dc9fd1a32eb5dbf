// Scales and machines export the curve of one shot, a row for each sample. That is no log.
import { readDuration } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { cellIn } from './columns';

/** @import { Table } from '@/redux/model/readers/spreadsheet/tables/tables' */

/** Known apps use these headers only for a curve. */
const SAMPLE_HEADER = /^(information_type|sampleTimeCorrected)$/i;
const CLOCK_HEADER = /time|elapsed|zeit|^(t|s|ms|sec\w*)\b/i;
const LEAST_SAMPLES = 20;
const LATEST_START_SECONDS = 2;

/**
 * Without such a header, a curve shows by a time that starts near 0 and rises from row to row.
 * @param {Table} table
 */
export function isCurve({ labels, rows }) {
  if (labels.some((label) => SAMPLE_HEADER.test(label))) return true;
  if (rows.length < LEAST_SAMPLES) return false;
  return labels.some((label, index) => {
    if (!CLOCK_HEADER.test(label)) return false;
    const times = rows.slice(0, LEAST_SAMPLES).map(({ cells }) => readDuration(cellIn(cells, { index }), null).value);
    const onlyRises = times.every((time, at) => at === 0 || time >= times[at - 1]);
    return times[0] < LATEST_START_SECONDS && onlyRises && new Set(times).size > LEAST_SAMPLES / 2;
  });
}
