// Builds complete records from values that foreignValues.js has checked against our limits.
import { t } from '@lingui/core/macro';

import { blankRecord } from '@/redux/model/records/fields';
import { LIMITS } from '@/redux/model/values/limits';
import { formatCount, isLongerThan } from '@/redux/model/values/text';
import { cutTo, storable } from './foreignValues';

/** @import { Entity, LibraryItem, LibraryKind, Records, Shot } from '@/redux/model/records/records' */
/** @import { Fitted } from './foreignValues' */
/** @import { LibraryMatcher } from './libraryMatcher' */
/** @import { Notices } from './notices' */

/** The creation time of a record for which the file gives none. */
export const NO_TIME = new Date(0).toISOString();

/**
 * The user's note, then the remarks. When they are too long together, the end of the note is cut off.
 * @param {string} note
 * @param {string[]} remarks
 */
function joinNotes(note, remarks) {
  const whole = storable(remarks.length === 0 ? note : [note, ...remarks].filter(Boolean).join('\n'));
  if (!isLongerThan(whole, LIMITS.noteLength)) return { notes: whole || null, isCut: false };
  const room = Math.max(LIMITS.noteLength / 2, LIMITS.noteLength - note.length);
  const ending = cutTo(remarks.map((remark) => `\n${remark}`).join(''), room);
  return { notes: (cutTo(note, LIMITS.noteLength - ending.length) + ending).trimStart(), isCut: true };
}

/**
 * Builds a complete record.
 * @template {Entity} E
 * @param {E} entity
 * @param {Partial<Records[E]>} known Values that need no check, with the user's own notes.
 * @param {Record<string, Fitted>} fitted By field. An entry with a blank value adds only its remark.
 * @param {Notices | null} notices
 * @returns {Records[E]}
 */
export function buildRecord(entity, known, fitted, notices) {
  /** @type {Record<string, any>} */
  const record = blankRecord(entity, known);
  const remarks = [];
  for (const key in fitted) {
    const { value, remark, notice } = fitted[key];
    if (value !== null) record[key] = value;
    if (remark) remarks.push(remark);
    if (notice) notices?.count(entity, notice);
  }
  const { notes, isCut } = joinNotes(record.notes ?? '', remarks);
  record.notes = notes;
  if (isCut)
    notices?.count(
      entity,
      t`The notes are cut to the limit of ${{ most: formatCount(LIMITS.noteLength) }} characters.`,
    );
  return /** @type {Records[E]} */ (record);
}

/**
 * The library's id for an item of the file. Notices about values that did not fit are counted only for a new item.
 * @param {LibraryKind} kind
 * @param {string} id The file's id for it.
 * @param {(notices: Notices | null) => LibraryItem} build
 * @param {{ matcher: LibraryMatcher, notices: Notices }} reading
 */
export function placeItem(kind, id, build, { matcher, notices }) {
  const before = matcher.added[kind].length;
  const localId = matcher.resolve(kind, id, () => build(null));
  if (matcher.added[kind].length > before) build(notices);
  return localId;
}

/**
 * Where a file marks several shots of a bean as best, the latest of them keeps the mark.
 * @param {Shot[]} shots Changed in place.
 * @param {Notices} notices
 */
export function keepOneBestPerBean(shots, notices) {
  /** @type {Map<string, Shot>} */
  const bests = new Map();
  for (const shot of shots) {
    if (!shot.isPersonalBest) continue;
    const rival = bests.get(shot.beanId);
    const [kept, cleared] =
      rival && rival.pulledAt + rival.createdAt > shot.pulledAt + shot.createdAt ? [rival, shot] : [shot, rival];
    bests.set(shot.beanId, kept);
    if (!cleared) continue;
    cleared.isPersonalBest = false;
    cleared.notes = joinNotes(cleared.notes ?? '', [t`Marked as best in the imported file`]).notes;
    notices.count(
      'shots',
      t`A later shot of the same bean is also marked as personal best, so this mark goes into the notes.`,
    );
  }
}
