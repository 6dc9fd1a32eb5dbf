// A row changes only what it says. A time of day that it lacks, and what a column that is gone put into the notes, stay.
import { LIMITS } from '@/redux/model/values/limits';
import { isLongerThan } from '@/redux/model/values/text';
import { comparable } from './importEntries';
import { wasEdited } from './versions';

/** @import { TableFacts } from '@/redux/model/readers/reading' */
/** @import { Match } from './mergeMatch' */
/** @import { Values } from './versions' */

/** The line break before a remark such as "Water: soft". */
const BEFORE_REMARK = /\n(?=[^\n]{1,100}?: )/;

/** @param {Values} fileValues */
const dayIn = ({ pulledAt }) => pulledAt?.slice(0, 10);
/** @param {string} remark */
const labelOf = (remark) => remark.slice(0, Math.max(0, remark.indexOf(': ')));
/** @param {string} remark */
const valueOf = (remark) => remark.slice(labelOf(remark).length);

/**
 * @param {string} notes
 * @param {number} ownLength That of the user's own note, with which they begin.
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
  /** A column under a new header has the same value. @param {string} remark */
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
 * Where the user's own note ends in a stored one. Of release 1.0.0's shots, only the first label tells that.
 * @param {string} notes
 * @param {Match['entry']} entry
 */
function ownLengthIn(notes, entry) {
  if (entry?.fileValues) return entry.fileValues.ownLength ?? Infinity;
  const end = `\n${notes}`.search(BEFORE_REMARK);
  return end < 0 ? Infinity : Math.max(0, end - 1);
}

/**
 * As `comparable`, without a time of day that the row has from its neighbour, since that changes as rows are added.
 * @param {Values} record
 * @param {string[]} keys
 * @param {TableFacts} [table]
 */
export function comparableRow(record, keys, table) {
  const fileValues = comparable(record, keys);
  if (fileValues.pulledAt && table?.rows.get(record.id)?.hasClock === false)
    fileValues.pulledAt = `${dayIn(fileValues)}T12:00`;
  return fileValues;
}

/**
 * The row as it counts against its stored shot.
 * @param {Match} match
 * @param {TableFacts} table
 * @returns {Match}
 */
export function keepUnsaid(match, table) {
  const { before, record, keys, ownLength } = match;
  let { entry } = match;
  if (!before) return match;
  const here = comparable(before, ['pulledAt', 'notes']);
  const [base, fileValues] = [entry?.fileValues ?? here, { ...match.fileValues }];
  if (fileValues.pulledAt && dayIn(fileValues) === dayIn(base) && !table.rows.get(record.id)?.hasClock) {
    fileValues.pulledAt = base.pulledAt;
  } else if (entry?.fileValues && fileValues.pulledAt !== base.pulledAt && !wasEdited(before)) {
    // The shot's time of day may be a neighbour's, and is no edit.
    entry = { ...entry, fileValues: { ...base, pulledAt: here.pulledAt } };
  }

  const changesNotes =
    before.notes && here.notes === base.notes && keys.includes('notes') && fileValues.notes !== base.notes;
  const joined =
    changesNotes &&
    joinParts(
      partsOf(before.notes, ownLengthIn(before.notes, entry)),
      partsOf(record.notes ?? '', ownLength ?? Infinity),
      table,
    );
  if (!joined || isLongerThan(joined.notes, LIMITS.noteLength)) return { ...match, entry, fileValues };
  const kept = { ...record, notes: joined.notes };
  return {
    ...match,
    entry,
    record: kept,
    fileValues: { ...fileValues, ...comparable(kept, ['notes']) },
    ownLength: joined.ownLength,
  };
}
