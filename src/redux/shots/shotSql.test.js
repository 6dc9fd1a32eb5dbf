import { deleteShots, deleteItem } from '@/redux/changes/changeSql';
import { undoChange } from '@/redux/changes/undoSql';
import { findRecord, selectRecords, upsertRecords } from '@/redux/database/tables';
import { openLog } from '@/testing/logDatabase';
import { aBean, anItem, aShot, contentOf } from '@/testing/records';
import { selectEarlierBags } from './bagSql';
import { selectLog } from './beanSql';
import { selectCarryOver, selectGuide, selectSettings } from './editor/startSql';
import { addShot, changeShot, selectShotDetail } from './shotSql';

const at = (minute) => `2026-11-02T07:${String(minute).padStart(2, '0')}:00.000Z`;
const beans = [aBean(), aBean({ id: 'other' })];
const bestIds = async (sql) =>
  (await selectRecords(sql, 'shots', 'WHERE isPersonalBest ORDER BY id')).map(({ id }) => id);

test('the previous shot is the one before by pulledAt, createdAt and id, of the same bean', async () => {
  const shots = [
    aShot({ id: 'z', pulledAt: at(1), createdAt: at(9) }),
    aShot({ id: 'y', pulledAt: at(2), createdAt: at(2) }),
    aShot({ id: 'a', pulledAt: at(2), createdAt: at(3) }),
    aShot({ id: 'b', pulledAt: at(2), createdAt: at(3) }),
    aShot({ id: 'x', pulledAt: at(2), createdAt: at(1), beanId: 'other' }),
  ];
  const { sql } = await openLog({ beans, shots });
  const previous = await Promise.all(shots.map(async ({ id }) => (await selectShotDetail(sql, id)).previous?.id));
  expect(previous).toEqual([undefined, 'z', 'y', 'a', undefined]);
});

test('a bean has one best, which is replaced only by consent', async () => {
  const shots = [aShot({ id: 'a', isPersonalBest: true }), aShot({ id: 'x', beanId: 'other', isPersonalBest: true })];
  const { sql } = await openLog({ beans, shots });
  const shot = aShot({ id: 'b', isPersonalBest: true });

  await expect(upsertRecords(sql, 'shots', [shot])).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_UNIQUE' });
  expect(await addShot(sql, { shot })).toBe('bestIsTaken');
  expect(await findRecord(sql, 'shots', 'b')).toBeUndefined();
  expect(await addShot(sql, { shot, replacesBest: true })).toBe('saved');
  expect(await bestIds(sql)).toEqual(['b', 'x']);
  expect((await findRecord(sql, 'shots', 'a')).updatedAt).toBe(shots[0].updatedAt);
});

test('a new shot never takes the place of a stored one', async () => {
  const { sql } = await openLog({ beans, shots: [aShot({ doseG: 18 })] });
  await expect(addShot(sql, { shot: aShot({ doseG: 20 }) })).rejects.toThrow('already');
  expect(await selectRecords(sql, 'shots')).toEqual([aShot({ doseG: 18 })]);
});

test('a mark is not an edit, and a rating is', async () => {
  const { sql } = await openLog({ beans, shots: [aShot()] });
  await changeShot(sql, { id: 'shot', changes: { isPersonalBest: true } });
  expect(await findRecord(sql, 'shots', 'shot')).toMatchObject(aShot({ isPersonalBest: true }));
  await changeShot(sql, { id: 'shot', changes: { overall: 4 } });
  expect((await findRecord(sql, 'shots', 'shot')).updatedAt > aShot().updatedAt).toBe(true);
});

test('a new bag starts from the latest earlier bag that has shots, even where the links form a circle', async () => {
  const bags = ['first', 'second', 'empty', 'new'].map((id, index, ids) =>
    aBean({ id, previousBagId: ids.at(index - 1) }),
  );
  const shots = [
    aShot({ id: 'a', beanId: 'first', doseG: 17, pulledAt: at(9) }),
    aShot({ id: 'b', beanId: 'second', doseG: 19 }),
  ];
  const { sql } = await openLog({ beans: bags, shots });
  expect(await selectCarryOver(sql, 'new')).toMatchObject({ doseG: 19 });
  await sql.run('DELETE FROM shots');
  expect(await selectEarlierBags(sql, 'new')).toEqual([]);
});

test('a save that the database refuses leaves the old best marked', async () => {
  const { sql, database } = await openLog({ beans, shots: [aShot({ id: 'a', isPersonalBest: true })] });
  for (const fault of [{ timeS: 301 }, { grinderId: 'gone' }]) {
    const shot = aShot({ id: 'b', isPersonalBest: true, ...fault });
    await expect(database.write(() => addShot(sql, { shot, replacesBest: true }))).rejects.toMatchObject({
      message: expect.stringMatching(/constraint/),
    });
  }
  expect(await bestIds(sql)).toEqual(['a']);
});

test('Undo does not take the mark from a best that was marked since', async () => {
  const first = aShot({ id: 'a', isPersonalBest: true, doseG: 18.123456789012344 });
  const { sql } = await openLog({ beans, shots: [first] });
  const { id } = await deleteShots(sql, { ids: ['a'] });
  await addShot(sql, { shot: aShot({ id: 'b', isPersonalBest: true }) });
  expect(await undoChange(sql, id)).toEqual({ deletions: [], blanked: new Set(), marksLost: 1 });
  expect(await findRecord(sql, 'shots', 'a')).toMatchObject({ ...first, isPersonalBest: false });
});

test("a new shot carries the bean's recipe, or with no shot only the equipment and the last dose, and never what is archived", async () => {
  const recipe = { doseG: 18, grindSetting: '12', tempC: 93, preinfusionS: 5, pressureBar: 9, grinderRpm: 800 };
  const { sql } = await openLog({
    beans,
    machines: [anItem('machines')],
    grinders: [anItem('grinders', { archived: true })],
    shots: [aShot({ ...recipe, machineId: 'machines', grinderId: 'grinders', yieldG: 36, notes: 'mine', overall: 4 })],
  });
  const equipment = { machineId: 'machines', grinderId: null, basketId: null, setupTagIds: null };
  expect(await selectCarryOver(sql, 'bean')).toEqual({ ...equipment, ...recipe, grindSetting: null, grinderRpm: null });
  expect(await selectCarryOver(sql, 'other')).toEqual({ ...equipment, doseG: 18 });
});

test('Log falls back to the bean last used when the chosen one is archived or gone', async () => {
  const { sql } = await openLog({
    beans: [...beans, aBean({ id: 'old', archived: true })],
    shots: [aShot({ beanId: 'other', pulledAt: at(1) })],
  });
  const active = await Promise.all(['bean', 'old', 'gone', null].map(async (id) => (await selectLog(sql, id)).bean.id));
  expect(active).toEqual(['bean', 'other', 'other', 'other']);
});

test('a bean with shots cannot be deleted, and deleting a previous bag only drops the link', async () => {
  const { sql } = await openLog({ beans: [aBean({ previousBagId: 'other' }), beans[1]], shots: [aShot()] });
  await expect(deleteItem(sql, { kind: 'beans', id: 'bean' })).rejects.toThrow('can be archived');
  await deleteItem(sql, { kind: 'beans', id: 'other' });
  expect((await selectRecords(sql, 'beans')).map(contentOf)).toEqual([contentOf(aBean())]);
});

test('a bag that was typed by hand goes on from the earlier bags of its coffee, on any grinder, with their best', async () => {
  const bag = (id, day, name) => aBean({ id, name, createdAt: `2026-10-0${day}T08:00:00.000Z` });
  const { sql } = await openLog({
    beans: [bag('first', 1, 'Décaf'), bag('second', 2, 'decaf'), bag('third', 3, 'Decaf'), bag('other', 1, 'Guji')],
    grinders: ['flat', 'hand'].map((id) => anItem('grinders', { id })),
    shots: [
      aShot({ id: 'a', beanId: 'first', grinderId: 'hand', grindSetting: '45', isPersonalBest: true }),
      aShot({ id: 'b', beanId: 'second', grinderId: 'flat', grindSetting: '11' }),
      aShot({ id: 'c', beanId: 'other', grinderId: 'hand', grindSetting: '50' }),
    ],
  });
  expect(await selectEarlierBags(sql, 'first')).toEqual([]);
  expect(await selectCarryOver(sql, 'third')).toMatchObject({ grinderId: 'flat', grindSetting: '11' });
  expect(await selectSettings(sql, 'third', 'hand')).toMatchObject({ grindSetting: '45' });
  const draft = { carried: { beanId: 'second' }, changes: {} };
  expect(await selectGuide(sql, { draft, edited: null })).toMatchObject({ last: { id: 'b' }, best: { id: 'a' } });
});
