import { deleteItem } from '@/redux/changes/changeSql';
import { undo } from '@/redux/changes/undoSlice';
import { describeRecipe, listRecipeDifferences, listRecipeFigures } from '@/redux/model/display/bagRecipe';
import { followingBag } from '@/redux/model/records/coffees';
import { readForm } from '@/redux/model/records/form';
import { gainsFrom } from '@/redux/model/records/gains';
import { recipeFrom } from '@/redux/model/records/recipes';
import { selectCarryOver, selectGuide } from '@/redux/shots/editor/startSql';
import { freshApps } from '@/testing/freshApps';
import { openLog } from '@/testing/logDatabase';
import { change, editItem, exchange, mergeChoosing, mergeInto, send } from '@/testing/mergeSteps';
import { aBean, anItem, aShot } from '@/testing/records';

const { openApp } = freshApps();

const DISPLAY = { tempUnit: 'C', decimals: 1 };
const BY_RATIO = { recipeDoseG: 18, recipeRatio: 2, recipeMinTimeS: 26, recipeMaxTimeS: 30 };
const BY_YIELD = { recipeDoseG: 18, recipeYieldG: 36 };

test.each([
  [{}, 18, ''],
  [BY_RATIO, null, '18.0 g · 1:2 · 26–30 s'],
  [BY_RATIO, 18.3, '18.0 g · 1:2 is 36.6 g · 26–30 s'],
  [{ recipeRatio: 2.25 }, 0, '1:2.25'],
  [BY_YIELD, 18, '18.0 → 36.0 g'],
  [BY_YIELD, 18.3, '18.0 → 36.0 g · 1:2 is 36.6 g'],
  [{ recipeYieldG: 40, recipeMinTimeS: 25 }, 18, '→ 40.0 g · ≥25 s'],
  [{ recipeMinTimeS: 27.5, recipeMaxTimeS: 27.5 }, 18, '27.5 s'],
])('the recipe %j with a dose of %s reads "%s"', (recipe, doseG, text) => {
  expect(listRecipeFigures(aBean(recipe), DISPLAY, doseG).join(' · ')).toBe(text);
});

test.each([
  [BY_RATIO, { doseG: 18, yieldG: 36, timeS: 28 }, []],
  [BY_RATIO, { doseG: 18.3, yieldG: 36.6, timeS: 32 }, ['Dose +0.3 g', 'Time +2.0 s']],
  [BY_RATIO, { doseG: 18, yieldG: 34.2, timeS: 25.5 }, ['Yield −1.8 g', 'Ratio −0.10', 'Time −0.5 s']],
  [{ recipeRatio: 2.15 }, { doseG: 18.3, yieldG: 39.3 }, []],
  [BY_YIELD, { doseG: 18, yieldG: 0 }, ['Yield −36.0 g']],
  [{ recipeMaxTimeS: 30 }, { timeS: 12 }, []],
  [BY_RATIO, { overall: 4 }, null],
  [{ recipeText: 'WDT' }, { doseG: 18 }, null],
])('from the recipe %j, the shot %j differs by %j', (recipe, shot, differences) => {
  expect(listRecipeDifferences(aBean(recipe), aShot(shot), DISPLAY)).toEqual(differences);
});

test('a shot gives a recipe its figures, and leaves what it has none for', () => {
  expect(recipeFrom(aShot({ doseG: 18, yieldG: 40, timeS: 28 }))).toEqual({
    recipeDoseG: 18,
    recipeYieldG: 40,
    recipeRatio: null,
    recipeMinTimeS: 28,
    recipeMaxTimeS: 28,
  });
  expect(recipeFrom(aShot({ doseG: 19 }))).toEqual({ recipeDoseG: 19 });
});

test('the form reads "1:2,5", and names a range that is upside down or a yield beside a ratio', () => {
  const read = (changes) => readForm('beans', aBean(), changes, 'C');
  expect(read({ recipeRatio: '1:2,5' }).record).toMatchObject({ recipeRatio: 2.5 });
  expect(read({ recipeRatio: '1:' }).errors).toEqual({ recipeRatio: 'Recipe ratio must be a number from 0 to 30.' });
  expect(read({ recipeMinTimeS: '30', recipeMaxTimeS: '26', recipeYieldG: '36', recipeRatio: '2' }).errors).toEqual({
    recipeMaxTimeS: 'The longest time cannot be less than the shortest.',
    recipeRatio: 'A recipe can have a yield or a ratio, but not both.',
  });
});

test('a recipe goes on to the next bag, and "Merge into…" never mixes two', () => {
  const bag = aBean({ ...BY_RATIO, recipeText: 'WDT' });
  expect(followingBag(bag)).toMatchObject({ ...BY_RATIO, recipeText: 'WDT' });
  expect(gainsFrom('beans', bag, aBean({ id: 'bare' }))).toMatchObject(BY_RATIO);
  expect(gainsFrom('beans', bag, aBean({ id: 'own', ...BY_YIELD }))).not.toHaveProperty('recipeRatio');
});

test('when one device sets a yield and another a ratio, a merge asks which to keep', async () => {
  const [here, there] = [await openApp({ beans: [aBean()] }), await openApp({ beans: [aBean()] })];
  await editItem(here, 'beans', 'bean', { recipeYieldG: 36 });
  await editItem(there, 'beans', 'bean', { recipeRatio: 2.5 });
  const file = await there.backup();
  expect((await here.preview(file)).merge.isOpen).toBe(true);
  await mergeChoosing(here, file, 'local');
  await send(here, there);
  for (const app of [here, there])
    expect((await app.records()).beans).toMatchObject([{ recipeYieldG: 36, recipeRatio: null }]);
});

test('a recipe comes through a backup, and two devices keep the parts that each changed or cleared', async () => {
  const [here, there] = [await openApp({ beans: [aBean({ ...BY_RATIO, recipeText: 'WDT' })] }), await openApp()];
  await there.import(await here.backup(), 'replace');
  await editItem(here, 'beans', 'bean', { recipeYieldG: 40, recipeRatio: null });
  await editItem(there, 'beans', 'bean', { recipeMaxTimeS: 32, recipeText: null });
  await exchange(here, there);
  for (const app of [here, there]) {
    expect((await app.records()).beans.map((bean) => describeRecipe(bean, DISPLAY))).toEqual([
      '18.0 → 40.0 g · 26–32 s',
    ]);
  }
});

test('"Merge into…" moves a recipe, and Undo of that or of a deletion puts it back', async () => {
  const app = await openApp({ beans: [aBean({ id: 'a', ...BY_RATIO }), aBean({ id: 'b' })] });
  const recipes = async () => (await app.records()).beans.map((bean) => describeRecipe(bean, DISPLAY));
  const merged = await mergeInto(app, 'beans', 'a', 'b');
  expect(await recipes()).toEqual(['18.0 g · 1:2 · 26–30 s']);
  await app.dispatch(undo(merged.id));
  await app.dispatch(undo((await change(app, deleteItem, { kind: 'beans', id: 'a' })).id));
  expect(await recipes()).toEqual(['18.0 g · 1:2 · 26–30 s', '']);
});

test('the first shot of a bag takes the dose of its recipe, and later ones that of the last shot', async () => {
  const { sql } = await openLog({
    beans: [aBean({ recipeDoseG: 20 }), aBean({ id: 'next', previousBagId: 'bean', recipeDoseG: 20 })],
    shots: [aShot({ doseG: 19 })],
  });
  expect(await selectCarryOver(sql, 'bean')).toMatchObject({ doseG: 19 });
  expect(await selectCarryOver(sql, 'next')).toMatchObject({ doseG: 20 });
  expect(await selectCarryOver(sql, 'next', aShot({ doseG: 17 }))).toMatchObject({ doseG: 17 });
});

test("a coffee's first shot shows the last setting of each other coffee from its roaster, on that grinder", async () => {
  const bag = (id, name, roaster) => aBean({ id, name, roaster });
  const shot = (day, beanId, grinderId, grindSetting) =>
    aShot({ id: `s${day}`, pulledAt: `2026-11-0${day}T08:00:00.000Z`, beanId, grinderId, grindSetting });
  const { sql } = await openLog({
    beans: [
      bag('new', 'Gayo', 'Joe’s'),
      bag('guji1', 'Guji', 'Joe’s'),
      bag('guji2', 'Guji', 'Joe’s'),
      bag('huila', 'Huila', "joe's"),
      bag('other', 'Nyeri', 'Ann’s'),
      bag('unnamed', 'Cerrado', null),
    ],
    grinders: ['flat', 'hand'].map((id) => anItem('grinders', { id })),
    shots: [
      shot(1, 'guji1', 'flat', '9'),
      shot(2, 'huila', 'flat', '13'),
      shot(3, 'huila', 'flat', '12.5'),
      shot(4, 'guji2', 'flat', '11'),
      shot(5, 'huila', 'hand', '45'),
      shot(6, 'other', 'flat', '7'),
      shot(7, 'huila', null, '3'),
    ],
  });
  const settingsOf = async (beanId, grinderId) =>
    (await selectGuide(sql, { draft: { carried: { beanId, grinderId } }, edited: null })).roasterSettings.map(
      ({ name, grindSetting }) => `${name} ${grindSetting}`,
    );
  expect(await settingsOf('new', 'flat')).toEqual(['Guji 11', 'Huila 12.5']);
  expect(await settingsOf('new', 'hand')).toEqual(['Huila 45']);
  expect(await settingsOf('new', null)).toEqual(['Huila 3']);
  expect(await settingsOf('huila', 'flat')).toEqual([]);
  expect(await settingsOf('unnamed', 'flat')).toEqual([]);
});
