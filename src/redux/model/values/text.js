import { isolate } from './isolate';
import { withMarks } from './numbers';

export const MISSING = '—';

/** Letters that Unicode does not decompose into a plain letter and an accent. */
const PLAIN_LETTERS = /** @type {Record<string, string>} */ ({
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
});

/**
 * Text without case or accents, for search.
 * @param {string} text
 */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036fßæœøłđıς]/g, (letter) => PLAIN_LETTERS[letter] ?? '');

/**
 * A name without case or extra spaces. Going through upper case makes "ß" and "SS" one.
 * @param {string} name
 */
export const caseless = (name) => name.normalize('NFC').trim().replace(/\s+/g, ' ').toUpperCase().toLowerCase();

/**
 * What to sort names by. Numbers go by their value, so "Lot 2" comes before "Lot 10".
 * @param {string} name
 */
export const nameSortKey = (name) => foldText(name).replace(/\d+/g, (digits) => digits.padStart(16, '0'));

/** @param {number} count */
export const formatCount = (count) => withMarks(count);

/**
 * Joins the facts that are present, for the screen.
 * @param {(string | null | undefined | false)[]} facts
 */
export const joinFacts = (...facts) => facts.flatMap((fact) => (fact ? isolate(fact) : [])).join(' · ');

/**
 * Counts an emoji as one character, without spreading a text that is far too long.
 * @param {string} text
 * @param {number} most
 */
export const isLongerThan = (text, most) => text.length > most && (text.length > 2 * most || [...text].length > most);

/** A line for each part that is there. @param {(string | null | false | undefined)[]} lines */
export const joinLines = (...lines) => lines.filter(Boolean).join('\n');
