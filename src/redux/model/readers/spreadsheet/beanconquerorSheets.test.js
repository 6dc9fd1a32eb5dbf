import Papa from 'papaparse';

import { asked, namedShots, openQuestions, readLog, sample, shotsOf } from '@/testing/readLog';
import { workbookOf } from '@/testing/workbookOf';

const [HEADER, LEVER, V60] = Papa.parse(String(sample('misread/bc-excel.csv'))).data;
const UNKNOWN_HEADER = HEADER.map((_, index) => `列${index}`);

/** By the column's number. */
const brewWith = (cells, base = LEVER) => base.map((cell, index) => cells[index + 1] ?? cell);
const rowOf = (cells) => brewWith(cells, Array(30).fill(''));

test('its first sheet is read by position, in any language and with the column of water', async () => {
  const brew = brewWith({
    3: '200',
    7: '800',
    9: 'Blooming',
    10: '18 g basket,Puck screen',
    12: '27.50',
    14: '7.500',
    15: '35',
    20: '0',
    21: '9,5',
  });
  const reading = await readLog(
    Papa.unparse(
      [
        [...UNKNOWN_HEADER, '水'],
        [...brew, 'Tap'],
      ],
      { delimiter: ';' },
    ),
  );
  expect(openQuestions(reading)).toEqual([]);
  expect(namedShots(reading)).toMatchObject([
    {
      at: '2026-03-14T07:10',
      bean: 'Mesa',
      yieldG: 35,
      timeS: 27.05,
      firstDripS: 7.5,
      grinderRpm: 800,
      tdsPercent: 9.5,
      tempC: expect.closeTo(93.33),
      overall: 4,
      notes: 'Profile: Blooming',
    },
  ]);
  expect(reading.records.baskets).toMatchObject([{ name: '18 g basket', id: reading.records.shots[0].basketId }]);
});

test('the order of its dates and its scale are asked where they do not show', async () => {
  const file = Papa.unparse([['My brews'], HEADER, brewWith({ 18: '8', 23: '03/04/2026 07:10:00' })]);
  expect(await asked(file)).toEqual(['date-order', 'scale:overall']);
  expect(await shotsOf(file, { 'date-order': 'mdy', 'scale:overall': '10' })).toMatchObject([
    { at: '2026-03-04T07:10', overall: 4 },
  ]);
});

test('the sheet of beans gives the details of a coffee, with each part of a blend', async () => {
  const cells = { 1: 'Mesa', 4: 'Unknown', 8: 'Blend', 11: 'Cocoa', 13: true, 14: 'quay.example', 17: 4, 19: 'b-1' };
  const parts = [...rowOf({ ...cells, 21: 'Peru', 22: 'Cusco', 24: 'Ana', 26: 'Typica' }), 'Brazil', 'Cerrado'];
  const { records } = await readLog(
    workbookOf({ Brews: [UNKNOWN_HEADER, LEVER], Beans: [rowOf({ 1: 'Name' }), parts] }),
  );
  expect(records.beans).toMatchObject([
    {
      origin: 'Peru, Brazil',
      region: 'Cusco, Cerrado',
      variety: 'Typica',
      flavours: 'Cocoa',
      isDecaf: true,
      link: 'quay.example',
      notes: 'Rating: 4\nMix: blend\nFarmer: Ana',
    },
  ]);
});

test('the whole workbook gives the styles and the bags', async () => {
  const bag = (id, roasted) =>
    rowOf({ 1: 'Mesa', 2: 'Quay', 3: roasted, 6: 'City+ Roast', 9: 250, 10: 12.5, 19: id, 21: 'Peru' });
  const file = workbookOf({
    Brühungen: [
      UNKNOWN_HEADER,
      LEVER,
      brewWith({ 27: 'b-2', 23: '20.04.2026 07:10:00' }),
      brewWith({ 4: 'Mine', 12: '30', 15: '40' }, V60),
    ],
    Bohnen: [rowOf({ 1: 'Name' }), bag('b-1', '01.03.2026'), bag('b-2', '14.04.2026')],
    Methoden: [
      rowOf({ 1: 'Typ' }),
      rowOf({ 2: 'Lever', 3: 'ESPRESSO', 8: 'p-L' }),
      rowOf({ 2: 'Mine', 3: 'POUR_OVER', 8: 'p-V' }),
    ],
    Mühlen: [rowOf({ 1: 'Name' }), rowOf({ 1: 'Hand mill', 2: 'steel', 3: true, 5: 'm-1' })],
  });
  const reading = await readLog(file);
  expect(openQuestions(reading)).toEqual([]);
  expect(reading.records).toMatchObject({
    shots: [{ beanId: 'b-1' }, { beanId: 'b-2' }],
    beans: [
      { roaster: 'Quay', roastDate: '2026-03-01', roastLevel: 'medium', bagWeightG: 250, price: 12.5, origin: 'Peru' },
      { roastDate: '2026-04-14' },
    ],
    machines: [{ name: 'Lever' }],
    grinders: [{ notes: 'steel', archived: true }],
  });
});
