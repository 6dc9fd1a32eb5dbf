import mapValues from 'lodash/mapValues';
import range from 'lodash/range';

import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { openLog } from '@/testing/logDatabase';
import { aBean, anItem, aShot } from '@/testing/records';
import { selectDailySettings } from './dailySettingsSql';
import { selectStatistics } from './statisticsSql';

const LIBRARY = {
  beans: [
    aBean({ id: 'old', name: 'Lot 10', roaster: 'Quay' }),
    aBean({ id: 'new', name: 'Lot 10', roaster: 'Quay' }),
    aBean({ id: 'other', name: 'Lot 2' }),
  ],
  grinders: [anItem('grinders', { id: 'flat', name: 'Flat' })],
};

const shot = (id, pulledAt, values) =>
  aShot({ id, pulledAt: new Date(pulledAt).toISOString(), utcOffsetMinutes: 0, beanId: 'old', ...values });

async function dailySettingsOf(shots, changes) {
  const { database } = await openLog({ ...LIBRARY, shots });
  const filter = { ...NO_FILTER, ...changes };
  const { days } = await selectStatistics(database, filter);
  const { tables, limitedTo } = await selectDailySettings(database, filter, Object.keys(days));
  return {
    limitedTo,
    tables: tables.map(({ coffee, grinder, lastShots }) => [coffee, grinder, mapValues(lastShots, 'id')]),
  };
}

const SHOTS = [
  shot('early', '2026-03-02T07:00Z', { grinderId: 'flat', overall: 4 }),
  shot('next bag', '2026-03-02T09:00Z', { grinderId: 'flat', beanId: 'new' }),
  shot('by hand', '2026-03-02T08:00Z'),
  shot('after midnight', '2026-03-02T23:30Z', { grinderId: 'flat', utcOffsetMinutes: 60 }),
  shot('decaf', '2026-03-02T06:00Z', { grinderId: 'flat', beanId: 'other' }),
];

test('each coffee and grinder has the last shot of each local day, whichever bag it came from', async () => {
  expect(await dailySettingsOf(SHOTS)).toEqual({
    limitedTo: null,
    tables: [
      ['Lot 2', 'Flat', { '2026-03-02': 'decaf' }],
      ['Lot 10 · Quay', null, { '2026-03-02': 'by hand' }],
      ['Lot 10 · Quay', 'Flat', { '2026-03-02': 'next bag', '2026-03-03': 'after midnight' }],
    ],
  });
});

test('only the shots of the filter count', async () => {
  expect((await dailySettingsOf(SHOTS, { minRating: 4 })).tables).toEqual([
    ['Lot 10 · Quay', 'Flat', { '2026-03-02': 'early' }],
  ]);
  expect((await dailySettingsOf(SHOTS, { minRating: 5 })).tables).toEqual([]);
});

test('a long log is limited to its latest 31 days, however many queries they take', async () => {
  const shots = range(40 * 24).map((hour) => shot(`hour ${hour}`, Date.UTC(2026, 2, 1, hour)));
  const { tables, limitedTo } = await dailySettingsOf(shots);
  expect(limitedTo).toBe(31);
  expect(Object.values(tables[0][2])).toEqual(range(40, 9).map((day) => `hour ${day * 24 - 1}`));
});
