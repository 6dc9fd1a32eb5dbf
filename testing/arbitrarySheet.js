// A random log, written down in a random one of the shapes that people's sheets have.
import fc from 'fast-check';
import Papa from 'papaparse';

import { addDays } from '@/redux/model/values/time';
import { workbookOf } from './workbookOf';

const BEANS = ['Kenya Nyeri', 'House Blend', 'Huila Décaf', 'Guji, natural', 'Sunday Espresso'];
const NOTES = ['', '', 'sour', 'Thin, sharp', 'süß', 'said "wow"', 'dose; yield', 'same'];
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const SPELLINGS = {
  day: ['Date', 'Datum', 'shot_date', 'Fecha', 'Log date'],
  bean: ['Bean', 'Coffee', 'bean_label', 'Kaffee', 'Bean name'],
  grindSetting: ['Grind', 'grind_size_setting', 'Ajuste de molienda', 'Mahlgrad', 'Niche setting'],
  doseG: ['Dose', 'In', 'puck_dose_g', 'Coffee Mass (g)', 'Einwaage in g'],
  yieldG: ['Yield', 'Out', 'yield_amt', 'Beverage Mass (g)', 'Poids en tasse'],
  timeS: ['Time', 'Shot time (s)', 'duration_s', 'Tiempo de extracción'],
  tdsPercent: ['TDS', 'TDS (%)', 'tds_percent'],
  note: ['Notes', 'Comments', 'Tasting notes'],
  method: ['Brewer', 'Method', 'Zubereitung'],
};

const DATE_STYLES = {
  iso: (day) => day,
  dots: (day) => day.split('-').reverse().join('.'),
  monthFirst: (day) => `${Number(day.slice(5, 7))}/${Number(day.slice(8))}/${day.slice(0, 4)}`,
  worded: (day) => `${Number(day.slice(8))} ${MONTHS[day.slice(5, 7) - 1]} ${day.slice(0, 4)}`,
  yearless: (day) => `${MONTHS[day.slice(5, 7) - 1]} ${Number(day.slice(8))}`,
};

const tenths = (min, max) => fc.integer({ min: min * 10, max: max * 10 }).map((count) => count / 10);
const maybe = (arbitrary) => fc.option(arbitrary, { freq: 6 });

const step = fc.record({
  daysLater: fc.constantFrom(0, 0, 1, 1, 2, 9, 40, 230),
  nextBean: fc.option(fc.constantFrom(...BEANS), { freq: 2 }),
  isFilter: fc.constantFrom(false, false, false, true),
  grindSetting: fc.oneof(fc.constant(12), tenths(1, 20)).map(String),
  doseG: fc.oneof(fc.constant(18), tenths(17, 19)),
  yieldG: tenths(30, 45),
  timeS: maybe(fc.integer({ min: 20, max: 45 })),
  tdsPercent: maybe(tenths(8, 11)),
  note: fc.constantFrom(...NOTES),
});

/** Brews in the order of their days. The first is a shot. */
export const arbitraryBrews = fc.array(step, { minLength: 2, maxLength: 12, size: 'max' }).map((steps) => {
  let [day, bean] = ['2018-11-20', BEANS[0]];
  return steps.map(({ daysLater, nextBean, isFilter, ...values }, index) => {
    [day, bean] = [addDays(day, daysLater), nextBean ?? bean];
    const filter = isFilter && index > 0 && { method: 'V60', yieldG: 240, timeS: 45 };
    return { day, bean, method: 'Espresso', ...values, ...filter };
  });
});

const header = fc.record({
  order: fc.shuffledSubarray(Object.keys(SPELLINGS), { minLength: Object.keys(SPELLINGS).length }),
  labels: fc.record(
    Object.fromEntries(Object.entries(SPELLINGS).map(([key, labels]) => [key, fc.constantFrom(...labels)])),
  ),
});

export const arbitraryShape = fc.record({
  headers: fc.array(header, { minLength: 1, maxLength: 2 }),
  /** What stands where the bean changes. */
  sections: fc.constantFrom('nothing', 'gap', 'header', 'heading', 'headingAndHeader', 'card', 'cardAndHeader'),
  /** What stands for a grind or a dose that is the same as above. */
  ditto: fc.constantFrom(null, null, '"', '〃', 'same', '↑'),
  hasTitle: fc.boolean(),
  hasSums: fc.boolean(),
  isSparse: fc.boolean(),
  dates: fc.constantFrom(...Object.keys(DATE_STYLES)),
  numbers: fc.constantFrom('plain', 'commas', 'units'),
  file: fc.constantFrom(',', ';', '\t', 'markdown', 'xlsx'),
});

function cellOf(brew, key, { dates, numbers, file }) {
  const value = brew[key] ?? '';
  if (value === '') return value;
  if (key === 'day') return file === 'xlsx' && dates === 'iso' ? new Date(value) : DATE_STYLES[dates](value);
  if (typeof value !== 'number' || numbers === 'plain') return value;
  if (numbers === 'commas') return String(value).replace('.', ',');
  if (key === 'timeS') return file === 'xlsx' ? { seconds: value } : `0:${value}`;
  return key === 'tdsPercent' ? `${value}%` : `${value} g`;
}

function sumsOf(brews) {
  const sum = (key) => Math.round(brews.reduce((total, brew) => total + brew[key] * 10, 0)) / 10;
  return { doseG: sum('doseG'), yieldG: sum('yieldG') };
}

function rowsOf(brews, shape) {
  const { headers, sections, hasTitle, hasSums, isSparse, ditto } = shape;
  const [hasHeadings, repeatsHeader] = [/^(heading|card)/.test(sections), /header/i.test(sections)];
  const rows = hasTitle ? [['My espresso log'], []] : [];
  let [keys, section, count] = [[], [], 0];
  const write = (values) => rows.push(keys.map((key) => cellOf(values, key, shape)));

  brews.forEach((brew, index) => {
    const above = brews[index - 1];
    if (!above || (above.bean !== brew.bean && sections !== 'nothing')) {
      if (above) rows.push([]);
      if (sections.startsWith('card')) rows.push(['Bean', brew.bean], ['Roast date', '2018-11-01']);
      else if (hasHeadings) rows.push([brew.bean]);
      if (!above || repeatsHeader) {
        const { order, labels } = headers[count++ % headers.length];
        keys = order.filter((key) => key !== 'bean' || !hasHeadings);
        rows.push(keys.map((key) => labels[key]));
      }
      section = [];
    }
    const repeated = (key) => isSparse && section.at(-1)?.[key] === brew[key] && { [key]: '' };
    const marked = (key) => ditto && !hasSums && section.at(-1)?.[key] === brew[key] && { [key]: ditto };
    write({ ...brew, ...repeated('day'), ...repeated('bean'), ...marked('grindSetting'), ...marked('doseG') });
    section.push(brew);
    const next = brews[index + 1];
    const endsSection = !next || (next.bean !== brew.bean && sections !== 'nothing');
    if (hasSums && endsSection && section.length > 1) write(sumsOf(section));
  });
  return rows;
}

function markdownOf(rows) {
  const lines = rows.map((cells) =>
    cells.length > 2 ? `| ${cells.join(' | ')} |` : cells.length > 0 ? `## ${cells.join(': ')}` : '',
  );
  const header = rows.findIndex((cells) => cells.length > 2);
  lines.splice(header + 1, 0, `|${':--|'.repeat(rows[header].length)}`);
  return lines.join('\n');
}

export function writeSheet(brews, shape) {
  const rows = rowsOf(brews, shape);
  if (shape.file === 'xlsx') return workbookOf({ Sheet1: rows });
  return shape.file === 'markdown' ? markdownOf(rows) : Papa.unparse(rows, { delimiter: shape.file });
}

/** What the writer of the sheet would answer. */
export const trueAnswers = (brews, shape) => ({
  'date-order': shape.dates === 'monthFirst' ? 'mdy' : 'dmy',
  year: brews[0].day.slice(0, 4),
  'turn-of-year': 'turns',
  'blank-date': 'above',
  'blank-bean': 'above',
  headings: BEANS,
  rows: brews.map((_, index) => `${index}`),
  bean: brews[0].bean,
});
