// The column in which a shot's own text is searched. The index of History holds it too, so a search reads no table.
import uniq from 'lodash/uniq';

import { foldForSearch } from '@/redux/model/values/search';

/** A longer note is searched in `notes` itself, rather than copied into both this column and its index. */
const LONGEST_COPIED_NOTE = 200;

/** Marks the column of a shot with such a long note. No search word holds a tab, so no search can match the mark. */
const LONG_NOTE_MARK = '\t';

/** What SQLite's `LIKE` does. */
const lowerAscii = (/** @type {string} */ text) => text.replace(/[A-Z]+/g, (letters) => letters.toLowerCase());

/**
 * The words of a note that `LIKE` alone does not make searchable.
 * @param {string} note
 */
const foreignWordsOf = (note) =>
  uniq(note.split(/\s+/).filter((word) => /[^ -~]/.test(word) && foldForSearch(word) !== lowerAscii(word)));

/** The fields that `searchColumnOf` reads. */
export const SEARCHED_KEYS = ['notes', 'grindSetting'];

/** @param {Pick<import('@/redux/model/records/records').Shot, 'notes' | 'grindSetting'>} shot */
export function searchColumnOf({ notes, grindSetting }) {
  const copied = notes && notes.length > LONGEST_COPIED_NOTE ? LONG_NOTE_MARK + foreignWordsOf(notes).join(' ') : notes;
  return foldForSearch([copied, grindSetting].join('\n'));
}

/**
 * The conditions under which a shot's own text holds a folded word. `LIKE` ignores the case of ASCII's letters.
 * @param {string} word
 * @returns {[condition: string, param: string][]}
 */
export const placesOfWord = (word) => [
  ['instr(searchText, ?)', word],
  [
    `(unicode(searchText) = ${LONG_NOTE_MARK.charCodeAt(0)} AND notes LIKE ? ESCAPE '!')`,
    `%${word.replace(/[%_!]/g, '!$&')}%`,
  ],
];
