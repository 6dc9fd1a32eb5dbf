// Reads a column's header: the fields that it can mean, its unit and its rating scale.
import { foldText } from '../../text';
import {
  HEADER_WORDS,
  LINKING_WORDS,
  MEASURED_WORDS,
  NOTE_WORDS,
  OTHER_WORDS,
  SPARE_WORDS,
  UNIT_WORDS,
} from './headerWords';

/** @typedef {keyof typeof HEADER_WORDS} ColumnKey */

/**
 * @typedef {object} Header
 * @property {Partial<Record<ColumnKey, number>>} ranks The fields that it can mean. A lower rank is a closer match.
 * @property {boolean} isUnknown It names neither a field of ours nor anything else that we know.
 * @property {string | null} unit
 * @property {number | null} scale
 */

export const UNITS = new Map(
  Object.entries(UNIT_WORDS).flatMap(([unit, words]) => words.split(' ').map((word) => [word, unit])),
);

/** What a header that is only a unit means. */
const BARE_UNITS = /** @type {Record<string, string>} */ ({ s: 'seconds', c: 'degrees', f: 'degrees', ml: 'volume' });

const LONGEST_HEADER = 100;
const [MEASURED_BONUS, LOOSE_PENALTY] = [-100, 100];
const SCALE = /(?:\b[01]\s*(?:-|–|to|bis|a|\.\.)\s*|\/\s*|\b(?:out of|of|von|sur|su|sobre)\s+)(\d{1,3})\b/;

/**
 * Phrases without their spaces, so that "Pre-infusion", "grind_size" and "GRINDSIZE" need no entries of their own.
 * @type {Map<string, [ColumnKey, number][]>}
 */
const MEANINGS = new Map();
for (const [key, phrases] of /** @type {[ColumnKey, string][]} */ (Object.entries(HEADER_WORDS))) {
  phrases.split(',').forEach((phrase, rank) => {
    const joined = phrase.replace(/\s/g, '');
    MEANINGS.set(joined, [...(MEANINGS.get(joined) ?? []), [key, rank]]);
  });
}

/** @param {string} text */
const wordsOf = (text) =>
  text.split(/[^a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/).filter((word) => word && !LINKING_WORDS.has(word));

/**
 * @param {string[]} words
 * @param {number} shift
 */
function ranksOf(words, shift) {
  const meanings = MEANINGS.get(words.join(''));
  return meanings && Object.fromEntries(meanings.map(([key, rank]) => [key, rank + shift]));
}

/**
 * @param {string[]} words
 * @param {string | null} unit
 */
function findRanks(words, unit) {
  const plain = words.filter((word) => !MEASURED_WORDS.has(word));
  const shift = plain.length < words.length && plain.length > 0 ? MEASURED_BONUS : 0;
  // "Dosis in g" and "Dose en g".
  const beforeUnit = unit && /^(in|en|em)$/.test(plain.at(-1) ?? '') ? plain.slice(0, -1) : plain;
  return (
    ranksOf(words, 0) ??
    ranksOf(plain, shift) ??
    ranksOf(beforeUnit, shift) ??
    ranksOf(
      beforeUnit.filter((word) => !SPARE_WORDS.has(word)),
      shift + LOOSE_PENALTY,
    )
  );
}

/**
 * @param {string} label
 * @returns {Header}
 */
export function readHeader(label) {
  const spaced = label
    .slice(0, LONGEST_HEADER)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/º/g, '°');
  const text = foldText(spaced.replace(/[★⭐]+/, ' stars ')).replace(/\bmm?:ss\b/, 's');
  const scale = Number(SCALE.exec(text)?.[1]);
  const bare = text.replace(SCALE, ' ');
  const all = wordsOf(bare);
  const units = all.flatMap((word) => UNITS.get(word) ?? []);
  const unit = units.length === 1 || new Set(units).size === 1 ? units[0] : null;
  /** @param {string[]} words */
  const withoutUnits = (words) => words.filter((word) => !UNITS.has(word) && !/^deg(rees)?$/.test(word));
  const words = withoutUnits(all);
  const isOther = OTHER_WORDS.test(words.join(' '));
  const aside = /[([].*/.exec(bare)?.[0] ?? '';

  const ranks =
    findRanks(words.length === 0 && unit ? [BARE_UNITS[unit] ?? ''] : words, unit) ??
    // "Date (dd/mm/yyyy)" and "Grind (Niche)", but not "Yield (target)".
    (aside && !OTHER_WORDS.test(wordsOf(aside).join(' '))
      ? findRanks(withoutUnits(wordsOf(bare.replace(aside, ''))), unit)
      : undefined) ??
    (NOTE_WORDS.test(words.join(' ')) ? { notes: LOOSE_PENALTY } : undefined);
  const isNumbering = label.trim() === '#' || (/#/.test(label) && words.join('') === 'shot');
  return {
    ranks: isNumbering ? {} : (ranks ?? {}),
    isUnknown: !ranks && !isNumbering && !isOther,
    unit,
    scale: scale >= 2 ? scale : null,
  };
}
