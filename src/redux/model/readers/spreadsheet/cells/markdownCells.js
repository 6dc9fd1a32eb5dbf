// Reads a Markdown file's tables, its headings, and its lines such as "Roaster: Quay", in front matter too.
import { plural } from '@lingui/core/macro';

import { createSplitter, eachText } from '@/redux/model/readers/files/fileText';
import { isLabel } from '@/redux/model/readers/spreadsheet/notation/headers';
import { createRowAdder, hasContent } from './sheet';

/** @import { Row, Sheet } from './sheet' */

const RULE_UNDER_HEADER = /^[ >|:]*-[ :-]*\|[ |:-]*-[ |:]*$/m;
const QUOTED_CELL = /(^|[,;\t\n])("[^"]*("|$))+/g;
const EMPHASIS = /(\*\*|__|`)(?=\S)([^*_`]+)\1/g;
/** A bar divides cells, unless it is escaped or inside a link such as [[Page|Name]]. */
const BAR = /(?<!\\)\|(?![^[\]|]*\]\])/;
const HEADING = /^(?:(#(?=\s)|##+)\s*|(title):\s+(?=\S))(.*)|^\*\*([^*|:]+)\*\*:?$/;
const UNDERLINE = /^(={2,}|-{2,})$/;
const LABELLED = /^(?:[-*+]\s+)?([^:]{1,40})::? *(\S.*)/;

/** People use a line in bold as a small heading. */
const BOLD_LEVEL = 7;

/**
 * A table inside a quoted cell of a CSV file does not count.
 * @param {string} head The file's start.
 */
export const isMarkdown = (head) => RULE_UNDER_HEADER.test(head.replace(QUOTED_CELL, ''));

/** @param {string} cell */
function plainCell(cell) {
  if (!/[*_`<\\]/.test(cell)) return cell.trim();
  return cell
    .replace(EMPHASIS, '$2')
    .replace(/<br ?\/?>/g, '\n')
    .replaceAll('\\|', '|')
    .trim();
}

/**
 * @param {string} line Trimmed.
 * @returns {Omit<Row, 'number'> | null} null for other prose.
 */
function readLine(line) {
  const [, marks, title, text, bold] = HEADING.exec(line) ?? [];
  if (text ?? bold) {
    return { cells: [plainCell(text ?? bold)], isText: true, level: title ? 1 : (marks?.length ?? BOLD_LEVEL) };
  }
  const cells = line.replace(/^\||(?<!\\)\|$/g, '').split(/[\\[]/.test(line) ? BAR : '|');
  if (cells.length > 1 || line.startsWith('|')) return { cells: cells.map(plainCell) };
  const [, label, value] = LABELLED.exec(plainCell(line)) ?? [];
  return label && isLabel(label) ? { cells: [`${label}: ${value}`], isText: true } : null;
}

/**
 * @param {import('@/redux/model/values/byteFile').ByteFile} file
 * @param {import('@/redux/model/readers/files/fileLimits').Pause} pause
 * @returns {Promise<Sheet>}
 */
export async function readMarkdown(file, pause) {
  /** @type {Row[]} */
  const rows = [];
  const add = createRowAdder();
  let [number, proseLines, isFrontMatter] = [0, 0, false];
  /** The last two lines of a paragraph of prose. @type {string[]} */
  let paragraph = [];
  const lines = createSplitter(/\n|\r(?=[^\n])/, (written) => {
    number += 1;
    const line = written.replace(/^[\s>]+/, '').trimEnd();
    // Under a list or under several lines, dashes are meant as a rule.
    const isHeading = UNDERLINE.test(line) && !isFrontMatter && paragraph.length === 1 && !/^[-*+] /.test(paragraph[0]);
    if (line === '---') isFrontMatter = number === 1;
    const row = readLine(isHeading ? `${line[0] === '=' ? '#' : '##'} ${paragraph[0]}` : line);
    paragraph = row || !hasContent([line]) ? [] : [line, ...paragraph.slice(0, 1)];
    proseLines += Number(paragraph.length > 0) - Number(isHeading);
    if (row) add(rows, { number, ...row });
  });
  await eachText(file, pause, (text, isLast) => lines.push(isLast ? `${text}\n` : text));
  const notice = plural(proseLines, {
    one: '# line outside the tables: not imported.',
    other: '# lines outside the tables: not imported.',
  });
  return { name: '', rows, delimiter: '|', notices: proseLines > 0 ? [notice] : [] };
}
