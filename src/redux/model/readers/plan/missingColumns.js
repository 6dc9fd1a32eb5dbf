// A row without a time of day leaves its shot's time as it is. A column that was removed from the sheet leaves the
// remark, such as "Water: soft", that it once added to the shot's notes.
import { LIMITS } from '@/redux/model/values/limits';
import { isLongerThan } from '@/redux/model/values/text';
import { comparable, dayIn } from './comparable';

/** @import { TableFacts } from '@/redux/model/readers/reading' */
/** @import { Match } from './matches' */
/** @import { Values } from './versions' */

/** The line break before a remark. */
const BEFORE_REMARK = /\n(?=[^\n]{1,100}?: )/;

/** @param {string} remark */
export const labelOf = (remark) => remark.slice(0, Math.max(0, remark.indexOf(': ')));
/** @param {string} remark */
const valueOf = (remark) => remark.slice(labelOf(remark).length);

/**
 * @param {string} notes
 * @param {number} ownLength The length of the user's own note, which comes before the remarks.
 */
const partsOf = (notes, ownLength) => ({
  own: notes.slice(0, ownLength),
  remarks: notes.slice(ownLength).replace(/^\n/, '').split(BEFORE_REMARK).filter(Boolean),
});

/**
 * The file's notes, with the parts of the stored ones for which it has no column, each in its old place.
 * @param {ReturnType<typeof partsOf>} stored
 * @param {ReturnType<typeof partsOf>} written
 * @param {TableFacts} table
 * @returns {{ notes: string, ownLength: number } | null} null when there are no such parts.
 */
function joinParts(stored, written, { hasNotes, remarkLabels }) {
  const fresh = new Set(written.remarks);
  const lines = [written.own, ...written.remarks].join('\n').split('\n');
  /** A column whose header was changed is not gone: its value is still there. @param {string} remark */
  const isGone = (remark) =>
    labelOf(remark) !== '' &&
    !remarkLabels.some((label) => remark.startsWith(`${label}: `)) &&
    !lines.some((line) => labelOf(line) === labelOf(remark)) &&
    !written.remarks.some((other) => valueOf(other) === valueOf(remark) && !stored.remarks.includes(other));
  const own = hasNotes ? written.own : stored.own;
  if (own === written.own && !stored.remarks.some(isGone)) return null;

  const remarks = stored.remarks.map((remark) => {
    const next = isGone(remark) ? remark : [...fresh].find((other) => labelOf(other) === labelOf(remark));
    fresh.delete(next ?? '');
    return next;
  });
  return { notes: [own, ...remarks, ...fresh].filter(Boolean).join('\n'), ownLength: own.length };
}

/**
 * Where the user's own note ends in stored notes. Without an import entry, it ends at the first remark.
 * @param {string} notes
 * @param {Match['entry']} entry
 */
function ownLengthIn(notes, entry) {
  if (entry?.fileValues) return entry.fileValues.ownLength ?? Infinity;
  const end = `\n${notes}`.search(BEFORE_REMARK);
  return end < 0 ? Infinity : Math.max(0, end - 1);
}

/**
 * The match with the values that count against its shot.
 * @param {Match} match
 * @param {Values} before
 * @param {TableFacts} table
 * @returns {Match}
 */
export function allowForMissingColumns(match, before, table) {
  const { record, keys, entry, facts } = match;
  const here = comparable(before, ['pulledAt', 'notes']);
  const [earlier, fileValues] = [entry?.fileValues ?? here, { ...match.fileValues }];
  if (fileValues.pulledAt && !facts?.hasClock && dayIn(fileValues) === dayIn(earlier)) {
    fileValues.pulledAt = earlier.pulledAt;
  }

  const changesNotes = here.notes === earlier.notes && keys.includes('notes') && fileValues.notes !== earlier.notes;
  const joined =
    changesNotes &&
    before.notes &&
    joinParts(
      partsOf(before.notes, ownLengthIn(before.notes, entry)),
      partsOf(record.notes ?? '', facts?.ownLength ?? Infinity),
      table,
    );
  if (!joined || isLongerThan(joined.notes, LIMITS.noteLength)) return { ...match, fileValues };
  Object.assign(fileValues, comparable(joined, ['notes']), { ownLength: joined.ownLength });
  return { ...match, record: { ...record, notes: joined.notes }, fileValues };
}
