// Other people's logs of any size, the same for the same seed.
import { strToU8, Zip, ZipDeflate } from 'fflate';

import { workbookOf } from './workbookOf';

const START_SECONDS = Date.UTC(2019, 0, 7, 7, 10) / 1000;
const SPAN_SECONDS = 7 * 365 * 86_400;
const SHOTS_PER_BAG = 14;
const RECORDS_PER_FILE = 500;

const COFFEES = ['Nyeri AA', 'Huila Décaf', 'House Blend', 'Guji, natural', 'Cerrado', 'Sidama "Bensa"'];
const GRINDERS = ['Flat 64', 'Hand mill'];
const NOTES = ['', '', '', 'Thin, sharp', 'Blackcurrant', 'With milk', 'süß', 'Channelled\nat 12 s', 'Said "wow"'];

/** Park and Miller's generator: whole numbers from 0 to below `limit`. */
function createRandom(seed) {
  let state = seed;
  return (limit) => (state = (state * 48_271) % 2_147_483_647) % limit;
}

function inventShots(count, seed) {
  const random = createRandom(seed);
  const gap = Math.min(6 * 3600, Math.floor(SPAN_SECONDS / Math.max(count, 1)));
  return Array.from({ length: count }, (_, index) => ({
    seconds: START_SECONDS + index * gap + random(Math.ceil(gap / 2)),
    bag: Math.floor(index / SHOTS_PER_BAG),
    grinder: random(GRINDERS.length),
    dose: (170 + random(21)) / 10,
    yield: (320 + random(121)) / 10,
    time: (220 + random(141)) / 10,
    grind: (80 + random(60)) / 10,
    temperature: 90 + random(6),
    rating: random(6),
    note: NOTES[random(NOTES.length)],
  }));
}

const coffeeOf = (bag) => COFFEES[bag % COFFEES.length];
const quoted = (text) => (/[",\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text);

const HEADER = 'Date,Coffee,Grinder,Grind,Dose (g),Yield (g),Ratio,Time (s),Temp (°C),Rating,Notes'.split(',');

const spreadsheetRows = (count, seed) =>
  inventShots(count, seed).map((shot) => [
    new Date(Math.floor(shot.seconds / 60) * 60_000),
    coffeeOf(shot.bag),
    GRINDERS[shot.grinder],
    shot.grind,
    shot.dose,
    shot.yield,
    `1:${(shot.yield / shot.dose).toFixed(1)}`,
    shot.time,
    shot.temperature,
    shot.rating || '',
    shot.note,
  ]);

/**
 * A spreadsheet saved as CSV, which imports with no question.
 * @returns {Uint8Array}
 */
export function spreadsheetCsv(count, seed = 1) {
  const lines = spreadsheetRows(count, seed).map(([date, ...cells]) =>
    [date.toISOString().slice(0, 16).replace('T', ' '), ...cells.map(String).map(quoted)].join(),
  );
  return strToU8(`${[HEADER.join(), ...lines].join('\r\n')}\r\n`);
}

/** The same spreadsheet as a workbook. */
export const spreadsheetWorkbook = (count, seed = 1) =>
  workbookOf({ Shots: [HEADER, ...spreadsheetRows(count, seed)] });

/** A zip as Beanconqueror writes it: deflated, with data descriptors. Each file is text, or a value for JSON. */
export function zipOf(files) {
  const pieces = [];
  const zip = new Zip((_, piece) => pieces.push(piece));
  for (const [name, content] of Object.entries(files)) {
    const entry = Object.assign(new ZipDeflate(name), { mtime: new Date(2026, 0, 1) });
    zip.add(entry);
    entry.push(strToU8(typeof content === 'string' ? content : JSON.stringify(content)), true);
  }
  zip.end();
  return new Uint8Array(Buffer.concat(pieces));
}

/** The first 500 stay in the main file, and the rest go into numbered files. */
function furtherFiles(name, records) {
  const files = {};
  for (let part = 1; part * RECORDS_PER_FILE < records.length; part += 1) {
    files[`Beanconqueror_${name}_${part}.json`] = records.slice(part * RECORDS_PER_FILE, (part + 1) * RECORDS_PER_FILE);
  }
  return files;
}

/**
 * A Beanconqueror backup of `count` espresso brews, which imports with no question.
 * @returns {Uint8Array}
 */
export function beanconquerorZip(count, seed = 1) {
  const random = createRandom(seed + 1);
  const hex = (length) => Array.from({ length }, () => random(16).toString(16)).join('');
  const config = (seconds = START_SECONDS) => ({
    uuid: `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
    unix_timestamp: seconds,
  });
  const shots = inventShots(count, seed);
  const mills = GRINDERS.map((name) => ({ name, note: '', finished: false, config: config() }));
  const tools = ['18 g basket', 'Puck screen'].map((name) => ({ name, archived: false, config: config() }));
  const machine = { name: 'Lever', type: 'PORTAFILTER', style_type: 'ESPRESSO', tools, config: config() };
  const beans = shots
    .filter((_, index) => index % SHOTS_PER_BAG === 0)
    .map(({ bag, seconds }) => ({
      name: coffeeOf(bag),
      roaster: 'Example Roasters',
      note: '',
      roast: 'CITY_ROAST',
      roastingDate: new Date((seconds - 10 * 86_400) * 1000).toISOString(),
      weight: 250,
      finished: bag < shots.at(-1).bag,
      bean_information: [{ country: 'Kenya', processing: 'Washed' }],
      config: config(seconds),
    }));
  const brews = shots.map((shot) => ({
    grind_size: String(shot.grind),
    grind_weight: shot.dose,
    method_of_preparation: machine.config.uuid,
    mill: mills[shot.grinder].config.uuid,
    bean: beans[shot.bag].config.uuid,
    brew_temperature: shot.temperature,
    brew_time: Math.floor(shot.time),
    brew_time_milliseconds: Math.round((shot.time % 1) * 1000),
    brew_quantity: 0,
    brew_quantity_type: 'GR',
    brew_beverage_quantity: shot.yield,
    brew_beverage_quantity_type: 'GR',
    coffee_blooming_time: 0,
    coffee_blooming_time_milliseconds: 0,
    note: shot.note,
    rating: shot.rating,
    favourite: false,
    best_brew: false,
    method_of_preparation_tools: tools.map((tool) => tool.config.uuid),
    coordinates: { latitude: null, longitude: null },
    config: config(shot.seconds),
  }));
  return zipOf({
    'Beanconqueror.json': {
      BEANS: beans.slice(0, RECORDS_PER_FILE),
      BREWS: brews.slice(0, RECORDS_PER_FILE),
      MILL: mills,
      PREPARATION: [machine],
      SETTINGS: [{ brew_rating: 5, config: config() }],
      VERSION: [{ config: config() }],
    },
    ...furtherFiles('Brews', brews),
    ...furtherFiles('Beans', beans),
  });
}
