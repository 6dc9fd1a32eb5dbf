import fc from 'fast-check';

import { listCurveFacts, withFlow } from '@/redux/model/display/curveFacts';
import { UserError } from '@/redux/model/problems/errors';
import { checkRecords } from '@/redux/model/readers/plan/planRecords';
import { decodeSamples, lengthOf } from '@/redux/model/values/samples';
import { asked, namedShots, readLog, shotsOf } from '@/testing/readLog';
import * as files from '@/testing/shotFiles';

const { CLOCK, decentJson, decentText, flow, forVisualizer, gaggiMate, gaggiuino, meticulous, sepCsv, zipOf } = files;
const ANSWERS = { bean: 'Nyeri AA', day: '2026-03-01' };

const curveIn = ({ records }) => decodeSamples(records.curves[0].samples);
const factsIn = (reading) =>
  Object.fromEntries(listCurveFacts(withFlow(curveIn(reading)), { tempUnit: 'C', decimals: 1 }));
const shotOf = async (file, answers = ANSWERS) => (await shotsOf(file, answers))[0];

const EVERY_FORMAT = [
  ['Decent .shot', decentText(), { doseG: 18, yieldG: 36.4, bean: 'Nariño Honey' }, []],
  ['Decent JSON', decentJson(), { doseG: 18, yieldG: 36.4, bean: 'Nariño Honey' }, []],
  ['GaggiMate', gaggiMate(), { doseG: null, yieldG: 36, bean: 'Nyeri AA' }, ['bean']],
  ['Gaggiuino', gaggiuino(), { doseG: null, yieldG: 36 }, ['bean']],
  ['Gaggiuino, in tenths', gaggiuino({ inTenths: true }), { yieldG: 36 }, ['bean']],
  ['Meticulous', meticulous(), { yieldG: 36, pulledAt: '2026-03-14T07:35:00.250Z' }, ['bean']],
  ['SEP CSV', sepCsv(), { doseG: 18, yieldG: 36, bean: 'Nariño Honey', at: '2026-03-14T08:45' }, []],
  ['Beanconqueror, for Visualizer', forVisualizer(), { id: 'brew-1', yieldG: 36, grindSetting: '11' }, []],
  ['Beanconqueror flow', JSON.stringify(flow()), { yieldG: 36, at: '2026-03-01T23:59' }, ['day', 'bean']],
];

describe.each(EVERY_FORMAT)('%s', (_, file, values, questions) => {
  test('gives its shot and its curve, and asks only what it lacks', async () => {
    expect(await asked(file)).toEqual(questions);
    const reading = await readLog(file, ANSWERS);
    const nearly = { timeS: expect.closeTo(24, 0), firstDripS: expect.closeTo(6.2, 0) };
    expect(namedShots(reading)).toMatchObject([{ ...nearly, ...values }]);
    expect(factsIn(reading)).toMatchObject({
      'Time to 10 g': '11.0 s',
      'Peak flow': '2.0 g/s',
      'Peak pressure': '9.0 bar',
    });
    expect(Math.max(...curveIn(reading).weightG)).toBeCloseTo(36, 0);
    expect(JSON.stringify(reading)).not.toMatch(new RegExp(`${Object.values(files.SECRETS).join('|')}|51\\.123`));
  });

  test('gives valid records or a named cause, however it is damaged', async () => {
    const junk = fc.constantFrom('', 'null', '{', '}', '"', '-1e999', '[]', '\n', ',', '\\');
    const damage = fc.tuple(fc.nat(file.length), fc.constantFrom(0, 1, 5, 200, file.length), junk);
    const property = fc.asyncProperty(damage, async ([at, length, text]) => {
      const reading = await readLog(file.slice(0, at) + text + file.slice(at + length), ANSWERS).catch(
        (error) => error,
      );
      if (reading instanceof Error) expect(reading).toBeInstanceOf(UserError);
      else if (reading.source === 'shotFiles')
        expect((await checkRecords(reading, async () => {})).rejected).toEqual([]);
    });
    await fc.assert(property, { numRuns: 40 });
  });
});

test.each(EVERY_FORMAT.filter(([, file]) => file.startsWith('{')))(
  '%s survives any value of another type',
  async (_, file) => {
    const odd = fc.constantFrom(null, 'text', -1, 1e300, [], [null], {}, true);
    const change = fc.asyncProperty(fc.array(fc.nat(), { minLength: 1, maxLength: 4 }), odd, async (path, value) => {
      const json = JSON.parse(file);
      path.reduce((node, pick, depth) => {
        const keys = node && typeof node === 'object' ? Object.keys(node) : [];
        if (keys.length > 0 && depth === path.length - 1) node[keys[pick % keys.length]] = value;
        return node?.[keys[pick % keys.length]];
      }, json);
      const reading = await readLog(JSON.stringify(json), ANSWERS).catch((error) => error);
      if (reading instanceof Error) expect(reading).toBeInstanceOf(UserError);
      else if (reading.source === 'shotFiles')
        expect((await checkRecords(reading, async () => {})).rejected).toEqual([]);
    });
    await fc.assert(change, { numRuns: 60 });
  },
);

describe('Decent', () => {
  test.each([
    ['.shot', decentText()],
    ['.shot from Windows', `\ufeff${decentText().replaceAll('\n', '\r\n')}`],
    ['JSON', decentJson()],
    ['JSON with a line break in a setting’s name', decentJson({ 'a b': '1' }).replace('a b', 'a\nb')],
    ['JSON with a stray quotation mark in its profile', decentJson().replace('"pour"', '"po"ur"')],
  ])('%s has the bean, the grinder, the rating and the machine’s own time of day', async (_, file) => {
    const reading = await readLog(file);
    expect(reading.records).toMatchObject({
      beans: [{ name: 'Nariño Honey', roaster: 'Quay Roasters', roastDate: '2026-02-28' }],
      grinders: [{ name: 'Flat 64' }],
    });
    const [shot] = namedShots(reading);
    expect(shot).toMatchObject({ at: '2026-03-14T13:00', utcOffsetMinutes: 330, grindSetting: '.9 / sp=5' });
    expect(shot).toMatchObject({ doseG: 18, yieldG: 36.4, overall: 4 });
    expect(shot.notes).toMatch(/^Plum \{and\} cocoa\.\ndrink_weight 99\n[^]*Overall: 80 of 100/);
    // The first entry of a series is a placeholder.
    expect(factsIn(reading)['Peak temperature']).toBe('93.0 °C');
  });

  test('the scale’s own readings take the curve past the pump’s stop, without the tare', async () => {
    const times = Array.from({ length: 331 }, (_, step) => (step - 30) / 10);
    const weights = times.map((s) => (s < -2 ? 201.5 : Math.min(40, Math.max(0, s - 6) * 2)));
    const lines = [`scale_raw_arrival {${times.join(' ')}}`, `scale_raw_weight {${weights.join(' ')}}`];
    const curve = curveIn(await readLog(decentText({ lines })));
    expect([curve.weightG[0], curve.weightG.at(-1), lengthOf(curve)]).toEqual([0, 40, 30]);
  });

  test.each([
    ['2/28/2026', '2026-02-28'],
    ['2026.02.03', '2026-02-03'],
    ['3 Feb 2026', '2026-02-03'],
    ['11.02.2026', '2026-02-11'],
    ['02.03.2026', null],
    ['Feb 3', null],
    ['2026-05-01', null],
    ['last week', null],
  ])('the roast date “%s” is %s, or else goes into the notes with no question', async (written, roastDate) => {
    const reading = await readLog(decentText({ settings: { roast_date: written } }));
    expect(reading.questions).toEqual([]);
    expect(reading.records.beans[0].roastDate).toBe(roastDate);
    expect(reading.records.shots[0].notes.includes(`Roast date: ${written}`)).toBe(roastDate === null);
  });

  test.each(['Sweet :-{', 'Sweet :-}', 'Sweet} stray'])('the note “%s” costs no other value', async (note) => {
    const reading = await readLog(decentText({ settings: { espresso_notes: note, scale_address: 'AA:BB' } }));
    expect(namedShots(reading)).toMatchObject([
      { doseG: 18, bean: 'Nariño Honey', grindSetting: '.9 / sp=5', notes: expect.stringMatching(/^Sweet/) },
    ]);
    expect(JSON.stringify(reading)).not.toContain('AA:BB');
  });

  test('zero is “not recorded”, and a value out of range goes into the notes', async () => {
    const settings = { grinder_dose_weight: '0', espresso_enjoyment: '0', grinder_setting: '0', drink_weight: '900' };
    expect(await shotOf(decentText({ settings }))).toMatchObject({
      ...{ doseG: null, overall: null, grindSetting: null, yieldG: null },
      notes: expect.stringContaining('Yield: 900'),
    });
  });

  test('tea is left out and counted, and can be taken back in', async () => {
    const tea = decentText({ settings: { beverage_type: 'Tea_Portafilter' } });
    const { records, notices } = await readLog(tea);
    expect([records.shots, notices]).toEqual([[], ['1 brew: Left out because the preparation is not espresso.']]);
    expect(await shotsOf(tea, { espresso: ['tea_portafilter'] })).toHaveLength(1);
  });
});

test('GaggiMate without a scale has no yield, weight or flow, whatever it estimated', async () => {
  const reading = await readLog(gaggiMate({ hasScale: false }), ANSWERS);
  expect(reading.records.shots).toMatchObject([{ yieldG: null, firstDripS: null, timeS: 24 }]);
  expect(Object.keys(curveIn(reading)).sort()).toEqual(['pressureBar', 'stepS', 'tempC']);
});

test('GaggiMate’s notes give the dose, the grind and the rating', async () => {
  const notes = { doseIn: '17,5', doseOut: '35', grindSetting: '4.10', rating: 3, notes: 'Thin', balanceTaste: 'sour' };
  expect(await shotOf(gaggiMate({ notes }))).toMatchObject({
    ...{ doseG: 17.5, yieldG: 35, grindSetting: '4.10', overall: 3 },
    notes: 'Thin\nProfile: Slow ramp\nTaste: sour',
  });
});

test.each([1234, 3_900_000_000])('a clock that showed %d asks for the day, and gives one id', async (timestamp) => {
  const file = gaggiuino({ timestamp });
  expect(await asked(file, { bean: 'Nyeri AA' })).toEqual(['day']);
  const [first, second] = [await shotOf(file), await shotOf(file, { bean: 'Other', day: '2026-03-02' })];
  expect([first.at, first.id]).toEqual(['2026-03-01T12:00', second.id]);
});

test('a SEP CSV gives its equipment and tastes, also as Visualizer writes it or a spreadsheet saves it', async () => {
  const meta = { 'Grinder Brand': 'Flat 64', 'Grinder Model': 'Flat 64', 'Extraction time': '', Acidity: '8' };
  const saved = sepCsv(meta)
    .replaceAll(',', ';')
    .replace(/(;"?-?\d+)\./g, '$1,');
  for (const { records } of [await readLog(sepCsv(meta)), await readLog(saved)]) {
    expect(records).toMatchObject({ grinders: [{ name: 'Flat 64' }], shots: [{ timeS: 27.8, acidity: 4 }] });
    expect(Math.min(...curveIn({ records }).pressureBar)).toBe(0);
  }
});

test('a flow whose first drip was lost in wild readings still gives its yield', async () => {
  const wild = flow();
  wild.weight.slice(5, 45).forEach((entry, at) => (entry.not_mutated_weight = at % 2 ? -24 : -9));
  expect(await shotOf(JSON.stringify(wild))).toMatchObject({ yieldG: 36, firstDripS: null });
});

test('temperatures in °F are converted', async () => {
  const json = JSON.parse(gaggiMate());
  for (const sample of json.samples) sample.ct = 203;
  expect(factsIn(await readLog(JSON.stringify(json), ANSWERS))['Peak temperature']).toBe('95.0 °C');
});

test.each([
  ['a profile', 'advanced_shot {{name pour}}\nauthor Me\n', /is a profile/],
  ['a JSON profile', '{"title":"Slow","steps":[{"name":"pour","seconds":"20"}]}', /is a profile/],
  ['imperial units', sepCsv({ 'Unit system': 'Imperial' }), /imperial/],
  ['a cut-off .shot', decentText().slice(0, 900), /cut off/],
  ['cut-off JSON', decentJson().slice(0, -300), /cut off/],
  ['an empty flow', '{"weight":[],"waterFlow":[]}', /no measurements/],
  ['flow files without their backup', zipOf({ 'a_flow_profile.json': JSON.stringify(flow()) }), /not a Beanconqueror/],
])('%s is refused by name', (_, file, cause) => expect(readLog(file)).rejects.toThrow(cause));

describe('many files', () => {
  const later = (days, settings) => decentText({ clock: CLOCK + days * 86_400, settings });

  test('make one reading, with each shot once and the other files named', async () => {
    const zip = zipOf({
      ...Object.fromEntries(EVERY_FORMAT.map(([name, file]) => [`shots/${name}`, file])),
      'broken.shot': later(1).slice(0, 900),
      'notes.txt': 'Descale on Friday',
      '__MACOSX/._notes.txt': '\0',
    });
    const reading = await readLog(zip, ANSWERS);
    // Decent's two files are one shot, and so are Gaggiuino's.
    expect([reading.records.shots.length, reading.records.curves.length]).toEqual([7, 7]);
    expect(reading.records.beans.map(({ name }) => name).sort()).toEqual(['Nariño Honey', 'Nyeri AA']);
    expect(reading.records.grinders).toHaveLength(1);
    expect(reading.notices.slice(0, 2)).toEqual([
      expect.stringMatching(/^2 files are left out.*: broken\.shot, notes\.txt$/),
      '2 files: Left out, because another file has the same shot.',
    ]);
  });

  test('a file without a roast date joins the bag that another names, unless that was roasted later', async () => {
    const zip = zipOf({ early: gaggiMate({ timestamp: CLOCK - 1e7 }), before: gaggiMate(), dated: later(1) });
    const { shots, beans } = (await readLog(zip, { bean: 'nariño honey' })).records;
    const roastDateOf = ({ beanId }) => beans.find(({ id }) => id === beanId).roastDate;
    expect(shots.map(roastDateOf)).toEqual(['2026-02-28', null, '2026-02-28']);
  });

  test('a bag’s first shot settles its roast date for the later ones, and unclear dates still tell bags apart', async () => {
    const dates = [
      [0, '04.03.2026'],
      [30, '04.03.2026'],
      [40, '01.02.2026'],
      [41, '02.03.2026'],
    ];
    const zip = zipOf(Object.fromEntries(dates.map(([days, date]) => [99 - days, later(days, { roast_date: date })])));
    expect((await readLog(zip)).records.beans.map(({ roastDate }) => roastDate)).toEqual(['2026-03-04', null, null]);
  });
});
