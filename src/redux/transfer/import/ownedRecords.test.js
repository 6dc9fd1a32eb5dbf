// Curves, photos and portions, when the shot or bag that they belong to is deleted, moved or imported in two ways.
import { deleteItem, deleteShots, setItems } from '@/redux/changes/changeSql';
import { deletePhoto } from '@/redux/changes/photoSql';
import { undo } from '@/redux/changes/undoSlice';
import { backupOf } from '@/testing/backupOf';
import { aCurve } from '@/testing/curves';
import { freshApps } from '@/testing/freshApps';
import {
  change,
  edit,
  exchange,
  exportCsv,
  merge,
  mergeChoosing,
  mergeInto,
  send,
  tickingClock,
} from '@/testing/mergeSteps';
import { addPhotos, aPicture, nameOf, photosOf, picturesOf, withPictures } from '@/testing/photos';
import { aBean, aPortion, aShot, aTag } from '@/testing/records';
import { setOf, tagsIn } from '@/testing/tagSteps';

const apps = freshApps();
const openApp = async (records) => withPictures(await apps.openApp(records));
tickingClock();

const [CUP, PUCK, CREMA] = ['cup', 'puck', 'crema'].map((seed) => aPicture(seed));
const [SHOT, BAG] = [{ shotId: 'shot' }, { beanId: 'frozen' }];
const LOG = {
  beans: [aBean(), aBean({ id: 'frozen', name: 'Gayo', bagWeightG: 250 })],
  portions: ['p1', 'p2'].map((id) => aPortion({ id, beanId: 'frozen' })),
  shots: [aShot({ doseG: 18 })],
  curves: [aCurve(aShot())],
};
const FROM_PORTION = { ...LOG, shots: [aShot({ beanId: 'frozen', portionId: 'p1', doseG: 18 })] };

const namesOf = async (app, owner) => (await picturesOf(app, owner)).map(nameOf);

async function twoDevices() {
  const [a, b] = [await openApp(LOG), await openApp(LOG)];
  await addPhotos(a, SHOT, CUP, PUCK);
  await addPhotos(a, BAG, CUP);
  await send(a, b);
  return [a, b];
}

/** Merges both ways, twice, and agrees to every deletion. */
async function settle(a, b) {
  for (const to of [b, a, b, a]) await mergeChoosing(to, await (to === a ? b : a).backup(), 'delete');
}

describe.each(['ab', 'ba'])('what went with its owner, merged in the order %s', (order) => {
  const inOrder = (a, b) => (order === 'ab' ? [a, b] : [b, a]);

  test('comes back with a shot that has a new photo, but a photo that was deleted before stays away', async () => {
    const [a, b] = await twoDevices();
    await change(a, deletePhoto, (await photosOf(a, SHOT))[1].id);
    await change(a, deleteShots, { ids: ['shot'] });
    await addPhotos(b, SHOT, CREMA);
    await settle(...inOrder(a, b));
    for (const app of [a, b])
      expect([(await app.records()).curves, await namesOf(app, SHOT)]).toEqual([LOG.curves, [CUP, CREMA].map(nameOf)]);
  });

  test('comes back with a bag that has a new shot', async () => {
    const [a, b] = await twoDevices();
    await change(a, deleteItem, { kind: 'beans', id: 'frozen' });
    await b.log(aShot({ id: 'new', beanId: 'frozen', portionId: 'p1' }));
    await settle(...inOrder(a, b));
    for (const app of [a, b])
      expect([(await app.records()).portions, await namesOf(app, BAG)]).toEqual([LOG.portions, [nameOf(CUP)]]);
  });
});

test('a shot that was deleted on the other device is one choice, with its curve and photos', async () => {
  const [a, b] = await twoDevices();
  await change(a, deleteShots, { ids: ['shot'] });
  const { differences, outcome } = await merge(b, await a.backup(), { 'shots shot deleted': 'delete' });
  expect(differences.map(({ entity }) => entity)).toEqual(['shots']);
  expect(outcome.deleted).toMatchObject({ shots: 1, curves: 1, photos: 2 });
  expect(await b.records()).toEqual(await a.records());
});

describe('a backup fills in what an earlier import of its shots lacked', () => {
  test('the portion, after a CSV file', async () => {
    const [a, b] = [await openApp(FROM_PORTION), await openApp()];
    await merge(b, await exportCsv(a));
    await exchange(a, b);
    for (const app of [a, b]) expect((await app.records()).shots).toMatchObject([{ portionId: 'p1' }]);
  });

  test('the tags, after a release without tags', async () => {
    const tags = [aTag('WDT')];
    const app = await openApp({ beans: [aBean()], shots: [aShot()] });
    await merge(app, backupOf({ beans: [aBean()], tags, shots: [aShot({ setupTagIds: setOf(...tags) })] }));
    expect(await tagsIn(app)).toEqual({ shot: 'WDT' });
  });
});

describe.each(['ab', 'ba'])(
  'a rated shot that went through a release without tags or portions, merged as %s',
  (order) => {
    async function relayed() {
      const tags = [aTag('WDT')];
      const [shot] = FROM_PORTION.shots;
      const a = await openApp({ ...FROM_PORTION, tags, shots: [{ ...shot, setupTagIds: setOf(...tags) }] });
      await edit(a, 'shot', { overall: 4 });
      const [{ overall, updatedAt }] = (await a.records()).shots;
      return [a, await openApp({ beans: LOG.beans, shots: [{ ...shot, overall, updatedAt, portionId: null }] })];
    }

    test.each([0, 1])('keeps both after an edit on device %i, until they are taken off', async (device) => {
      const pair = await relayed();
      const [first, second] = order === 'ab' ? pair : pair.toReversed();
      await edit(pair[device], 'shot', { body: 2 });
      await exchange(first, second);
      for (const app of pair) {
        expect(await tagsIn(app)).toEqual({ shot: 'WDT' });
        expect((await app.records()).shots).toMatchObject([{ portionId: 'p1', overall: 4, body: 2 }]);
      }
      await edit(pair[device], 'shot', { portionId: null, setupTagIds: null });
      await exchange(first, second);
      for (const app of pair)
        expect((await app.records()).shots).toMatchObject([{ portionId: null, setupTagIds: null }]);
    });
  },
);

test('"Merge into…" keeps more than six photos, each picture once, and Undo gives both bags their own', async () => {
  const app = await openApp(LOG);
  const pictures = [1, 2, 3, 4, 5, 6, 7].map((seed) => aPicture(seed));
  await addPhotos(app, { beanId: 'bean' }, ...pictures.slice(0, 4));
  await addPhotos(app, BAG, ...pictures.slice(3));
  const made = await mergeInto(app, 'beans', 'bean', 'frozen');
  expect((await namesOf(app, BAG)).sort()).toEqual(pictures.map(nameOf).sort());
  await app.dispatch(undo(made.id));
  expect(await namesOf(app, { beanId: 'bean' })).toEqual(pictures.slice(0, 4).map(nameOf));
  expect(await namesOf(app, BAG)).toEqual(pictures.slice(3).map(nameOf));
});

describe('a shot that ends on another bag than its portion does not keep that bag from being deleted', () => {
  async function expectFreed(app) {
    await change(app, deleteItem, { kind: 'beans', id: 'frozen' });
    expect(await app.records()).toMatchObject({ portions: [], shots: [{ beanId: 'bean', portionId: null }] });
  }

  test('by an edit of its CSV file', async () => {
    const app = await openApp(FROM_PORTION);
    const csv = await exportCsv(app);
    await mergeChoosing(app, csv.replace('Gayo', 'Nyeri AA').replace(',frozen,', ',bean,'), 'file');
    await expectFreed(app);
  });

  test('by a move on one device and another portion on the other', async () => {
    const [a, b] = [await openApp(FROM_PORTION), await openApp(FROM_PORTION)];
    await change(a, setItems, { selection: { ids: ['shot'] }, ids: { beans: 'bean' } });
    await edit(b, 'shot', { portionId: 'p2' });
    await exchange(a, b);
    for (const app of [a, b]) await expectFreed(app);
  });

  test('by Undo of "Merge into…"', async () => {
    const app = await openApp({ ...LOG, shots: [], curves: [] });
    const made = await mergeInto(app, 'beans', 'frozen', 'bean');
    await app.log(aShot({ portionId: 'p1' }));
    await app.dispatch(undo(made.id));
    await expectFreed(app);
  });
});
