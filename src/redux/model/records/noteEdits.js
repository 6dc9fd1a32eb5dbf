// Times alone cannot tell whether a note was written over another, or without knowing of it. So a note also lists the
// edits that went into it. When each of two versions has an edit that the other lacks, both texts stay.
import dropWhile from 'lodash/dropWhile';
import mergeWith from 'lodash/mergeWith';

import { stableId } from '@/redux/model/values/ids';
import { LIMITS } from '@/redux/model/values/limits';
import { isLongerThan } from '@/redux/model/values/text';

/** @typedef {Record<string, number>} NoteEdits By an edit's id, how many times it saved the note. */

/**
 * @param {NoteEdits | undefined} edits
 * @param {string} id
 * @returns {NoteEdits}
 */
export const withNoteEdit = (edits, id) => ({ ...edits, [id]: (edits?.[id] ?? 0) + 1 });

/**
 * The id of an edit that saves the note once. Two devices that write the same text at the same time made one edit.
 * @param {string} time
 * @param {string | null} text
 */
export const noteEditId = (time, text) => stableId(`${time} ${text}`).slice(0, 8);

/** @param {NoteEdits} [edits] @param {NoteEdits} [others] */
export const hasEditsOf = (edits = {}, others = {}) => Object.keys(others).every((id) => edits[id] >= others[id]);

/** @param {NoteEdits} [a] @param {NoteEdits} [b] @returns {NoteEdits} */
export const editsOfBoth = (a, b) => mergeWith({ ...a }, b, (count = 0, other) => Math.max(count, other));

/**
 * The first note, and then the second from its first new line on. The lines before that are what both started from.
 * @param {string | null} first
 * @param {string | null} second
 * @returns {{ notes: string | null, fit: boolean }}
 */
export function joinNotes(first, second) {
  const known = new Set(first?.split('\n'));
  const added = dropWhile(second?.split('\n'), (line) => line === '' || known.has(line));
  const holdsFirst = `\n${second ?? ''}\n`.includes(`\n${first ?? ''}\n`);
  const notes = holdsFirst ? (second ?? '') : [first, added.join('\n').trimEnd()].filter(Boolean).join('\n');
  return { notes: notes || null, fit: !isLongerThan(notes, LIMITS.noteLength) };
}
