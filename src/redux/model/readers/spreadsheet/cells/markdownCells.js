// The tables and headings of a Markdown file, a line a row.
import { plural } from '@lingui/core/macro';

import { eachWithPauses } from '@/redux/model/values/eachWithPauses';
import { checkSheetSize, hasContent } from './sheet';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Row, Sheet } from './sheet' */

const SEARCHED_CHARACTERS = 65_536;
const RULE_UNDER_HEADER = /^[ |:]*-[ :-]*\|[ |:-]*-[ |:]*\r?$/m;
const QUOTED_CELL = /(^|[,;\t\n])("[^"]*("|$))+/g;
const HEADING = /^#+ /;
const EMPHASIS = /(\*\*|__|`)(?=\S)([^*_`]+)\1/g;

/**
 * A table inside a quoted cell of a CSV file does not count.
 * @param {string} text
 */
export const isMarkdown = (text) => RULE_UNDER_HEADER.test(text.slice(0, SEARCHED_CHARACTERS).replace(QUOTED_CELL, ''));

/** @param {string} cell */
const plainCell = (cell) =>
  cell
    .replace(EMPHASIS, '$2')
    .replace(/<br ?\/?>/g, '\n')
    .replaceAll('\\|', '|')
    .trim();

/** @param {string} line Trimmed. */
function cellsOf(line) {
  if (HEADING.test(line)) return [line.replace(HEADING, '')];
  return line.includes('|') ? line.replace(/^\||(?<!\\)\|$/g, '').split(/(?<!\\)\|/) : null;
}

/**
 * @param {string} text
 * @param {Pause} pause
 * @returns {Promise<Sheet>}
 */
export async function readMarkdown(text, pause) {
  /** @type {Row[]} */
  const rows = [];
  let [cellCount, proseLines] = [0, 0];
  await eachWithPauses(text.split('\n'), pause, (line, index) => {
    const cells = cellsOf(line.trim());
    if (!cells) proseLines += Number(hasContent([line]));
    else if (hasContent(cells)) rows.push({ number: index + 1, cells: cells.map(plainCell) });
    cellCount += cells?.length ?? 0;
    checkSheetSize(rows.length, cellCount);
  });
  const notice = plural(proseLines, {
    one: '# line outside the tables: not imported.',
    other: '# lines outside the tables: not imported.',
  });
  return { name: '', rows, delimiter: '|', notices: proseLines > 0 ? [notice] : [] };
}
