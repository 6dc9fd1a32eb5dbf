// This app's own CSV. Headers are pinned here, apart from labels, so that rewording a label cannot change the format.
import { ratioOf } from './numbers';
import { wallClockOf } from './time';

/** @import { NamedShot } from './records' */

/** Each header, by the key of the value under it. */
export const CSV_HEADERS = /** @type {const} */ ({
  pulledAt: 'pulled_at',
  beanName: 'bean',
  roaster: 'roaster',
  roastDate: 'roast_date',
  machineName: 'machine',
  grinderName: 'grinder',
  basketName: 'basket',
  doseG: 'dose_g',
  yieldG: 'yield_g',
  ratio: 'ratio',
  timeS: 'time_s',
  grindSetting: 'grind_setting',
  tempC: 'temperature_c',
  preinfusionS: 'preinfusion_s',
  sweetness: 'sweetness',
  acidity: 'acidity',
  bitterness: 'bitterness',
  body: 'body',
  overall: 'overall',
  isPersonalBest: 'personal_best',
  notes: 'notes',
  id: 'shot_id',
  beanId: 'bean_id',
  machineId: 'machine_id',
  grinderId: 'grinder_id',
  basketId: 'basket_id',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
});

const KEYS = /** @type {(keyof typeof CSV_HEADERS)[]} */ (Object.keys(CSV_HEADERS));
const LINE_END = '\r\n';

/** The byte-order mark makes Excel read the file as UTF-8. */
export const CSV_START = `\ufeff${Object.values(CSV_HEADERS).join(',')}${LINE_END}`;

/** Text that already has apostrophes before such a start gets one more, so that removing one is always right. */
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

/** @param {number} value */
const twoDigits = (value) => String(value).padStart(2, '0');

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

/** @param {NamedShot} shot */
function toLine(shot) {
  const cells = KEYS.map((key) =>
    toCell(key === 'pulledAt' ? pulledAtOf(shot) : key === 'ratio' ? ratioOf(shot) : shot[key]),
  );
  return cells.join(',') + LINE_END;
}

/**
 * The lines that follow `CSV_START`, each with its line end.
 * @param {NamedShot[]} shots
 */
export const toCsvLines = (shots) => shots.map(toLine).join('');
