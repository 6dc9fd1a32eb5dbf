import { freshApps } from '@/testing/freshApps';
import { change } from '@/testing/mergeSteps';
import { aBean, anEvent, anItem, aShot, contentOf } from '@/testing/records';
import { deleteItem, deleteShots, setItems } from './changeSql';
import { selectChanges } from './journalSql';
import { undo } from './undoSlice';

const { openApp } = freshApps();

const LOG = {
  beans: [aBean(), aBean({ id: 'next', previousBagId: 'bean' })],
  grinders: ['old', 'new'].map((id) => anItem('grinders', { id, name: `The ${id} one` })),
  shots: ['a', 'b'].map((id) => aShot({ id, grinderId: 'old', isPersonalBest: id === 'a' })),
  events: [anEvent({ grinderId: 'old' })],
};
const BOTH_SHOTS = { ids: ['a', 'b'] };
const contentIn = async (app) =>
  Object.values(await app.records())
    .flat()
    .map(contentOf);

test.each([
  [
    'moving shots off a grinder',
    [setItems, { selection: BOTH_SHOTS, ids: { grinders: 'new' } }],
    { kind: 'grinders', id: 'old' },
    'The old one',
  ],
  ['deleting shots', [deleteShots, BOTH_SHOTS], { kind: 'beans', id: 'bean' }, 'Nyeri AA (bag 1)'],
])('Undo of %s brings back the item that was deleted afterwards, whole', async (_, first, item, name) => {
  const app = await openApp(LOG);
  const before = await contentIn(app);
  const { id } = await change(app, ...first);
  await change(app, deleteItem, item);
  await app.dispatch(undo(id));
  expect(await contentIn(app)).toEqual(before);
  expect([app.getState().toast.message, await app.database.enqueue(selectChanges)]).toEqual([
    `Undone. ${name} is back too.`,
    [],
  ]);
});

test('Undo of deleting an event brings back its equipment, and leaves another deletion alone', async () => {
  const app = await openApp({ ...LOG, shots: [] });
  const { id } = await change(app, deleteItem, { kind: 'events', id: 'event' });
  for (const grinder of ['old', 'new']) await change(app, deleteItem, { kind: 'grinders', id: grinder });
  await app.dispatch(undo(id));
  expect(await app.records()).toMatchObject({ grinders: [{ id: 'old' }], events: LOG.events });
  expect(await app.database.enqueue(selectChanges)).toMatchObject([{ summary: { name: 'The new one' } }]);
});
