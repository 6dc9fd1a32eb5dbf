import { markBuyAgain } from '@/redux/library/librarySql';
import { arrangeCoffees, describeShotsOfCoffee } from '@/redux/model/display/coffeeList';
import { webAddressOf } from '@/redux/model/display/coffeeText';
import { followingBag } from '@/redux/model/records/coffees';
import { freshApps } from '@/testing/freshApps';
import { change, editItem } from '@/testing/mergeSteps';
import { aBean, anItem, aShot } from '@/testing/records';
import { selectCoffee, selectRatings } from './coffeeSql';

const { openApp } = freshApps();

const day = (number) => `2026-11-${number}T08:00:00.000Z`;
const DETAILS = { variety: 'SL28', region: 'Gichathaini', flavours: 'Cassis', link: 'https://www.quay.example/nyeri' };
const LOG = {
  beans: [
    aBean({ id: 'new', createdAt: day(20) }),
    aBean({ id: 'gayo', name: 'Gayo', isDecaf: true, createdAt: day(12) }),
    aBean({ id: 'unused', name: 'Cerrado', createdAt: day(11) }),
    aBean({ id: 'old', ...DETAILS, openedDate: '2026-11-10', archived: true, createdAt: day(10) }),
  ],
  grinders: ['flat', 'hand'].map((id) => anItem('grinders', { id })),
  shots: [
    ['old', 'flat', '12', 2, 'thin'],
    ['old', 'flat', '11', 4, null],
    ['old', 'hand', '2.1', null, 'muddy'],
    ['gayo', 'flat', '5', 5, 'cocoa'],
    ['new', 'flat', '11', 5, 'cassis'],
  ].map(([beanId, grinderId, grindSetting, overall, notes], index) =>
    aShot({ id: `s${index}`, beanId, grinderId, grindSetting, overall, notes, pulledAt: day(21 + index) }),
  ),
};

async function listed(app, view) {
  const beans = (await app.records()).beans.sort((a, b) => b.createdAt.localeCompare(a.createdAt));
  const ratings = await app.database.enqueue((sql) => selectRatings(sql));
  const coffees = arrangeCoffees(beans, ratings, { search: '', order: 'used', buyAgain: false, ...view });
  return coffees.map((coffee) => `${coffee.details.name}: ${describeShotsOfCoffee(coffee)}`);
}
const NYERI = 'Nyeri AA: 4 shots · Mean rating 3.7 (n = 3)';
const GAYO = 'Gayo: 1 shot · Mean rating 5.0 (n = 1)';

test('a coffee has the notes and settings of all its bags, and of no other', async () => {
  const app = await openApp(LOG);
  const coffee = await app.database.enqueue((sql) => selectCoffee(sql, 'old'));
  expect(coffee.bags.map(({ id }) => id)).toEqual(['new', 'old']);
  expect(coffee.noted.map(({ notes }) => notes)).toEqual(['cassis', 'muddy', 'thin']);
  expect(coffee.grinders).toMatchObject([
    { use: { grinderId: 'flat', range: ['11', '12'], mostUsed: ['11'] }, last: { id: 's4' } },
    { use: { grinderId: 'hand' }, last: { id: 's2' } },
  ]);
  expect(await app.database.enqueue((sql) => selectCoffee(sql, 'gone'))).toBeNull();
});

test('its taste tags are counted over its bags, the most frequent first', async () => {
  const tags = ['Plum', 'Cassis', 'Cocoa', 'Apple'].map((name) => anItem('tags', { id: name, name, type: 'taste' }));
  const sets = ['Cassis Plum', 'Apple', null, 'Cocoa Plum', 'Plum'];
  const app = await openApp({
    ...LOG,
    tags,
    shots: LOG.shots.map((shot, index) => ({ ...shot, tasteTagIds: sets[index] })),
  });
  const { tastes } = await app.database.enqueue((sql) => selectCoffee(sql, 'new'));
  expect(tastes.map(({ name, shots }) => `${name} ${shots}`)).toEqual(['Plum 2', 'Apple 1', 'Cassis 1']);
});

test('coffees are listed by their last use, and by rating only when asked, with the unrated last', async () => {
  const app = await openApp(LOG);
  expect(await listed(app)).toEqual([NYERI, GAYO, 'Cerrado: 0 shots']);
  expect(await listed(app, { order: 'rating' })).toEqual([GAYO, NYERI, 'Cerrado: 0 shots']);
});

test.each([
  ['sl28', NYERI],
  ['gichathaini cassis', NYERI],
  ['quay.example', NYERI],
  ['2026-11-10', NYERI],
  ['decaf', GAYO],
])('a search for "%s" finds a coffee by any of its bags', async (search, found) => {
  expect(await listed(await openApp(LOG), { search })).toEqual([found]);
});

test('"Buy again" is set and removed on all bags of a coffee, from its page or from the form of one bag', async () => {
  const app = await openApp(LOG);
  await change(app, markBuyAgain, { beanId: 'old', buyAgain: true });
  expect(await listed(app, { buyAgain: true })).toEqual([NYERI]);
  await editItem(app, 'beans', 'new', { buyAgain: false });
  expect(await listed(app, { buyAgain: true })).toEqual([]);
});

test('a new bag takes the details of the coffee, and not those of the old bag', () => {
  const next = followingBag(aBean({ ...DETAILS, openedDate: '2026-11-10', weighedG: 20, weighedAt: day(11) }));
  expect(next).toMatchObject(DETAILS);
  expect(Object.keys(next).filter((key) => /opened|weighed/.test(key))).toEqual([]);
});

test.each([
  ['https://quay.example/a?b=1', 'https://quay.example/a?b=1'],
  ['quay.example/nyeri', 'https://quay.example/nyeri'],
  ['javascript:alert(1)', null],
  ['file:///notes.txt', null],
  ['the shop on the corner', null],
])('the link %s opens %s', (link, address) => {
  expect(webAddressOf(link)).toBe(address);
});
