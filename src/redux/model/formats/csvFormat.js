// This app's own CSV. Headers are separate from the labels on screen, so that rewording a label cannot change the
// format.
import { listTags } from '@/redux/model/display/tagText';
import { FIELD, SHOT_FIELDS } from '@/redux/model/records/fields';
import { twoDigits } from '@/redux/model/values/numbers';
import { onceForEach } from '@/redux/model/values/onceForEach';
import { wallClockOf } from '@/redux/model/values/time';
import { toTagCell } from './tagCell';

/** @import { TagNames } from '@/redux/model/display/tagText' */
/** @import { Field } from '@/redux/model/records/fields' */
/** @import { NamedShot } from '@/redux/model/records/records' */

/** The headers that the table of fields gives in `csv`, by the field's key. */
const figures = (/** @type {Field[]} */ fields) =>
  Object.fromEntries(fields.flatMap(({ key, csv }) => (csv ? [[key, csv]] : [])));

/**
 * Each header, by the key of the value under it. Columns keep their places, so a new figure comes last.
 * @type {Record<string, string>}
 */
export const CSV_HEADERS = {
  pulledAt: 'pulled_at',
  beanName: 'bean',
  roaster: 'roaster',
  roastDate: 'roast_date',
  machineName: 'machine',
  grinderName: 'grinder',
  basketName: 'basket',
  ...figures([
    FIELD.doseG,
    FIELD.yieldG,
    FIELD.ratio,
    FIELD.timeS,
    FIELD.grindSetting,
    FIELD.tempC,
    FIELD.preinfusionS,
  ]),
  ...figures([FIELD.sweetness, FIELD.acidity, FIELD.bitterness, FIELD.body, FIELD.overall]),
  isPersonalBest: 'personal_best',
  notes: 'notes',
  id: 'shot_id',
  beanId: 'bean_id',
  machineId: 'machine_id',
  grinderId: 'grinder_id',
  basketId: 'basket_id',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  ...figures(SHOT_FIELDS),
};

const LINE_END = '\r\n';

/** The byte-order mark makes Excel read the file as UTF-8. */
export const CSV_START = `\ufeff${Object.values(CSV_HEADERS).join(',')}${LINE_END}`;

/**
 * How text starts that a spreadsheet would run as a formula. Such text gets a leading apostrophe even if it has some
 * already, so that Import can always remove exactly one.
 */
const FORMULA_START = /^'*(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** @param {string} text */
const escapeFormula = (text) => (FORMULA_START.test(text) ? `'${text}` : text);

/** @param {string} cell */
export const unescapeFormula = (cell) => (cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell);

/** @param {string | number | boolean | null} value */
function toCell(value) {
  if (typeof value !== 'string') return String(value ?? '');
  const text = escapeFormula(value);
  // A spreadsheet may also split at semicolons and tabs, and trim what is not quoted.
  return /[",;\t\r\n]|^\s|\s$/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/**
 * The clock time with its offset. `Z` stands for an unknown offset, and `+00:00` for a known one of zero.
 * @param {NamedShot} shot
 */
function pulledAtOf(shot) {
  const offset = shot.utcOffsetMinutes;
  if (offset === null) return shot.pulledAt;
  const minutes = Math.abs(offset);
  return `${wallClockOf(shot)}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}

/**
 * @param {TagNames} tagNames
 * @returns {((shot: any) => string | number | boolean | null)[]}
 */
function columnsWith(tagNames) {
  const tagCellOf = onceForEach((/** @type {string | null} */ ids) => toTagCell(listTags(ids, tagNames)));
  return Object.keys(CSV_HEADERS).map((key) => {
    if (key === 'pulledAt') return pulledAtOf;
    const field = SHOT_FIELDS.find((each) => each.key === key);
    return field?.derive ?? (field?.kind === 'ids' ? (shot) => tagCellOf(shot[key]) : (shot) => shot[key]);
  });
}

/**
 * The lines that follow `CSV_START`, each with its line end.
 * @param {NamedShot[]} shots
 * @param {TagNames} [tagNames]
 */
export function toCsvLines(shots, tagNames = {}) {
  const columns = columnsWith(tagNames);
  return shots.map((shot) => columns.map((valueOf) => toCell(valueOf(shot))).join(',') + LINE_END).join('');
}
