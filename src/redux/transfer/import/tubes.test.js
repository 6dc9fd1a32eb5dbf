// Beanconqueror's tubes, imported for the first time and over what releases 1.0.0 and 1.1.0 made of the same file.
import { readFileSync } from 'node:fs';
import sortBy from 'lodash/sortBy';

import { deleteItem } from '@/redux/changes/changeSql';
import { deletePortion, thaw } from '@/redux/changes/freezerSql';
import { selectFreezer } from '@/redux/library/stockSql';
import { describeFrozen } from '@/redux/model/display/freezerText';
import { backupOf } from '@/testing/backupOf';
import { freshApps } from '@/testing/freshApps';
import {
  bestsOf,
  change,
  edit,
  editItem,
  exchange,
  mark,
  merge,
  mergeInto,
  shownIn,
  tickingClock,
} from '@/testing/mergeSteps';
import { readLog } from '@/testing/readLog';
import { aBean, aShot, contentOf } from '@/testing/records';

const { openApp } = freshApps();
tickingClock();
beforeEach(() => setDeviceZone('Europe/Berlin'));

const fixture = (name) => JSON.parse(readFileSync(`testing/fixtures/tubes/${name}.json`, 'utf8'));
const withId = (list, id) => list.find((record) => (record.config?.uuid ?? record.id) === id);

/** The backup, after some changes in Beanconqueror. */
function fileWith(alter = () => {}) {
  const backup = fixture('beanconqueror');
  alter(backup, (id) => withId(backup.BEANS, id));
  return JSON.stringify(backup);
}
const FILE = fileWith();

async function importedBy(release, alter = () => {}) {
  const { data } = fixture(`imported-by-${release}`);
  alter(data);
  const app = await openApp();
  await app.import(backupOf(data), 'replace');
  return app;
}
async function importedNow(file = FILE) {
  const app = await openApp();
  await merge(app, file);
  return app;
}

const idsOf = (records) => records.map(({ id }) => id);
const portionOf = async (app, label) => (await app.records()).portions.find((portion) => portion.label === label);
async function placesOf(app) {
  const { shots, portions } = await app.records();
  return shots.map(({ id, beanId, portionId }) => `${id} ${beanId} ${withId(portions, portionId)?.label ?? 'bag'}`);
}
const PLACES = ['b0 guji bag', 'b1 guji g1x', 'b2 guji g2x', 'b3 c1 c1x'];

describe('a first import', () => {
  test('makes one bag of each group, with its whole weight and cost and every detail', async () => {
    const { beans } = await (await importedNow()).records();
    expect(beans).toMatchObject([
      {
        id: 'c1',
        name: 'Cauca',
        isDecaf: true,
        bagWeightG: 250,
        price: 15,
        frozenDate: null,
        archived: false,
        notes: null,
      },
      { id: 'gayo', frozenDate: '2026-09-12', notes: 'Freezer code: w8k\nFreezer note: Door shelf' },
      {
        id: 'guji',
        bagWeightG: 250,
        price: 15,
        variety: 'Kurume',
        region: 'Guji, Hambela',
        flavours: 'Peach, jasmine',
        link: 'https://quay.example/guji',
        openedDate: '2026-09-05',
        buyAgain: true,
        notes: 'From the market\nRating: 4.5 of 5\nRoasted for: espresso\nElevation: 2100 m',
      },
    ]);
  });

  test('makes portions of the tubes, and keeps each shot with its own', async () => {
    const app = await importedNow();
    const notes = 'Top drawer\nStored in: coffee tube';
    expect(sortBy((await app.records()).portions, 'label').slice(2)).toMatchObject([
      { label: 'g1x', thawedDate: '2026-09-20', isUsedUp: true, notes: `${notes}\nRating: 3 of 5` },
      { label: 'g2x', thawedDate: '2026-09-25', isUsedUp: false, notes },
      { label: 'g3x', weightG: 18, frozenDate: '2026-09-10', thawedDate: null, notes },
    ]);
    expect(await placesOf(app)).toEqual(PLACES);
    expect(await bestsOf(app)).toEqual(['b2']);
    const freezer = await app.database.enqueue(selectFreezer);
    expect(describeFrozen(freezer.map(({ stock }) => stock))).toBe('2 portions · 1 whole bag · 418\u00a0g');
  });

  test('keeps any other text of a bean in its notes, and no internal code', async () => {
    const file = fileWith((_, bean) =>
      Object.assign(bean('gayo'), {
        frozenId: '',
        frozenNote: '',
        buyDate: '2026-09-02T22:00:00.000Z',
        beanMix: 'BLEND',
        ean_article_number: '4006381333931',
        url: `https://quay.example/${'a'.repeat(300)}`,
        aLaterField: 'Kept',
        rating: 'B+',
        internal_share_code: 'secret',
        bean_information: [{ farmer: 'Ana' }, { farmer: 'Ben' }],
        bean_roast_information: { roaster_machine: 'Drum', drop_temperature: 0, bean_uuid: 'secret' },
        cupping: { body: 7, notes: 'Earthy' },
        cupped_flavor: { custom_flavors: ['cedar'], predefined_flavors: { 3: true, 4: false } },
      }),
    );
    const gayo = withId((await readLog(file)).records.beans, 'gayo');
    expect(gayo.link).toHaveLength(321);
    expect(gayo.notes.split('\n').sort()).toEqual([
      'A later field: Kept',
      'Article number: 4006381333931',
      'Bought on: 2026-09-03',
      'Cupping body: 7',
      'Cupping notes: Earthy',
      'Farmer: Ana, Ben',
      'Mix: blend',
      'Rating: B+ of 5',
      'Roaster machine: Drum',
      'Taste: cedar, Lemon',
    ]);
  });

  test.each([
    [
      'was frozen and thawed before it was split',
      { frozenId: 'own', frozenDate: '2026-09-05', unfrozenDate: '2026-09-09' },
      { bagWeightG: 250, thawedDate: '2026-09-09' },
      3,
    ],
    [
      'was frozen whole afterwards',
      { frozenId: 'own', frozenDate: '2026-09-28' },
      { bagWeightG: 250, frozenDate: null },
      4,
    ],
    [
      'was emptied into its tubes and kept',
      { weight: 0, cost: 15, frozenGroupId: '' },
      { bagWeightG: 54, price: 3.24 },
      3,
    ],
    [
      'has text for its weight and cost',
      { weight: 'a lot', cost: 'a gift' },
      { notes: expect.stringMatching(/a lot[^]*a gift/) },
      3,
    ],
  ])('has one bag for a bean that %s', async (_, values, bag, portions) => {
    const { records } = await readLog(fileWith((__, bean) => Object.assign(bean('guji'), values)));
    expect(records.beans.filter(({ name }) => name === 'Guji')).toMatchObject([{ id: 'guji', ...bag }]);
    expect(records.portions.filter(({ beanId }) => beanId === 'guji')).toHaveLength(portions);
  });

  test('takes a tube with no date, no weight or an unreadable one, and quarantines nothing', async () => {
    const app = await importedNow(
      fileWith((_, bean) => {
        Object.assign(bean('g2'), { frozenDate: '', weight: 0 });
        Object.assign(bean('g3'), { frozenDate: 'last week', weight: -5, name: 'Guji for guests' });
      }),
    );
    expect(await app.quarantine()).toEqual([]);
    expect(await portionOf(app, 'g2x')).toMatchObject({ frozenDate: '2026-09-10', weightG: 0 });
    expect((await portionOf(app, 'g3x')).notes).toMatch(/Name: Guji for guests[^]*last week/);
  });

  test('gives the tubes to a bag that was typed here, and leaves its details', async () => {
    const typed = aBean({ id: 'typed', name: 'guji', roastDate: '2026-09-01', bagWeightG: 340 });
    const app = await openApp({ beans: [typed] });
    await merge(app, FILE);
    expect(withId((await app.records()).beans, 'typed')).toEqual(typed);
    expect(await placesOf(app)).toEqual(PLACES.map((place) => place.replace('guji', 'typed')));
  });
});

describe('a later import', () => {
  test('takes a thaw and a new tube from the file, and keeps a thaw and a deletion made here', async () => {
    const app = await importedNow();
    await change(app, thaw, { beanId: 'c1', portionId: (await portionOf(app, 'c2x')).id });
    const later = fileWith(({ BEANS }, bean) => {
      BEANS.push({ ...bean('g3'), frozenId: 'g4x', config: { ...bean('g3').config, uuid: 'g4' } });
      Object.assign(bean('guji'), { weight: 178, cost: 10.68 });
      bean('g3').unfrozenDate = '2026-10-01';
    });
    expect(shownIn(await merge(app, later))).toEqual(['change: thawedDate']);
    expect(await portionOf(app, 'g3x')).toMatchObject({ thawedDate: '2026-10-01' });
    expect(await portionOf(app, 'c2x')).toMatchObject({ thawedDate: '2027-01-05' });
    await change(app, deletePortion, (await portionOf(app, 'g4x')).id);
    await merge(app, later);
    expect(await portionOf(app, 'g4x')).toBeUndefined();
  });

  test('makes no second bag when the first tube has been deleted in Beanconqueror', async () => {
    const app = await importedNow();
    const before = await app.records();
    await merge(
      app,
      fileWith((backup, bean) => {
        bean('c2').name = 'Cauca, the last of it';
        backup.BEANS = backup.BEANS.filter((each) => each !== bean('c1'));
        backup.BREWS.pop();
      }),
    );
    expect(await app.records()).toEqual(before);
  });

  test('leaves a deleted bag away, with its tubes', async () => {
    const file = fileWith(({ BREWS }) => BREWS.pop());
    const app = await importedNow(file);
    await change(app, deleteItem, { kind: 'beans', id: 'c1' });
    const before = await app.records();
    await merge(app, file);
    expect(await app.records()).toEqual(before);
  });
});

describe.each(['1.0.0', '1.1.0'])('over the import of release %s', (release) => {
  test('the log becomes that of a first import, with no question, and once more changes nothing', async () => {
    const [app, fresh] = [await importedBy(release), await importedNow()];
    expect((await app.records()).beans).toHaveLength(7);
    expect((await app.preview(FILE)).notices).toContainEqual(expect.stringMatching(/^4 beans: An earlier import/));
    const plan = await merge(app, FILE);
    expect(shownIn(plan).filter((shown) => /^(?!change)|beanId|portionId/.test(shown))).toEqual([]);
    const [records, expected] = [await app.records(), await fresh.records()];
    for (const kind of ['beans', 'portions', 'shots'])
      expect(records[kind].map(contentOf)).toEqual(expected[kind].map(contentOf));
    expect(shownIn(await merge(app, FILE))).toEqual([]);
    expect(await app.records()).toEqual(records);
  });

  test('a bag and a shot that were edited in that release gain the same', async () => {
    const app = await importedBy(release, ({ beans, shots }) => {
      const updatedAt = '2026-12-01T08:00:00.000Z';
      Object.assign(withId(beans, 'guji'), { notes: 'Mine', origin: 'Oromia', updatedAt });
      Object.assign(withId(beans, 'c1'), { process: 'Natural', updatedAt });
      Object.assign(withId(shots, 'b1'), { overall: 5, updatedAt });
    });
    await merge(app, FILE);
    const { beans, shots } = await app.records();
    expect(withId(beans, 'guji')).toMatchObject({ origin: 'Oromia', variety: 'Kurume', bagWeightG: 250, price: 15 });
    expect(withId(beans, 'guji').notes).toMatch(/^Mine\nRating: 4.5 of 5/);
    expect(withId(beans, 'c1')).toMatchObject({ process: 'Natural', bagWeightG: 250, frozenDate: null });
    expect(withId(shots, 'b1').overall).toBe(5);
    expect(await placesOf(app)).toEqual(PLACES);
  });

  test('what was entered for a tube since then is kept', async () => {
    const app = await importedBy(release, ({ beans }) => beans.push(aBean({ id: 'next', previousBagId: 'g3' })));
    await editItem(app, 'beans', 'g3', {
      name: 'Guji 3',
      thawedDate: '2026-12-24',
      recipeDoseG: 17,
      notes: 'For Christmas',
      archived: true,
    });
    await app.log(
      aShot({ id: 'own', beanId: 'g3', pulledAt: '2026-09-01T08:00:00.000Z' }),
      aShot({ id: 'own2', beanId: 'c1' }),
    );
    await mark(app, 'own');
    await edit(app, 'b0', { beanId: 'gayo' });
    await merge(app, FILE);

    const { beans } = await app.records();
    expect(idsOf(beans)).toEqual(['c1', 'gayo', 'guji', 'next']);
    expect(withId(beans, 'guji')).toMatchObject({ name: 'Guji', recipeDoseG: 17, thawedDate: null, archived: false });
    expect(withId(beans, 'next').previousBagId).toBe('guji');
    expect(await portionOf(app, 'g3x')).toMatchObject({
      thawedDate: '2026-12-24',
      isUsedUp: true,
      notes: expect.stringMatching(/^For Christmas\nName: Guji 3\nTop drawer/),
    });
    expect(await placesOf(app)).toEqual(['b0 gayo bag', ...PLACES.slice(1), 'own guji g3x', 'own2 c1 c1x']);
    expect(await bestsOf(app)).toEqual(['own']);
  });

  test.each(['guji', 'g3'])('tubes that were merged by hand into %s become its portions', async (target) => {
    const app = await importedBy(release);
    for (const id of ['guji', 'g1', 'g2', 'g3'].filter((each) => each !== target))
      await mergeInto(app, 'beans', id, target, 'b2');
    await merge(app, FILE);
    expect((await app.records()).beans.filter(({ name }) => name === 'Guji')).toMatchObject([
      { id: target, frozenDate: null },
    ]);
    expect(await placesOf(app)).toEqual(PLACES.map((place) => place.replace('guji', target)));
  });

  test('a bag whose first bean was deleted here comes back for its other tubes', async () => {
    const file = fileWith(({ BREWS }) => BREWS.pop());
    const app = await importedBy(release, ({ shots }) => shots.splice(idsOf(shots).indexOf('b3'), 1));
    await change(app, deleteItem, { kind: 'beans', id: 'c1' });
    await merge(app, file);
    expect(idsOf((await app.records()).beans)).toEqual(['c1', 'gayo', 'guji']);
    expect(await portionOf(app, 'c2x')).toMatchObject({ beanId: 'c1' });
  });

  test('a second device follows by a merge of backups, and its old backup brings no tube back', async () => {
    const [phone, tablet] = [await importedBy(release), await importedBy(release)];
    await merge(phone, FILE);
    await exchange(tablet, phone);
    const whole = { bagWeightG: 250, frozenDate: null };
    for (const app of [phone, tablet]) {
      expect((await app.records()).beans).toMatchObject([
        { id: 'c1', ...whole },
        { id: 'gayo' },
        { id: 'guji', ...whole },
      ]);
      expect(await placesOf(app)).toEqual(PLACES);
    }
  });
});
