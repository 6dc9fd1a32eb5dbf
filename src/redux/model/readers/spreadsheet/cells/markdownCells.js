// The tables and headings of a Markdown file, a line a row.
import { plural } from '@lingui/core/macro';

import { eachPart } from '@/redux/model/readers/files/fileText';
import { checkSheetSize, hasContent } from './sheet';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { Row, Sheet } from './sheet' */

const RULE_UNDER_HEADER = /^[ |:]*-[ :-]*\|[ |:-]*-[ |:]*\r?$/m;
const QUOTED_CELL = /(^|[,;\t\n])("[^"]*("|$))+/g;
const HEADING = /^#+ /;
const EMPHASIS = /(\*\*|__|`)(?=\S)([^*_`]+)\1/g;

/**
 * A table inside a quoted cell of a CSV file does not count.
 * @param {string} head The file's start.
 */
export const isMarkdown = (head) => RULE_UNDER_HEADER.test(head.replace(QUOTED_CELL, ''));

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
 * @param {import('@/redux/model/values/byteFile').ByteFile} file
 * @param {Pause} pause
 * @returns {Promise<Sheet>}
 */
export async function readMarkdown(file, pause) {
  /** @type {Row[]} */
  const rows = [];
  let [number, cellCount, proseLines] = [0, 0, 0];
  /** @param {string} line */
  function addLine(line) {
    number += 1;
    const cells = cellsOf(line.trim());
    if (!cells) proseLines += Number(hasContent([line]));
    else if (hasContent(cells)) rows.push({ number, cells: cells.map(plainCell) });
    cellCount += cells?.length ?? 0;
    checkSheetSize(rows.length, cellCount);
  }
  addLine(await eachPart(file, '\n', pause, addLine));
  const notice = plural(proseLines, {
    one: '# line outside the tables: not imported.',
    other: '# lines outside the tables: not imported.',
  });
  return { name: '', rows, delimiter: '|', notices: proseLines > 0 ? [notice] : [] };
}
