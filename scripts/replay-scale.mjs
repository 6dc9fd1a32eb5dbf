// Prints what the app makes of a scale's packets or of a trace of weights, by its own decoders and rules.
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { installPackages } from './install.mjs';
import { loadSource } from './loadSource.mjs';

const USAGE = 'Usage: npm run -s replay-scale -- FILE [--scale ADVERTISED_NAME]';

/** An hour of packets at 20 Hz takes less than half of it. */
const MOST_BYTES = 10_000_000;

function readArguments() {
  try {
    const { positionals, values } = parseArgs({ allowPositionals: true, options: { scale: { type: 'string' } } });
    // npm runs a script in the project's root, whatever folder it was called from.
    if (positionals.length === 1) return { path: resolve(process.env.INIT_CWD ?? '', positionals[0]), ...values };
  } catch (error) {
    console.error(error.message);
  }
  console.error(USAGE);
  return process.exit(2);
}

/** The rows below the header, each with its time and the text of its value. */
async function readRows(path) {
  if ((await stat(path)).size > MOST_BYTES) throw new Error('The file is larger than 10 MB.');
  const bytes = await readFile(path);
  const encoding = { fffe: 'utf-16le', feff: 'utf-16be' }[bytes.toString('hex', 0, 2)];
  const text = new TextDecoder(encoding).decode(bytes).replace(/\r\n?/g, '\n');
  const { default: Papa } = await import('papaparse');
  const options = { skipEmptyLines: 'greedy', transform: (cell) => cell.trim() };
  const delimiter = /[,;\t]/.exec(text)?.[0];
  const [header = [], ...rows] = Papa.parse(text, { ...options, delimiter }).data;
  const [time, packet, weight] = ['time_s', 'packet', 'weight_g'].map((name) =>
    header.findIndex((cell) => cell.toLowerCase() === name),
  );
  if (time < 0 || Math.max(packet, weight) < 0)
    throw new Error('The first line must be “time_s,packet” or “time_s,weight_g”.');
  const long = rows.find((row) => row.slice(header.length).some(Boolean));
  if (long) throw new Error(`The row “${long.join(delimiter)}” has more cells than the first line.`);
  return {
    hasPackets: packet >= 0,
    rows: rows.map((row) => [numberOf(row[time], 'time_s'), row[packet >= 0 ? packet : weight] ?? '']),
  };
}

function numberOf(cell = '', column) {
  const text = cell.replace(',', '.').replace('−', '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,2})?$/i.test(text)) throw new Error(`“${cell}” in ${column} is no number.`);
  return Number(text);
}

function decode(app, rows, name) {
  const scale = app.scaleNamed(name ?? '');
  if (!scale) {
    const problem = name ? `No scale has the name “${name}”.` : 'A file of packets needs --scale ADVERTISED_NAME.';
    throw new Error(`${problem} Names start with: ${app.SCALES.flatMap(({ prefixes }) => prefixes).join(', ')}.`);
  }
  const weightsOf = app.createDecoder(scale);
  const readings = rows.flatMap(([seconds, cell]) => {
    const hex = cell.replace(/0x|[\s:-]/gi, '');
    // A malformed packet is dropped, as it is in the app.
    return /^([\da-f]{2})+$/i.test(hex) ? weightsOf(app.fromHex(hex)).map((weight) => [seconds, weight]) : [];
  });
  if (readings.some(([, weight]) => weight === app.IN_OUNCES))
    throw new Error(app.describeProblem({ code: 'scaleInOunces' }));
  return readings;
}

async function replay({ path, scale }) {
  const { hasPackets, rows } = await readRows(path);
  rows.sort(([a], [b]) => a - b);
  const app = await loadSource(
    ...['scales', 'decoders', 'packets', 'readShot'].map((name) => `src/redux/model/scales/${name}`),
    'src/redux/model/problems/problems',
  );
  const readings = hasPackets
    ? decode(app, rows, scale)
    : rows.filter(([, cell]) => cell !== '').map(([seconds, cell]) => [seconds, numberOf(cell, 'weight_g')]);
  const shot = app.readShot(readings.filter(([seconds]) => seconds <= app.LONGEST_RECORDING_S));
  return {
    firstDripS: shot?.firstDripS ?? null,
    timeS: shot?.flowEndS ?? null,
    yieldG: shot?.weightG ?? null,
    readings,
  };
}

const asked = readArguments();
installPackages();
try {
  console.log(JSON.stringify(await replay(asked)));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
