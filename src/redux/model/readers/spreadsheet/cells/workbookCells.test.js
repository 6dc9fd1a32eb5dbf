import { unzipSync, zipSync } from 'fflate';

import { describeReasons } from '@/redux/model/problems/problems';
import { LIMITS } from '@/redux/model/values/limits';
import { spreadsheetCsv, spreadsheetWorkbook } from '@/testing/foreignLogs';
import { readLog, sample, shotsOf } from '@/testing/readLog';
import { workbookOf } from '@/testing/workbookOf';

const HEADER = ['Date', 'Bean', 'Dose', 'Yield', 'Time'];
const row = (day, ...rest) => [new Date(`2026-11-${day}Z`), 'Guji', 18, 36, 28, ...rest];
const ONE_SHEET = { Shots: [HEADER, row('14T07:10')] };

test.each(['libreoffice.xlsx', 'libreoffice-1904.xlsx'])(
  '%s gives dates, durations, formulas and merged cells',
  async (name) => {
    setDeviceZone('America/New_York');
    expect(await shotsOf(sample(name))).toMatchObject([
      {
        at: '2026-03-04T07:10',
        bean: 'Mesa',
        yieldG: 36.3,
        timeS: 27.5,
        preinfusionS: 6,
        tdsPercent: 9.5,
        isPersonalBest: true,
        notes: 'Thin and sharp',
      },
      { at: '2026-03-05T19:05', bean: 'Mesa', yieldG: 37, timeS: 65, notes: 'süß\ntwo lines' },
    ]);
    expect((await readLog(sample(name))).notices).toEqual(
      expect.arrayContaining([
        'Sheet “Beans”: 1 row not imported.',
        'Comments on cells are not imported.',
        '1 row: Left out as a total, an average or a target.',
      ]),
    );
  },
);

test('a workbook gives the very shots of its CSV, over many windows', async () => {
  const [workbook, csv] = await Promise.all([spreadsheetWorkbook, spreadsheetCsv].map((write) => readLog(write(1700))));
  expect(workbook.records.shots).toHaveLength(1700);
  expect(workbook.records).toEqual(csv.records);
});

test('asks which sheets hold the shots, when several do', async () => {
  const file = workbookOf({
    Home: [HEADER, row('14T07:10')],
    Empty: [],
    Office: [HEADER, row('15T07:10'), row('16T07:10')],
  });
  const [question] = (await readLog(file)).questions;
  expect(question).toMatchObject({
    open: true,
    options: [{ label: 'Sheet “Home”' }, { label: 'Sheet “Office”', detail: '2 rows · Date, Bean, Dose, Yield, Time' }],
  });
  expect(await shotsOf(file, { tables: ['1'] })).toHaveLength(2);
  expect(await shotsOf(file, { tables: ['0', '1'] })).toHaveLength(3);
});

test('each sheet has its own year', async () => {
  const sheet = [HEADER, ['Mar 1', 'Guji', 18, 36, 28]];
  const file = workbookOf({ Later: sheet, Earlier: sheet });
  expect(await shotsOf(file, { tables: ['0', '1'], year: '2026', 'year:1': '2025' })).toMatchObject([
    { at: '2025-03-01T12:00' },
    { at: '2026-03-01T12:00' },
  ]);
});

test('a far row keeps its number, and a cell beyond the header goes into the notes', async () => {
  const rows = [HEADER, row('14T07:10', 'sweet')];
  rows[99_999] = ['never', 'Guji', 18];
  const { records, rejected } = await readLog(workbookOf({ Shots: rows }));
  expect(records.shots).toMatchObject([{ notes: 'Column 6: sweet' }]);
  expect(describeReasons(rejected[0].reasons)).toBe(
    'Row 100,000 has a date that cannot be read: “never”. It is in the sheet “Shots”.',
  );
});

test.each([
  ['a blank formula', (at) => `<row r="${at}"><c r="F${at}" t="str"><f>IF(C${at}="","",1)</f><v></v></c></row>`],
  ['a formula that gives 0', (at) => `<row r="${at}"><c r="F${at}"><f t="shared" si="0"/><v>0</v></c></row>`],
  ['a formula that fails', (at) => `<row r="${at}"><c r="F${at}" t="e"><f>D${at}/C${at}</f><v>#DIV/0!</v></c></row>`],
  ['a format', (at) => `<row r="${at}" s="1" customFormat="1"/>`],
])('rows with only %s count towards no limit', async (_, rowAt) => {
  const filled = Array.from({ length: LIMITS.records + 99 }, (_row, at) => rowAt(at + 3)).join('');
  const file = workbookOf(ONE_SHEET, (xml) => xml.replace('</sheetData>', () => `${filled}</sheetData>`));
  expect(await readLog(file)).toEqual(await readLog(workbookOf(ONE_SHEET)));
});

test('empty rows of more than 150 MB are read past, and a shot after them is found', async () => {
  const filled = `<row>${'<c s="1"/>'.repeat(2000)}</row>`.repeat(LIMITS.fileBytes / 20_000 + 1);
  const sheets = { Shots: [...ONE_SHEET.Shots, row('15T07:10')] };
  expect(await shotsOf(workbookOf(sheets, (xml) => xml.replace('<row r="3"', `${filled}$&`)))).toHaveLength(2);
}, 120_000);

test('tags can have a prefix', async () => {
  const file = workbookOf(ONE_SHEET, (xml) => xml.replace(/<(\/?)/g, '<$1x:'));
  expect(await shotsOf(file)).toEqual(await shotsOf(workbookOf(ONE_SHEET)));
});

describe('refuses', () => {
  const edited = (from, to) => workbookOf(ONE_SHEET, (xml) => xml.replace(from, to));

  function statingSize(size) {
    const zip = Buffer.from(zipSync(unzipSync(workbookOf(ONE_SHEET)), { level: 0 }));
    zip.writeUInt32LE(size, zip.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
    return zip;
  }

  test.each([
    ['one that is cut off', () => workbookOf(ONE_SHEET).subarray(0, 900), /workbook is cut off or damaged/],
    ['cells without an address', () => edited(/ r="[A-E]2"/g, ''), /cells that cannot be read/],
    ['a cell that refers to no text', () => edited('t="s"><v>0', 't="s"><v>99'), /cells that cannot be read/],
    ['the unzipped size', () => statingSize(LIMITS.sheetBytes + 1), /Unzipped.*1,500 MB/],
    ['a size that it understates', () => statingSize(100), /more than it states/],
    ['a value far to the right', () => edited('E2', 'XFD2'), /500 columns/],
    [
      'too many rows',
      () => edited('</sheetData>', `${'<row><c r="A9"><v>1</v></c></row>'.repeat(LIMITS.records + 99)}$&`),
      /250,000 records/,
    ],
  ])('%s', (_, file, message) => expect(readLog(file())).rejects.toThrow(message));
});

test('our own CSV keeps its ids in a workbook with another sheet', async () => {
  const Shots = [
    ['pulled_at', 'bean', 'dose_g', 'shot_id', 'bean_id'],
    ['2026-11-14T07:10:00.000Z', 'Guji', 18, 'shot', 'bean'],
  ];
  const file = workbookOf({
    Shots,
    Prices: [
      ['Coffee', 'Roaster', 'Price'],
      ['Guji', 'Quay', 14],
    ],
  });
  expect(await shotsOf(file)).toMatchObject([{ id: 'shot', beanId: 'bean' }]);
});
