// Reads a column's header: the fields that it can mean, its unit and its rating scale.
import intersection from 'lodash/intersection';
import mapValues from 'lodash/mapValues';

import { TAG_TYPES } from '@/redux/model/records/tags';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { foldText } from '@/redux/model/values/text';
import { HEADER_WORDS, TAG_HEADERS } from './headerVocabulary';
import {
  FILLER_WORDS,
  LINKING_WORDS,
  MEASURED_WORDS,
  NOTE_WORDS,
  OTHER_SUBJECTS,
  OTHER_WORDS,
  UNIT_WORDS,
  WEAK_TERMS,
  WEIGHT_WORDS,
} from './qualifierVocabulary';

/** @typedef {keyof typeof HEADER_WORDS} ColumnKey */
/** @typedef {Partial<Record<ColumnKey, number>>} Ranks The fields that words can mean. A lower rank is a closer match. */

/**
 * @typedef {object} Header
 * @property {Ranks} ranks
 * @property {boolean} isUnknown It has words that we do not know, so its ranks, if it has any, are a guess.
 * @property {string[]} [mentions] Of an unknown header: every field that one of its words can mean.
 * @property {string | null} unit
 * @property {number | null} scale
 */

/** The unit of each spelling: as it is written, for cells, and without accents, for headers. */
export const UNITS = new Map(
  Object.entries(UNIT_WORDS).flatMap(([unit, words]) =>
    `${words} ${foldText(words)}`.split(' ').map((word) => [word, unit]),
  ),
);

const SIGNS = /** @type {Record<string, string>} */ ({
  º: '',
  '#': 'number',
  '%': 'percent',
  '★': 'stars',
  '⭐': 'stars',
});

const LONGEST_HEADER = 100;
const MOST_REMEMBERED = 5000;
const MOST_WORDS_IN_TERM = 3;
const [MEASURED_BONUS, LOOSE_PENALTY, SEVERAL_TERMS_RANK, GUESS_RANK] = [-100, 100, 200, 300];
const SCALE =
  /(?:\b[01]\s*(?:[-–~〜]|to|bis|a|tot|do|\.\.)\s*|\/\s*|\b(?:out of|of|von|sur|su|sobre)\s+|满分|\b(?=\d+(?:点満点|段階|分制)))(\d{1,3})\b/;

/**
 * The terms without their spaces, except before a unit, so that "Pre-infusion", "grind_size" and "GRINDSIZE" need no entries of their own.
 * @type {Map<string, Ranks>}
 */
const TERMS = new Map();
for (const [key, terms] of Object.entries(HEADER_WORDS)) {
  terms.split(',').forEach((term, rank) => {
    const joined = foldText(term.trim()).replace(/\s+(\S+)/g, (_, word) => (UNITS.has(word) ? ` ${word}` : word));
    TERMS.set(joined, { ...TERMS.get(joined), [key]: rank });
  });
}

/** @param {string} text In lower case and without accents. A change of script ends a word too, as in "粉量g". */
export const wordsOf = (text) =>
  (text.match(/[a-z0-9\u00c0-\u1fff]+|[\u3040-\ud7ff]+/g) ?? []).filter((word) => !LINKING_WORDS.has(word));

/** @param {string} text */
const namingWordsOf = (text) => wordsOf(text).filter((word) => !UNITS.has(word) && !/^deg(rees)?$/.test(word));

/**
 * @param {string[]} words
 * @param {string | null} unit
 */
function asOneTerm(words, unit) {
  const joined = words.join('');
  // "Dosis in g" and "Dose en g".
  const beforeUnit = unit && /^(in|en|em|w)$/.test(words.at(-1) ?? '') ? words.slice(0, -1).join('') : joined;
  return TERMS.get(`${beforeUnit} ${unit}`) ?? TERMS.get(joined) ?? TERMS.get(beforeUnit);
}

/**
 * A header that is one term, maybe with something in brackets: "Date (roast)" is a roast date, "Grind (Niche)" a
 * grind, and "Yield (target)" no yield.
 * @param {string} text
 * @param {string | null} unit
 */
function readAsTerm(text, unit) {
  const bracket = text.search(/[([【]|$/);
  const [before, inside] = [text.slice(0, bracket), text.slice(bracket)].map(namingWordsOf);
  if (before.length + inside.length === 0) return TERMS.get(unit ?? '');
  return (
    asOneTerm([...before, ...inside], unit) ??
    asOneTerm([...inside, ...before], unit) ??
    ([OTHER_WORDS, OTHER_SUBJECTS].some((other) => other.test(inside.join(' '))) ? undefined : asOneTerm(before, unit))
  );
}

/**
 * Splits words into terms, the longest first, and the words that are in none.
 * @param {string[]} words
 */
function findTerms(words) {
  const [terms, unknown] = /** @type {string[][]} */ ([[], []]);
  for (let at = 0, length = 0; at < words.length; at += length || 1) {
    length = Math.min(MOST_WORDS_IN_TERM, words.length - at);
    while (length > 0 && !TERMS.has(words.slice(at, at + length).join(''))) length -= 1;
    if (length > 0) terms.push(words.slice(at, at + length).join(''));
    else unknown.push(words[at]);
  }
  return { terms, unknown };
}

/** @param {Ranks} ranks @param {number} shift */
const shifted = (ranks, shift) => mapValues(ranks, (rank = 0) => rank + shift);

/**
 * A header of several words means what all its terms agree on: "Ajuste de molienda" is a grind, and "Roast temp" nothing.
 * @param {string[]} words Without filler words.
 * @param {string | null} unit
 * @returns {Pick<Header, 'ranks' | 'isUnknown' | 'mentions'>}
 */
function readAsWords(words, unit) {
  const term = asOneTerm(words, unit) ?? (NOTE_WORDS.test(words.join(' ')) ? { notes: 0 } : undefined);
  if (term) return { ranks: shifted(term, LOOSE_PENALTY), isUnknown: false };
  const { terms, unknown } = findTerms(words);
  /** @param {string} found */
  const keysOf = (found) => Object.keys(TERMS.get(found) ?? {});
  const isOtherSubject = OTHER_SUBJECTS.test(unknown.join(' ')) && !terms.flatMap(keysOf).includes('overall');
  if (isOtherSubject || OTHER_WORDS.test(words.join(' '))) return { ranks: {}, isUnknown: false };

  const strong = terms.filter((found) => !WEAK_TERMS.has(found));
  const keys = intersection(...(strong.length > 0 || unknown.length > 0 ? strong : terms.slice(-1)).map(keysOf));
  const rank = unknown.length > 0 ? GUESS_RANK : SEVERAL_TERMS_RANK;
  return {
    ranks: Object.fromEntries(keys.map((key) => [key, rank])),
    isUnknown: unknown.length > 0 || keys.length === 0,
    mentions: terms.flatMap(keysOf),
  };
}

/**
 * @param {string} label
 * @returns {Header}
 */
export function readHeader(label) {
  const spaced = label
    .slice(0, LONGEST_HEADER)
    .replace(/([a-z]{2})([A-Z])/g, '$1 $2')
    .replace(/[º#%_]|[★⭐]+/g, (sign) => ` ${SIGNS[sign[0]] ?? ''} `);
  const folded = foldText(spaced)
    .replace(/\b(mm?|min):s(s|ec)?\b/, 's')
    .replace(WEIGHT_WORDS, 'weight');
  const text = folded.replace(SCALE, ' ');
  const units = new Set(wordsOf(text).flatMap((word) => UNITS.get(word) ?? []));
  const unit = units.size === 1 ? [...units][0] : null;
  const scale = unit === 'percent' ? 100 : Number(SCALE.exec(folded)?.[1]);

  const plain = readAsTerm(text, unit) ? text : text.replace(MEASURED_WORDS, ' ');
  const term = readAsTerm(plain, unit);
  const essential = namingWordsOf(plain).filter((word) => !FILLER_WORDS.has(word));
  const meaning = term ? { ranks: term, isUnknown: false } : readAsWords(essential, unit);
  const bonus = plain === text ? 0 : MEASURED_BONUS;
  return { ...meaning, ranks: shifted(meaning.ranks, bonus), unit, scale: scale >= 2 ? scale : null };
}

/**
 * Whether a header surely names a field.
 * @param {Header} header
 */
export const namesField = ({ ranks, isUnknown }) => !isUnknown && Object.keys(ranks).length > 0;

/** The same for any text. A file's labels repeat, so the latest answers are kept. @type {(text: string) => boolean} */
export const isLabel = onceForEach((text) => namesField(readHeader(text)), MOST_REMEMBERED);

/** The type of tag that a header names, if any. @param {string} label */
export function tagTypeOf(label) {
  const words = foldText(label.replace(/[\s_-]+/g, ' ')).normalize('NFC');
  return TAG_TYPES.find((type) => TAG_HEADERS[type].test(words.trim()));
}

/**
 * Whether a field is a header's closest meaning: "Coffee" is a bean before it is a dose.
 * @param {Header} header
 * @param {ColumnKey} key
 */
export const isClosestMeaning = ({ ranks }, key) => ranks[key] === Math.min(...Object.values(ranks));
