// Writes .xlsx files as Excel does: deflated, with shared strings, and dates as numbers with a format.
import { strToU8, zipSync } from 'fflate';

const SPACE = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SPACE}/spreadsheetml/2006/main"`;
const RELATION = `${SPACE}/officeDocument/2006/relationships`;
const [DAY_ZERO, DAY_MS] = [Date.UTC(1899, 11, 30), 86_400_000];

/** General, a date with its time, and minutes with seconds. */
const STYLES = `<styleSheet ${MAIN}><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/><xf numFmtId="45"/></cellXfs></styleSheet>`;

const escaped = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('"', '&quot;');
const lettersOf = (index) =>
  (index < 26 ? '' : lettersOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

function cellXml(value, address, strings) {
  if (value === null || value === undefined || value === '') return '';
  if (value instanceof Date) return `<c r="${address}" s="1"><v>${(value - DAY_ZERO) / DAY_MS}</v></c>`;
  if (typeof value === 'object') return `<c r="${address}" s="2"><v>${value.seconds / 86_400}</v></c>`;
  if (typeof value !== 'string')
    return `<c r="${address}"${value === true ? ' t="b"' : ''}><v>${Number(value)}</v></c>`;
  if (!strings.has(value)) strings.set(value, strings.size);
  return `<c r="${address}" t="s"><v>${strings.get(value)}</v></c>`;
}

function sheetXml(rows, strings) {
  const lines = rows.map((values, index) => {
    const cells = values.map((value, column) => cellXml(value, lettersOf(column) + (index + 1), strings));
    return `<row r="${index + 1}" spans="1:${values.length}">${cells.join('')}</row>`;
  });
  return `<worksheet ${MAIN}><sheetData>${lines.join('')}</sheetData></worksheet>`;
}

/**
 * @param {Record<string, unknown[][]>} sheets Rows by the sheet's name. A cell is text, a number, true, a Date whose
 *   UTC clock is the one shown, or a duration as `{ seconds }`.
 * @param {(xml: string) => string} [edit] Changes each sheet's XML.
 * @returns {Uint8Array}
 */
export function workbookOf(sheets, edit = (xml) => xml) {
  const strings = new Map();
  const [parts, names, relations] = [{ 'xl/styles.xml': STYLES }, [], []];
  Object.entries(sheets).forEach(([name, rows], index) => {
    const path = `worksheets/sheet${index + 1}.xml`;
    parts[`xl/${path}`] = edit(sheetXml(rows, strings));
    names.push(`<sheet name="${escaped(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`);
    relations.push(`<Relationship Id="rId${index + 1}" Type="${RELATION}/worksheet" Target="${path}"/>`);
  });
  const texts = [...strings.keys()].map((text) => `<si><t xml:space="preserve">${escaped(text)}</t></si>`);
  parts['xl/sharedStrings.xml'] = `<sst ${MAIN}>${texts.join('')}</sst>`;
  parts['xl/workbook.xml'] = `<workbook ${MAIN} xmlns:r="${RELATION}"><sheets>${names.join('')}</sheets></workbook>`;
  parts['xl/_rels/workbook.xml.rels'] =
    `<Relationships xmlns="${SPACE}/package/2006/relationships">${relations.join('')}</Relationships>`;
  return zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])), {
    mtime: new Date(2026, 0, 1),
  });
}
