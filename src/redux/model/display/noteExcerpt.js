// A note on one line of a list, cut so that the words of a search are on it.
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import { foldForSearch, spellingsOf } from '@/redux/model/values/search';

/** @typedef {{ text: string, isMatch: boolean }} ExcerptPart */

/** More than the widest line holds. The screen cuts the rest. */
const LONGEST_LINE = 160;

/** How much of the text before a match is kept. */
const LONGEST_LEAD = 16;

const foldedLengthOf = memoize((/** @type {string} */ letter) => foldForSearch(letter).length);

/**
 * Folding changes a text's length: "ß" becomes "ss". This finds a place of the folded text in the text itself.
 * @param {string} text
 * @param {number} foldedIndex
 */
function indexBeforeFolding(text, foldedIndex) {
  let [index, folded] = [0, 0];
  for (const letter of text) {
    folded += foldedLengthOf(letter);
    if (folded > foldedIndex) break;
    index += letter.length;
  }
  return index;
}

/**
 * Where each word first stands in a text, in the text's order.
 * @param {string} text
 * @param {string[]} words
 */
function findWords(text, words) {
  const folded = foldForSearch(text);
  const places = words.flatMap(spellingsOf).flatMap((word) => {
    const at = folded.indexOf(word);
    if (at < 0) return [];
    // A search drops the ending of a long word.
    const ending = /^[a-z]*/.exec(folded.slice(at + word.length))?.[0] ?? '';
    return { start: indexBeforeFolding(text, at), end: indexBeforeFolding(text, at + word.length + ending.length) };
  });
  return sortBy(places, 'start');
}

/**
 * The end of the text before a match, from the start of a word if one is near.
 * @param {string} text
 */
function leadOf(text) {
  const letters = [...text.slice(-2 * LONGEST_LEAD - 2)];
  return letters.length <= LONGEST_LEAD ? text : `… ${letters.slice(-LONGEST_LEAD).join('').replace(/^\S* /, '')}`;
}

/**
 * @param {string} note
 * @param {string[]} [words] Of a search. Without a match, the excerpt is the note's start.
 * @returns {ExcerptPart[]}
 */
export function excerptOfNote(note, words = []) {
  const text = note.replace(/\s+/g, ' ').trim();
  const parts = [];
  let done = 0;
  for (const { start, end } of words.length > 0 ? findWords(text, words) : []) {
    if (end <= done) continue;
    parts.push(
      { text: leadOf(text.slice(done, start)), isMatch: false },
      { text: text.slice(Math.max(start, done), end), isMatch: true },
    );
    done = end;
  }
  parts.push({ text: text.slice(done, done + LONGEST_LINE), isMatch: false });
  return parts.filter((part) => part.text !== '');
}
