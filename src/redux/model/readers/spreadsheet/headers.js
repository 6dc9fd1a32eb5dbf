// Reads a column's header: the fields that it can mean, its unit and its rating scale.
import { foldText } from '@/redux/model/values/text';
import {
  HEADER_WORDS,
  LINKING_WORDS,
  MEASURED_WORDS,
  NOTE_WORDS,
  OTHER_WORDS,
  SPARE_WORDS,
  UNIT_WORDS,
} from './headerVocabulary';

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

const SIGNS = /** @type {Record<string, string>} */ ({
  º: '',
  '#': 'number',
  '%': 'percent',
  '★': 'stars',
  '⭐': 'stars',
});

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
  const shift = plain.length < words.length ? MEASURED_BONUS : 0;
  // "Dosis in g" and "Dose en g".
  const beforeUnit = unit && /^(in|en|em)$/.test(plain.at(-1) ?? '') ? plain.slice(0, -1) : plain;
  const essential = beforeUnit.filter((word) => !SPARE_WORDS.has(word));
  return (
    ranksOf(words, 0) ??
    ranksOf(plain, shift) ??
    ranksOf(beforeUnit, shift) ??
    ranksOf([...beforeUnit, unit ?? ''], shift) ??
    ranksOf(essential, shift + LOOSE_PENALTY)
  );
}

/** @param {string} text */
const namingWordsOf = (text) => wordsOf(text).filter((word) => !UNITS.has(word) && !/^deg(rees)?$/.test(word));

/**
 * A header with something in brackets: "Date (roast)" is a roast date, "Grind (Niche)" a grind, and "Yield (target)" no yield.
 * @param {string} text
 * @param {string | null} unit
 */
function findRanksBesideBrackets(text, unit) {
  const start = text.search(/[([]/);
  if (start < 0) return undefined;
  const [before, inside] = [text.slice(0, start), text.slice(start)].map(namingWordsOf);
  return (
    findRanks([...inside, ...before], unit) ??
    (OTHER_WORDS.test(inside.join(' ')) ? undefined : findRanks(before, unit))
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
    .replace(/[º#%]|[★⭐]+/g, (sign) => ` ${SIGNS[sign[0]]} `);
  const folded = foldText(spaced).replace(/\b(mm?|min):s(s|ec)?\b/, 's');
  const text = folded.replace(SCALE, ' ');
  const units = new Set(wordsOf(text).flatMap((word) => UNITS.get(word) ?? []));
  const unit = units.size === 1 ? [...units][0] : null;
  const scale = unit === 'percent' ? 100 : Number(SCALE.exec(folded)?.[1]);
  const words = namingWordsOf(text);
  const ranks =
    findRanks(words.length === 0 && unit ? [BARE_UNITS[unit] ?? ''] : words, unit) ??
    findRanksBesideBrackets(text, unit) ??
    (NOTE_WORDS.test(words.join(' ')) ? { notes: LOOSE_PENALTY } : undefined);
  return {
    ranks: ranks ?? {},
    isUnknown: !ranks && !OTHER_WORDS.test(words.join(' ')),
    unit,
    scale: scale >= 2 ? scale : null,
  };
}
