// The tags of a row, from the columns that hold them.
import { fromTagCell } from '@/redux/model/formats/tagCell';
import { createTagFitter } from '@/redux/model/readers/foreign/foreignTags';
import { readFlag } from '@/redux/model/readers/spreadsheet/notation/amounts';
import { withoutMarkup } from '@/redux/model/readers/spreadsheet/notation/names';
import { NO_TAG } from '@/redux/model/readers/spreadsheet/notation/rowVocabulary';
import { textOf } from '@/redux/model/readers/spreadsheet/values/rows';
import { findNamesake, TAG_KEYS, TAG_TYPES, tagIdOf } from '@/redux/model/records/tags';
import { foldText } from '@/redux/model/values/text';

/** @import { LibraryMatcher } from '@/redux/model/readers/foreign/libraryMatcher' */
/** @import { Column } from '@/redux/model/readers/spreadsheet/columns/columns' */
/** @import { Values } from '@/redux/model/readers/spreadsheet/values/fitCells' */
/** @import { LogRow } from '@/redux/model/readers/spreadsheet/values/rows' */
/** @import { Library } from '@/redux/model/records/records' */

const HASHTAGS = /^#\S+(\s+#\S+)*$/;

/** A number, with a decimal comma or a unit too. */
const NUMBER = /^[-+]?\d+([.,]\d+)?\s*\S{0,4}$/;

/**
 * A tick makes a tag of the header, and a bare number takes the header with it: "Puck screen", "Paper filters: 2".
 * @param {string} cell
 * @param {Column} column
 */
function namesIn(cell, { label, samples }) {
  const isTicked = readFlag(cell);
  const isCount = cell === '1' && samples.some((sample) => NUMBER.test(sample) && readFlag(sample) === null);
  if (isTicked && !isCount) return [label];
  if (isTicked === false || NO_TAG.test(foldText(cell))) return [];
  if (NUMBER.test(cell)) return [`${label}: ${cell}`];
  return fromTagCell(withoutMarkup(cell)).flatMap((name) => (HASHTAGS.test(name) ? name.slice(1).split(/\s+#/) : name));
}

/**
 * @param {LibraryMatcher} matcher
 * @param {Library} library
 * @returns {(row: LogRow) => Values}
 */
export function createTagReader(matcher, library) {
  const fitForeign = createTagFitter(matcher);
  // This app's own CSV has the names that the tags have now. Any other file may still have a tag's first name.
  const fitOwn = createTagFitter(matcher, (tag) => findNamesake(library.tags, tag)?.id ?? tagIdOf(tag));
  return (row) => {
    const { tagColumns, isExact, matches } = row.layout;
    /** @type {Values} */
    const values = {};
    for (const type of TAG_TYPES.filter((each) => tagColumns[each].length > 0)) {
      const names = tagColumns[type].flatMap((column) => {
        const cell = textOf(row, column).trim();
        return (column === matches[TAG_KEYS[type]] ? fromTagCell(cell) : namesIn(cell, column)).map((name) => ({
          name,
        }));
      });
      values[TAG_KEYS[type]] = (isExact ? fitOwn : fitForeign)(type, names);
    }
    return values;
  };
}
