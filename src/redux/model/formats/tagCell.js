// Several tags in one text, as a spreadsheet's cell has them or as they are typed: WDT, Puck screen, "Water, filtered".

/** Commas, semicolons and line breaks part the names, in their Japanese and Chinese forms too. */
const SEPARATORS = ',;、，；\\r\\n';
const NEEDS_QUOTES = new RegExp(`["${SEPARATORS}]`);
const NAME = new RegExp(` *"((?:[^"]|"")+)" *(?=[${SEPARATORS}]|$)|[^${SEPARATORS}]+`, 'g');

/** @param {string[]} names */
export const toTagCell = (names) =>
  names.map((name) => (NEEDS_QUOTES.test(name) ? `"${name.replaceAll('"', '""')}"` : name)).join(', ');

/** @param {string} cell */
export const fromTagCell = (cell) =>
  [...cell.matchAll(NAME)].flatMap(([whole, quoted]) => (quoted?.replaceAll('""', '"') ?? whole).trim() || []);
