// Spreadsheets in each of the app's languages: under the app's own labels, and as baristas write them.
import { readFileSync } from 'node:fs';

import LANGUAGES from '@/locales/languages.json';
import { FIELD } from '@/redux/model/records/fields';
import { parseCatalogue } from '@/scripts/catalogueModule.cjs';
import { asked, namedShots, openQuestions, readLog, shotsOf } from '@/testing/readLog';
import { TARGETS } from './columns/targets';
import { readDate, toDay } from './notation/dates';
import { namesField, readHeader } from './notation/headers';
import { HEADER_WORDS } from './notation/headerVocabulary';

const csvOf = (...rows) => rows.map((cells) => cells.join(',')).join('\n');

function translatorOf(language) {
  const entries = Object.values(parseCatalogue(readFileSync(`locales/${language}.po`, 'utf8')));
  return (english) => entries.find(({ message }) => message === english).translation;
}

async function readUnasked(file) {
  const reading = await readLog(file);
  expect([openQuestions(reading), reading.rejected]).toEqual([[], []]);
  return reading;
}

/** The note, and under it only the brew method, which has no field. */
const NOTE_AND_METHOD = expect.stringMatching(/^Cocoa\n.+$/);

// No two values are alike, so two columns cannot change places unseen.
const SHOT = {
  ...{ grindSetting: '12', doseG: 18, yieldG: 36, timeS: 28, tempC: 93, preinfusionS: 6, pressureBar: 9 },
  ...{ grinderRpm: 800, firstDripS: 7, tdsPercent: 10, sweetness: 1, acidity: 2, bitterness: 3, body: 4, overall: 5 },
  notes: NOTE_AND_METHOD,
};
const BEAN = { roaster: 'Quay', roastDate: '2026-10-20', origin: 'Congo', process: 'Honey' };
const NAMES = { beanName: 'Kivu', machineName: 'Bianca', grinderName: 'Niche', basketName: 'VST' };

describe.each(Object.keys(LANGUAGES))('%s', (language) => {
  const translate = translatorOf(language);

  test('the app’s own labels name the columns of tags', async () => {
    const header = ['Date', 'Bean', 'Dose', 'Setup tags', 'Taste tags'].map(translate);
    const { records } = await readUnasked(csvOf(header, ['2026-11-03', 'Kivu', 18, 'WDT', 'Plum']));
    expect(records.tags.map(({ type, name }) => `${type} ${name}`)).toEqual(['setup WDT', 'taste Plum']);
  });

  test.each(['with', 'without'])('the app’s own labels, %s units, name every field', async (units) => {
    const cells = {
      ...{ pulledAt: '2026-11-03', clock: '07:10', ...NAMES, ...BEAN, ...SHOT, ratio: '1:2', method: 'Espresso' },
      ...{ notes: 'Cocoa', roastLevel: translate('Light'), isPersonalBest: translate('Yes') },
      // Without "%", an extraction can as well be a time or a weight.
      ...(units === 'with' && { extraction: 20 }),
    };
    const header = Object.keys(cells).map((key) => {
      const unit = units === 'with' && FIELD[key]?.unit;
      return translate(TARGETS[key].label()) + (unit ? ` (${unit})` : '');
    });
    const reading = await readUnasked(csvOf(header, Object.values(cells)));
    expect(namedShots(reading)).toMatchObject([{ ...SHOT, at: '2026-11-03T07:10', isPersonalBest: true }]);
    expect(reading.records).toMatchObject({
      beans: [{ ...BEAN, name: 'Kivu', roastLevel: 'light' }],
      machines: [{ name: 'Bianca' }],
      grinders: [{ name: 'Niche' }],
      baskets: [{ name: 'VST' }],
    });
  });

  test.each(['Pulled at', 'Date and time'])('so do its other labels, beside "%s"', async (date) => {
    const header = [date, 'Name', 'Grind', 'Dose', 'Overall rating', 'Best'].map(translate);
    const shots = await shotsOf(csvOf(header, ['2026-11-03 07:10', 'Kivu', 12, 18, 4, translate('No')]));
    expect(shots).toMatchObject([
      { at: '2026-11-03T07:10', bean: 'Kivu', grindSetting: '12', overall: 4, isPersonalBest: false, notes: null },
    ]);
  });

  test.each(['light', 'medium', 'dark'])('a %s roast is read in the app’s words', async (roastLevel) => {
    const label = FIELD.roastLevel.choices[roastLevel]();
    const rows = [label, `${label} roast`].map((words, bag) => [
      '2026-11-03',
      `Bag ${bag} of Kivu`,
      18,
      translate(words),
    ]);
    const { records } = await readUnasked(csvOf(['Date', 'Bean', 'Dose', 'Roast level'].map(translate), ...rows));
    expect(records.beans).toMatchObject([{ roastLevel }, { roastLevel }]);
  });

  test.each(['long', 'medium', 'full'])('a %s date is read in every month', (dateStyle) => {
    const format = new Intl.DateTimeFormat(language, { dateStyle, timeZone: 'UTC' });
    const days = Array.from({ length: 12 }, (_, month) => `2026-${String(month + 1).padStart(2, '0')}-03`);
    const read = days.map((day) => readDate(format.format(Date.parse(day))));
    expect(read.map((date) => date && toDay(date, 'dmy', 2000))).toEqual(days);
  });

  const sheet = (name) => readFileSync(`testing/fixtures/languages/${language}-${name}.csv`);

  test('a barista’s table gives its espressos, without its filter coffee and its totals', async () => {
    const reading = await readUnasked(sheet('table'));
    const usual = { bean: 'Kivu', tempC: 93 };
    expect(namedShots(reading)).toMatchObject([
      {
        ...usual,
        at: '2026-11-03T07:10',
        grindSetting: '12',
        doseG: 18,
        yieldG: 36.5,
        timeS: 28,
        overall: 3,
        notes: NOTE_AND_METHOD,
      },
      { ...usual, at: '2026-11-04T15:30', grindSetting: '11', doseG: 18.5, yieldG: 38, timeS: 31, overall: 4 },
    ]);
    expect(reading.notices).toEqual(
      expect.arrayContaining([
        '1 brew: Left out because the preparation is not espresso.',
        '1 row: Left out as a total, an average or a target.',
      ]),
    );
  });

  test('a barista’s diary, with a title, weekdays, marks out of 10 and units in its cells, gives its shots', async () => {
    expect(namedShots(await readUnasked(sheet('diary')))).toMatchObject([
      { at: '2026-11-03T12:00', bean: 'Kivu', doseG: 18, yieldG: 36.5, timeS: 28, overall: 3 },
      { at: '2026-12-05T12:00', bean: 'Huila', doseG: 19, yieldG: 40, timeS: 31, overall: 4 },
    ]);
  });
});

test.each([
  ['pl', 'Dziennik', 'Wtorek 3 listopada 2026', 'Kawa,Doza,Uzysk'],
  ['ja', 'エスプレッソの記録', '2026年11月3日（火）', '豆,粉量,抽出量'],
  ['zh-Hans', '萃取记录', '2026年11月3日 星期二', '咖啡豆,粉量,液重'],
])('%s: a day above the header dates the rows', async (_, title, day, header) => {
  const shots = await shotsOf([title, day, header, 'Kivu,18,36'].join('\n'));
  expect(shots).toMatchObject([{ at: '2026-11-03T12:00', bean: 'Kivu' }]);
});

test('every term can be reached as a header', () => {
  const unreached = Object.entries(HEADER_WORDS).flatMap(([key, terms]) =>
    terms.split(/,\s+/).filter((term) => !namesField(readHeader(term)) || !(key in readHeader(term).ranks)),
  );
  expect(unreached).toEqual([]);
});

test.each([
  ['ja', '日付,豆,目標抽出量,抽出量,実際の抽出量'],
  ['zh-Hans', '日期,咖啡豆,目标液重,液重,实际液重'],
  ['pl', 'Data,Kawa,Uzysk docelowy,Uzysk,Uzysk rzeczywisty'],
])('%s: the measured yield wins over the one aimed at', async (_, header) => {
  expect(await shotsOf(`${header}\n2026-11-03,Kivu,36,37,38`)).toMatchObject([{ yieldG: 38 }]);
});

test('a month marked 月 leaves only the year to ask', async () => {
  const file = '日付,豆,粉量\n11月3日,Kivu,18';
  expect(await asked(file)).toEqual(['year']);
  expect(await shotsOf(file, { year: '2026' })).toMatchObject([{ at: '2026-11-03T12:00' }]);
});

test.each([
  ['03.11.2026 r.', undefined],
  ['3 11月 2026', undefined],
  ['2026年11月3号 下午3点半', '15:30:00.000'],
])('%s is the third of November', (cell, time) => {
  const date = readDate(cell);
  expect([toDay(date, 'dmy', 2000), date.clock?.time]).toEqual(['2026-11-03', time]);
});

test.each(['Sierra 12', 'Lisboa 3', 'Kwilu 2', 'Majestic 5'])('the bean %s is no Polish date', (name) => {
  expect(readDate(name)).toBeNull();
});
