import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import { textStart, toTextBlocks } from '@/redux/model/formats/textFormat';
import { UserError } from '@/redux/model/problems/errors';
import { describeProblem } from '@/redux/model/problems/problems';
import { ENTITIES } from '@/redux/model/records/records';
import { validateRecord } from '@/redux/model/records/validation';
import { fileOf } from '@/redux/model/values/byteFile';
import { LIMITS } from '@/redux/model/values/limits';
import { beanconquerorZip, spreadsheetCsv, spreadsheetWorkbook, zipOf } from '@/testing/foreignLogs';
import { asFile, EMPTY_LIBRARY, openQuestions, readLog, sample } from '@/testing/readLog';
import { aShot } from '@/testing/records';
import { workbookOf } from '@/testing/workbookOf';
import { openFile } from './openFile';

const NAMED_SHOT = aShot({
  beanName: 'Gayo',
  roaster: null,
  roastDate: null,
  machineName: null,
  grinderName: null,
  basketName: null,
  notes: 'dose, yield, time',
});

const pause = async () => {};
const open = (file) => openFile(asFile(file), pause);
const latin1 = (text) => Buffer.from(text, 'latin1');

async function expectRefusal(file, message) {
  const error = await open(file).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(UserError);
  expect(error.message).toMatch(message);
}

describe('our own backup', () => {
  const text = sample('backup.json').toString();

  test('is parsed, with or without a byte-order mark', async () => {
    expect(await open(text)).toEqual({ json: JSON.parse(text) });
    expect((await open(`\ufeff${text}`)).json).toEqual(JSON.parse(text));
  });

  test.each([
    ['cut off', text.slice(0, 900), /cut off/],
    ['cut inside a character', sample('backup.json').subarray(0, sample('backup.json').indexOf('é') + 1), /cut off/],
    ['edited wrongly', text.replace('"schemaVersion": 1,', '"schemaVersion": 1,,'), /not valid JSON/],
    ['with stray text before it', `// my backup\n${text}`, /not valid JSON/],
    ['saved as Windows-1252', latin1(text), /not UTF-8/],
  ])('%s is damaged', async (_, file, damage) => {
    const opened = await open(file);
    expect({ ...opened, damage: describeProblem(opened.damage) }).toEqual({
      text: expect.stringContaining('espresso-log-backup'),
      damage: expect.stringMatching(damage),
    });
  });
});

test.each([
  ['an empty file', ' \n', /is empty/],
  ['an OpenDocument workbook', zipOf({ 'content.xml': '<office/>' }), /workbook.*\.xlsx.*CSV UTF-8/],
  ['a workbook without a table', workbookOf({ Empty: [], Letter: [['Dear Sam']] }), /no table of shots/],
  [
    'a curve',
    ['time,pressure,weight', ...Array.from({ length: 30 }, (_, at) => `${at / 2},9,${at}`)].join('\n'),
    /curve of one shot/,
  ],
  ['an old workbook', latin1('\xd0\xcf\x11\xe0\xa1\xb1'), /workbook.*CSV UTF-8/],
  ['a JPEG', latin1('\xff\xd8\xff\xe0'), /photo/],
  ['an iPhone photo', latin1('\0\0\0\x18ftypheic'), /photo/],
  ['a PDF', '%PDF-1.7', /PDF/],
  ["another app's zip", zipOf({ 'shots.db': 'x' }), /not a Beanconqueror backup/],
  ['a zipped CSV', zipOf({ 'log.csv': 'x' }), /unzip it/],
  ['a cut-off zip', sample('beanconqueror.zip').subarray(0, 9000), /cut off or damaged/],
  ['other JSON', '{"shots":[]}', /not a backup from this app/],
  ['a part of a Beanconqueror zip', '[{"config":{"uuid":"a"}}]', /whole zip/],
  [
    'a cut-off Beanconqueror file',
    sample('beanconqueror-old.json').subarray(0, 900),
    /Beanconqueror backup is cut off/,
  ],
  ['UTF-16', Buffer.from('\ufeffDate,Dose\n', 'utf16le'), /not UTF-8/],
  ['UTF-16 without its mark', Buffer.from('Date,Dose\n', 'utf16le'), /not UTF-8/],
  ['Windows-1252', latin1('Bean,Dose\nDécaf,18'), /not UTF-8/],
  [
    'our text export',
    textStart({ createdAt: aShot().createdAt, count: 1, filterLabels: [] }) +
      toTextBlocks([NAMED_SHOT], { tempUnit: 'C', decimals: 1 }),
    /text export/,
  ],
  ['a letter', 'Dear Sam, thanks.\nSee you, Jo', /no table of shots/],
  ['a header alone', 'Date,Bean,Dose\n', /no shots under it/],
  ['a table on its side', 'Date,2026-11-14\nBean,A\nDose,18\nYield,36', /down the side/],
  ['a stray quotation mark', 'Bean,Dose,Notes\nA,18,\nA,18,"wow\nA,19,', /Row 3 has a quotation mark/],
])('refuses %s', (_, file, message) => expectRefusal(file, message));

describe('limits', () => {
  const backupOf = (shots) => `{"format":"espresso-log-backup","data":{"shots":${shots}}}`;
  const statingSize = (zip, size) => {
    const bytes = Buffer.from(zip);
    bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + 24);
    return bytes;
  };

  /** A file of that size, of which only the start can be read. */
  const startingWith = (text, size) => ({
    size,
    slice: async (start) => (start === 0 ? strToU8(text) : Promise.reject(new Error('Read on'))),
  });

  test('the size of a file, and the larger one of a backup', async () => {
    await expect(openFile(startingWith('Bean,Dose\n', LIMITS.fileBytes + 1), pause)).rejects.toThrow('150 MB');
    await expect(openFile(startingWith('Bean,Dose\n', LIMITS.fileBytes), pause)).rejects.toThrow('Read on');
    await expect(openFile(startingWith(backupOf('[]'), LIMITS.withPhotosBytes), pause)).rejects.toThrow('Read on');
    await expect(openFile(startingWith(backupOf('[]'), LIMITS.withPhotosBytes + 1), pause)).rejects.toThrow(
      '20,000 MB',
    );
  });

  test('a damaged backup that is too large for quarantine is refused with its cause', async () => {
    const start = strToU8(backupOf('[').slice(0, -2));
    const records = strToU8(`{"notes":"${'.'.repeat(999_987)}"},`);
    const file = fileOf([start, ...Array(LIMITS.fileBytes / records.length).fill(records)]);
    await expect(openFile(file, pause)).rejects.toThrow('This backup is cut off');
  });

  test('unzipped size, whether the zip states it or lies', async () => {
    const stored = zipSync({ 'Beanconqueror.json': strToU8('{"BEANS":[]}') }, { level: 0 });
    await expectRefusal(statingSize(stored, LIMITS.fileBytes + 1), /Unzipped.*150 MB/);
    await expectRefusal(statingSize(zipOf({ 'Beanconqueror.json': ' '.repeat(1e6) }), 100), /more than it states/);
  });

  test('a changed byte in a zip', async () => {
    const zip = Buffer.from(zipSync({ 'Beanconqueror.json': strToU8('{"BEANS":[],"n":18}') }, { level: 0 }));
    zip.write('19', zip.indexOf('18}'));
    await expectRefusal(zip, /damaged/);
  });

  test('nesting counts brackets outside text only', async () => {
    const nested = (depth) => backupOf('['.repeat(depth - 2) + ']'.repeat(depth - 2));
    await expectRefusal(nested(LIMITS.nesting + 1), /32 levels/);
    expect((await open(nested(LIMITS.nesting))).json).toBeDefined();
    expect((await open(backupOf(JSON.stringify(['\\', `"${'['.repeat(99)}`])))).json).toBeDefined();
  });

  test.each([
    ['objects', backupOf(`[${'{},'.repeat(LIMITS.records)}{}]`), /250,000 records/],
    ['numbers', backupOf(`[${'0,'.repeat(LIMITS.records)}0]`), /250,000 records/],
    ['brews', `{"BREWS":[${'0,'.repeat(LIMITS.records)}0]}`, /250,000 records/],
    ['rows', `Bean,Dose\n${'A,18\n'.repeat(LIMITS.records + 1)}`, /250,000 records/],
  ])('too many %s', (_, file, message) => expectRefusal(file, message));
});

test.each([
  ['spreadsheet', spreadsheetCsv],
  ['workbook', spreadsheetWorkbook],
  ['Beanconqueror zip', beanconquerorZip],
])('a large %s is read whole, with pauses', async (_, generate) => {
  const counted = jest.fn(pause);
  const { source } = await openFile(asFile(generate(8000)), counted);
  const reading = await source.read({}, { library: EMPTY_LIBRARY, pause: counted });
  expect(new Set(reading.records.shots.map(({ id }) => id)).size).toBe(8000);
  expect([openQuestions(reading), reading.rejected]).toEqual([[], []]);
  expect(counted.mock.calls.length).toBeGreaterThan(16);
});

describe('fuzzing: a file is refused with a message, or gives valid records', () => {
  /** Answers each open question with one of its choices, until none is left. */
  async function readToTheEnd(file, pick) {
    const answers = {};
    for (let round = 0; round < 8; round += 1) {
      const reading = await readLog(file, answers);
      const open = reading.questions.filter((question) => question.open);
      if (open.length === 0) return reading;
      for (const { id, kind, options } of open) {
        const values = options.map(({ value }) => value);
        answers[id] = { one: values[pick % values.length], many: values, day: '2026-11-14', text: 'Guji' }[kind];
      }
    }
    throw new Error('The questions never end.');
  }

  async function expectSoundResult(file, pick) {
    const opened = await open(file).catch((error) => (error instanceof UserError ? {} : Promise.reject(error)));
    if (!opened.source) return;
    const { records } = await readToTheEnd(file, pick);
    for (const entity of ENTITIES) {
      for (const record of records[entity]) expect(validateRecord(entity, record)).toEqual({ record });
      expect(new Set(records[entity].map(({ id }) => id)).size).toBe(records[entity].length);
    }
    const beanIds = records.beans.map(({ id }) => id);
    for (const { beanId } of records.shots) expect(beanIds).toContain(beanId);
  }
  const expectSoundResults = (file, numRuns) =>
    fc.assert(fc.asyncProperty(file, fc.nat(), expectSoundResult), { numRuns });

  test('samples with changed bytes', async () => {
    const names = [
      'plain.csv',
      'diary.csv',
      'semicolons.csv',
      'no-dates.csv',
      'scale-app.csv',
      'beanconqueror-old.json',
      ...['sections.csv', 'second-table.csv', 'table.md', 'bc-excel.csv', 'long-break.csv'].map(
        (name) => `misread/${name}`,
      ),
    ];
    const piece = fc.oneof(fc.constantFrom(...'",;\n\r\t\0:/-.09e'), fc.string({ maxLength: 4 }));
    const edited = fc
      .tuple(
        fc.constantFrom(...names.map(sample), Buffer.from(beanconquerorZip(3))),
        fc.array(fc.tuple(fc.nat(), fc.nat(6), piece), { maxLength: 5 }),
      )
      .map(([file, edits]) =>
        edits.reduce((bytes, [place, length, text]) => {
          const at = place % bytes.length;
          return Buffer.concat([bytes.subarray(0, at), Buffer.from(text), bytes.subarray(at + length)]);
        }, file),
      );
    await expectSoundResults(edited, 600);
  });

  test('tables of odd cells', async () => {
    const header = fc.constantFrom(
      ...'Date,Time,Bean,Dose,Yield,Rating,Temp,Notes,Roast date,Roaster,Grinder,Ratio,Best,Method,In/Out,TDS,x,shot_id,bean_id,pulled_at,created_at'.split(
        ',',
      ),
    );
    const odd = [
      '',
      '18',
      '-1',
      '1e999',
      '0:28',
      '25:61',
      '3/4',
      '31/2/26',
      '2026-11-14',
      '8999-12-31T23:59-18:00',
      '1000-01-01T00:00+18:00',
      '46340.9999999',
      '7/0',
      '★★',
      'yes',
      'same',
      '__proto__',
      '\0',
      'Total',
      '😀'.repeat(201),
    ];
    const cell = fc.oneof(
      { arbitrary: fc.constantFrom(...odd), weight: 5 },
      fc.string({ unit: 'binary', maxLength: 6 }),
    );
    const rows = fc.array(fc.array(cell, { minLength: 4, maxLength: 9 }), { minLength: 1, maxLength: 5 });
    const table = fc
      .tuple(fc.array(header, { minLength: 6, maxLength: 9 }), rows)
      .map(([head, body]) => [head, ...body].map((cells) => cells.join(';')).join('\n'));
    await expectSoundResults(table, 600);
  });

  test('Beanconqueror records with values of any type', async () => {
    const value = fc.oneof(
      fc.jsonValue({ maxDepth: 1 }),
      fc.constantFrom('a', 'b', 'ESPRESSO', '8999-12-31T23:59:00-18:00', 1760000000, 18),
    );
    const config = fc.record({ uuid: fc.oneof(fc.constantFrom('a', 'b'), value), unix_timestamp: value });
    const listWith = (keys) =>
      fc.array(
        fc.oneof(
          {
            arbitrary: fc.record({ config, ...Object.fromEntries(keys.split(' ').map((key) => [key, value])) }),
            weight: 5,
          },
          value,
        ),
        { maxLength: 4 },
      );
    const backup = fc.record({
      BEANS: listWith('name note roaster roast roastingDate weight bean_information finished'),
      BREWS: listWith(
        'bean mill method_of_preparation grind_size grind_weight brew_time brew_temperature brew_quantity rating note',
      ),
      MILL: listWith('name'),
      PREPARATION: listWith('name style_type tools'),
      SETTINGS: listWith('brew_rating'),
    });
    await expectSoundResults(
      backup.map((json) => JSON.stringify(json)),
      300,
    );
  });
});
