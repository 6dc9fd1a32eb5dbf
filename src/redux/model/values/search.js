// The one rule by which History, Library and the pickers search: every word, in any order, without case or accents.
import uniq from 'lodash/uniq';

import { foldText } from './text';

/** The database stores text that was folded by this, so a change here needs a migration. */
export const foldForSearch = (/** @type {string} */ text) => foldText(text).replace(/[‘’ʼ]/g, "'");

/**
 * A comma after a word only separates it from the next. A long word loses its ending, so "Ethiopians" finds Ethiopia.
 * @param {string} search
 */
export const searchWords = (search) =>
  uniq(
    foldForSearch(search)
      .split(/,*(?:\s+|$)/)
      .filter(Boolean)
      .map((word) => word.replace(/^([a-z]{5,}?)(?:ians?|ns?|s)$/, '$1')),
  );

/**
 * A number is found with either decimal mark.
 * @param {string} word
 */
export const spellingsOf = (word) =>
  uniq([word, ...['.', ','].map((mark) => word.replace(/(\d)[.,](?=\d)/g, `$1${mark}`))]);

/**
 * @param {string} folded
 * @param {string[]} words
 */
export const hasWords = (folded, words) =>
  words.every((word) => spellingsOf(word).some((spelling) => folded.includes(spelling)));
