// Ways to damage a SQLite file, which Jest and the browser tests share.
import Sqlite from 'better-sqlite3';

export const PAGE_BYTES = 16_384;

/** Each changes the bytes of one page. */
export const DAMAGE = {
  zeroed: (page) => page.fill(0),
  overwritten: (page) => page.forEach((_, index) => (page[index] = (index * 151 + 7) % 251)),
  /** SQLite reads such a page without an error. */
  'short of a row': (page) => page.writeUInt16BE(Math.max(0, page.readUInt16BE(3) - 1), 3),
};

/** Pages count from 1. */
export const pageOf = (bytes, number) => bytes.subarray((number - 1) * PAGE_BYTES, number * PAGE_BYTES);

/** The numbers of the pages that hold the rows of a table or an index, in order. */
export function leavesOf(bytes, name) {
  const database = new Sqlite(bytes);
  const query = "SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf' ORDER BY path";
  const numbers = database.prepare(query).pluck().all(name);
  database.close();
  return numbers;
}

/** Damages one page of a table or an index: by default its last. */
export const spoil =
  (name, damage = DAMAGE.overwritten, place = -1) =>
  (bytes) =>
    void damage(pageOf(bytes, leavesOf(bytes, name).at(place)));
