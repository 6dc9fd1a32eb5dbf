// Splits CSV text into rows, a piece at a time.
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';

import { UserError } from '@/redux/model/problems/errors';
import { eachText, TEXT_BYTES } from '@/redux/model/readers/files/fileText';
import { createRowAdder, hasContent, HEAD_ROWS } from './sheet';

/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ByteFile } from '@/redux/model/values/byteFile' */
/** @import { Row, Sheet } from './sheet' */
/** @typedef {{ delimiter: string, newline: '\n' | '\r' }} Dialect */

const DELIMITERS = [',', ';', '\t', '|'];
const LONGEST_ROW = 1_000_000;

/**
 * Splitting at LF also reads CRLF, and files that mix the two.
 * @param {string} text
 * @returns {Dialect['newline']}
 */
function newlineOf(text) {
  const unquoted = text.replace(/"[^"]*("|$)/g, '');
  return unquoted.includes('\r') && !unquoted.includes('\n') ? '\r' : '\n';
}

/**
 * @param {string} text
 * @param {Dialect} dialect
 * @param {boolean} isLast Otherwise the text may end within a row, which is then left out.
 * @returns {Papa.ParseResult<string[]>}
 */
const parseRows = (text, dialect, isLast) => new Papa.Parser({ ...dialect, fastMode: false }).parse(text, 0, !isLast);

/**
 * @param {string} head
 * @param {boolean} isWhole
 * @param {(firstRows: string[][]) => { rating: number }} rate Scores how much the rows look like a table.
 */
function findDialect(head, isWhole, rate) {
  const newline = newlineOf(head);
  const rated = DELIMITERS.map((delimiter) => {
    const { data } = parseRows(head, { delimiter, newline }, isWhole);
    return { delimiter, ...rate(data.filter(hasContent).slice(0, HEAD_ROWS)) };
  });
  const best = maxBy(rated, 'rating');
  if (!best?.rating) throw new UserError({ code: 'noTable' });
  return { delimiter: best.delimiter, newline };
}

/**
 * @param {{ file: ByteFile, head: string }} text
 * @param {Parameters<typeof findDialect>[2]} rate
 * @param {Pause} pause
 * @returns {Promise<Sheet>}
 */
export async function readCsv({ file, head }, rate, pause) {
  const dialect = findDialect(head, file.size <= TEXT_BYTES, rate);
  /** @type {Row[]} */
  const rows = [];
  const add = createRowAdder();
  let [unfinishedRow, number] = ['', 0];
  await eachText(file, pause, (piece, isLast) => {
    const text = unfinishedRow + piece;
    const { data, errors, meta } = parseRows(text, dialect, isLast);
    // A stray quotation mark swallows the rows after it, so reading on would lose shots.
    const fault = errors.find(({ row = 0 }) => row < data.length);
    if (fault) throw new UserError({ code: 'unpairedQuote', row: number + (fault.row ?? 0) + 1 });
    for (const cells of data) {
      const last = cells.length - 1;
      if (cells[last].endsWith('\r')) cells[last] = cells[last].slice(0, -1);
      add(rows, { number: (number += 1), cells });
    }
    unfinishedRow = text.slice(meta.cursor);
    if (unfinishedRow.length > LONGEST_ROW)
      throw new UserError({ code: 'rowTooLong', row: number + 1, most: LONGEST_ROW });
  });
  return { name: '', rows, delimiter: dialect.delimiter, notices: [] };
}
