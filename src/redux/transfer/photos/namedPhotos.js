// Which photo files a text names. Any SHA-256 in quotation marks counts, so this needs no format, and works on a file
// that is damaged. A checksum among the results does no harm.
import { listTables } from '@/redux/database/schema';
import { eachText } from '@/redux/model/readers/files/fileText';
import { selectPhotoFiles } from '@/redux/photos/photosSql';

/** @import { Sql } from '@/redux/database/database' */
/** @import { Pause } from '@/redux/model/readers/files/fileLimits' */
/** @import { ByteFile } from '@/redux/model/values/byteFile' */

const NAME = /"[0-9a-f]{64}/g;
const NAME_LENGTH = 65;

/** The columns that hold records as JSON: recent changes, quarantine and drafts. */
const JSON_COLUMNS = { change_steps: 'edits', quarantine: 'rawJson', shot_drafts: 'draft', item_drafts: 'changes' };

/** Room for the records of more photos than a backup can hold. A file in quarantine can be far longer. */
const MOST_CHARACTERS = 20_000_000;

/** @param {string} text */
const namesIn = (text) => (text.match(NAME) ?? []).map((match) => match.slice(1));

/**
 * @param {ByteFile} file
 * @param {Pause} pause
 */
export async function findNamesInFile(file, pause) {
  /** @type {Set<string>} */
  const names = new Set();
  let seam = '';
  /** @param {string} piece */
  function search(piece) {
    for (const name of namesIn(seam + piece)) names.add(name);
    seam = piece.slice(-NAME_LENGTH);
  }
  await eachText(file, pause, search, { fatal: false });
  return [...names];
}

/**
 * The files that a database names, in a record or outside one.
 * @param {Sql} sql A log of any version.
 */
export async function selectNames(sql) {
  const tables = await listTables(sql);
  if (!tables.includes('photos')) return [];
  const lists = [await selectPhotoFiles(sql)];
  for (const [table, column] of Object.entries(JSON_COLUMNS)) {
    const rows = await sql.all(
      `SELECT substr(${column}, instr(${column}, 'sha256'), ${MOST_CHARACTERS}) AS text
       FROM ${table} WHERE instr(${column}, 'sha256')`,
    );
    for (const { text } of rows) lists.push(namesIn(text));
  }
  return lists.flat();
}
