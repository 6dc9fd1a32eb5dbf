// A workbook holds 1.1 where its cell shows "1.10", and on many grinders those are two settings.

const FORMAT = /<(?:\w+:)?numFmt\s[^>]*>/g;
const CELL_STYLES = /<(?:\w+:)?cellXfs[\s>][^]*?<\/(?:\w+:)?cellXfs>/;
const STYLE = /<(?:\w+:)?xf\b[^>]*>/g;
const FORMAT_ID = /\bnumFmtId=["'](\d+)/;
const FIXED_CODE = /\bformatCode=["'][#,0]*0\.(0{1,6})["']/;
const STYLED_NUMBER = /(<(?:\w+:)?c\s[^>]*?\bs=["'](\d+)["'][^>]*><(?:\w+:)?v>)(-?\d+\.(\d+))(?=<)/g;

/**
 * @param {string} stylesXml
 * @returns {(rowXml: string) => string} Adds to each decimal number the trailing zeros that its cell shows. It never rounds.
 */
export function createPadder(stylesXml) {
  /** @param {string} tag */
  const idOf = (tag) => FORMAT_ID.exec(tag)?.[1] ?? '';
  /** The places by a format's id. "0.00" and "#,##0.00" are built in. @type {Record<string, number | undefined>} */
  const formats = { 2: 2, 4: 2 };
  for (const tag of stylesXml.match(FORMAT) ?? []) formats[idOf(tag)] = FIXED_CODE.exec(tag)?.[1].length;
  const places = (CELL_STYLES.exec(stylesXml)?.[0].match(STYLE) ?? []).map((tag) => formats[idOf(tag)] ?? 0);
  if (places.every((count) => count < 2)) return (row) => row;
  return (row) =>
    row.replace(
      STYLED_NUMBER,
      (_, start, style, number, fraction) =>
        start + number + '0'.repeat(Math.max(0, (places[style] ?? 0) - fraction.length)),
    );
}
