import { describeReasons } from '@/redux/model/problems/problems';
import { blankRecord } from '@/redux/model/records/fields';
import { deviceDayOf } from '@/redux/model/values/time';
import { zipOf } from '@/testing/foreignLogs';
import { asked, EMPTY_LIBRARY, openQuestions, readLog, sample } from '@/testing/readLog';

const config = (uuid, seconds = 1_760_000_000) => ({ uuid, unix_timestamp: seconds });
const brew = (uuid, values, seconds) => ({
  bean: 'bean',
  method_of_preparation: 'lever',
  config: config(uuid, seconds),
  ...values,
});
const backup = (values) => ({
  BEANS: [{ name: 'Guji', config: config('bean') }],
  PREPARATION: [{ name: 'Lever', style_type: 'ESPRESSO', config: config('lever') }],
  ...values,
});
const read = (values, ...rest) => readLog(JSON.stringify(backup(values)), ...rest);

describe('beanconqueror.zip', () => {
  test('gives its espresso shots with no question', async () => {
    const reading = await readLog(sample('beanconqueror.zip'));
    const { shots, beans, machines, baskets } = reading.records;
    const noted = (word) => shots.find(({ notes }) => notes?.startsWith(word));
    expect(openQuestions(reading)).toEqual([]);
    expect(shots).toHaveLength(520);
    expect(reading.notices).toContainEqual(expect.stringMatching(/^10 brews: Left out.*not espresso/));
    expect(noted('first')).toMatchObject({
      doseG: 18,
      yieldG: 36.4,
      timeS: 27.05,
      preinfusionS: 4.5,
      grindSetting: '11',
      overall: 4,
      isPersonalBest: true,
      basketId: baskets[0].id,
    });
    expect(noted('second')).toMatchObject({
      yieldG: 40,
      tempC: expect.closeTo(93.33),
      grindSetting: '1.205',
      overall: null,
      isPersonalBest: false,
    });
    expect(noted('third')).toMatchObject({ timeS: null, yieldG: null, tempC: null, notes: 'third\nTime: 900' });
    expect(beans).toMatchObject([{ origin: 'Kenya', process: 'Washed', roastLevel: 'medium', bagWeightG: 250 }]);
    expect([...machines, ...baskets].map(({ name }) => name)).toEqual(['Lever', '18 g basket']);
    expect(JSON.stringify(reading)).not.toMatch(/12\.3456|not-a-real-key/);
  });

  test.each([
    ['Europe/Berlin', '2025-10-02'],
    ['America/New_York', '2025-10-01'],
  ])('has the roast date of %s', async (zone, roastDate) => {
    setDeviceZone(zone);
    expect((await readLog(sample('beanconqueror.zip'))).records.beans).toMatchObject([{ roastDate }]);
  });

  test('lets the user change what is espresso and what is a basket', async () => {
    const { questions } = await readLog(sample('beanconqueror.zip'));
    const espresso = questions[0].options.map(({ value }) => value);
    const { records } = await readLog(sample('beanconqueror.zip'), { espresso, baskets: [] });
    expect([records.shots.length, records.baskets]).toEqual([530, []]);
  });
});

test('beanconqueror-old.json asks which preparations are espresso', async () => {
  const { questions, records } = await readLog(sample('beanconqueror-old.json'));
  expect(records.shots).toEqual([]);
  expect(questions).toMatchObject([{ id: 'espresso', open: true }]);
  const [kitchen] = questions[0].options;
  expect(kitchen).toMatchObject({
    label: 'Kitchen machine',
    detail: '2 brews · usual dose 14.0 g · usual yield 30.0 g',
  });

  const answers = { espresso: [kitchen.value] };
  expect(await asked(sample('beanconqueror-old.json'), answers)).toEqual(['scale:overall']);
  const answered = await readLog(sample('beanconqueror-old.json'), { ...answers, 'scale:overall': '5' });
  expect(openQuestions(answered)).toEqual([]);
  expect(answered.records.shots).toMatchObject([
    { yieldG: 30, timeS: 26 },
    { yieldG: 30, timeS: null, overall: null, notes: 'Overall: 10' },
  ]);
  expect(answered.records.beans).toMatchObject([{ archived: true, origin: 'Brazil', roastLevel: null }]);
});

test('a brew without a bean or a date is rejected, without its position', async () => {
  const coordinates = { latitude: 12.3456 };
  const { rejected, records } = await read({
    BREWS: [brew('a', { bean: 'gone', coordinates }), brew('b', { coordinates }, 0), brew('c', { mill: 'gone' })],
  });
  expect(rejected.map(({ reasons }) => describeReasons(reasons))).toEqual([
    expect.stringMatching(/bean/),
    expect.stringMatching(/no date/),
  ]);
  expect(JSON.stringify(rejected)).not.toContain('12.3456');
  expect(records.shots).toMatchObject([{ id: 'c', grinderId: null }]);
});

test('only the latest best brew of a bean keeps the mark', async () => {
  const { records } = await read({
    BREWS: [brew('late', { best_brew: true }, 2e9), brew('early', { best_brew: true })],
  });
  expect(records.shots).toMatchObject([
    { isPersonalBest: true },
    { isPersonalBest: false, notes: expect.stringMatching(/best/) },
  ]);
});

test('ratings round half up, and millilitres are noted', async () => {
  const BREWS = [
    brew('a', { rating: 50 }),
    brew('b', { rating: 1 }),
    brew('c', { brew_quantity: 40, brew_quantity_type: 'ML' }),
  ];
  expect((await read({ BREWS, SETTINGS: [{ brew_rating: 100 }] })).records.shots).toMatchObject([
    { overall: 3, notes: 'Overall: 50 of 100' },
    { overall: 1 },
    { yieldG: 40, notes: 'Yield: 40 ml' },
  ]);
});

test('a local bean of the same name takes one bag, and the other stays apart', async () => {
  const library = { ...EMPTY_LIBRARY, beans: [blankRecord('beans', { id: 'local', name: ' GUJI' })] };
  const BEANS = ['bean', 'second'].map((id) => ({ name: 'Guji', config: config(id) }));
  const { records } = await read({ BEANS, BREWS: [brew('a'), brew('b', { bean: 'second' })] }, {}, library);
  expect(records.shots.map(({ beanId }) => beanId)).toEqual(['local', 'second']);
  expect(records.beans).toMatchObject([{ id: 'second' }]);
});

test('says when a backup looks incomplete', async () => {
  const BREWS = Array.from({ length: 500 }, (_, index) => brew(`b${index}`));
  expect((await read({ BREWS })).notices[0]).toMatch(/exactly 500 brews.*zip/);
  const zip = zipOf({ 'old/Beanconqueror.json': backup({ BREWS }), 'old/Beanconqueror_Brews_2.json': [brew('x')] });
  const { notices, records } = await readLog(zip);
  expect(notices[0]).toMatch(/missing from this zip/);
  expect(records.shots).toHaveLength(501);
});

test('measurements get their fields, the profile goes into the notes, and the rest is named', async () => {
  const measured = { tds: 9.5, mill_speed: 800, coffee_first_drip_time: 7, coffee_first_drip_time_milliseconds: 50 };
  const BREWS = [
    brew('a', { ...measured, note: 'sweet', pressure_profile: 'Blooming', grind_weight: 18, bean_weight_in: 18.3 }),
  ];
  const { records, notices } = await read({ BREWS });
  expect(records.shots).toMatchObject([
    { tdsPercent: 9.5, grinderRpm: 800, firstDripS: 7.05, doseG: 18, notes: 'sweet\nProfile: Blooming' },
  ]);
  expect(notices).toContainEqual(expect.stringMatching(/^Not imported:.*heating time, vessel/));
});

test('a bag keeps its price and its days in the freezer', async () => {
  const frozen = { frozenDate: '2025-03-01T23:30:00.000Z', unfrozenDate: '2025-05-30T10:00:00.000Z' };
  const BEANS = [
    { name: 'Guji', cost: 14.5, ...frozen, config: config('bean') },
    { name: 'Gayo', cost: 0, frozenDate: 'last spring', unfrozenDate: null, config: config('other') },
  ];
  expect((await read({ BEANS, BREWS: [brew('a')] })).records.beans).toMatchObject([
    { price: 14.5, frozenDate: deviceDayOf(frozen.frozenDate), thawedDate: '2025-05-30' },
    { price: null, frozenDate: null, thawedDate: null, notes: 'Frozen on: last spring' },
  ]);
});

test('nothing is said of the notes of a bean that the library has, since it stays as it is', async () => {
  const values = { BEANS: [{ name: 'Guji', roastingDate: 'lately', config: config('bean') }], BREWS: [brew('a')] };
  const library = { ...EMPTY_LIBRARY, beans: [blankRecord('beans', { id: 'local', name: 'Guji' })] };
  const aboutRoast = expect.stringMatching(/Roast date is blank/);
  expect((await read(values)).notices).toContainEqual(aboutRoast);
  expect((await read(values, {}, library)).notices).not.toContainEqual(aboutRoast);
});
