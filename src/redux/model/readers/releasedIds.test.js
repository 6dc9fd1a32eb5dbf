// The fixtures hold the ids that releases 1.0.0 and 1.1.0 gave to the rows that they read rightly, and to their beans and equipment.
import { blankRecord } from '@/redux/model/records/fields';
import RELEASED from '@/testing/fixtures/ids-of-1.0.0.json';
import RELEASED_LATER from '@/testing/fixtures/ids-of-1.1.0.json';
import { EMPTY_LIBRARY, readLog, sample } from '@/testing/readLog';

const idsOf = (records) => records.map(({ id }) => id);

/** These now tell bags apart, or have Beanconqueror's own ids, and find the library's by name. */
const WITH_NEW_ITEM_IDS = ['misread/roast-no-year.csv', 'misread/bc-excel.csv'];

describe.each(Object.entries(RELEASED))('%s', (name, { answers, shots, ...items }) => {
  test('gives those rows and items the same ids', async () => {
    const { records } = await readLog(sample(name), answers);
    expect(idsOf(records.shots)).toEqual(expect.arrayContaining(shots));
    for (const kind of WITH_NEW_ITEM_IDS.includes(name) ? [] : Object.keys(items)) {
      expect(idsOf(records[kind])).toEqual(Object.keys(items[kind]));
    }
  });

  test('puts its first shot with the bean that the library has', async () => {
    const beans = Object.entries(items.beans).map(([id, bean]) => blankRecord('beans', { id, name: bean }));
    const { records } = await readLog(sample(name), answers, { ...EMPTY_LIBRARY, beans });
    expect(records.shots.find(({ id }) => id === shots[0]).beanId).toBe(beans[0].id);
  });
});

test.each(Object.entries(RELEASED_LATER))(
  '%s gives the very ids of release 1.1.0',
  async (name, { answers, ...ids }) => {
    const { records } = await readLog(sample(name), answers);
    for (const kind of Object.keys(ids)) expect(idsOf(records[kind])).toEqual(ids[kind]);
  },
);
