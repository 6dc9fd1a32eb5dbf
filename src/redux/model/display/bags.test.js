import { aBean } from '@/testing/records';
import { formatRoastAge } from './format';
import { describeGrindUse, summariseGrinds } from './grindUse';
import { nameBags } from './itemText';

test('bags of one name are told apart by date, by roaster, or by the order in which they came', () => {
  const beans = [{ roastDate: '2026-11-14' }, { roaster: 'Muster' }, {}, {}, { name: 'Gayo' }].map((values, index) =>
    aBean({ id: `${index}`, ...values }),
  );
  expect([...nameBags(beans).values()].map(({ name }) => name())).toEqual([
    'Nyeri AA (14 Nov 2026)',
    'Nyeri AA (Muster)',
    'Nyeri AA (bag 3)',
    'Nyeri AA (bag 4)',
    'Gayo',
  ]);
});

test.each([
  ['2026-09-05', '4 days since roast'],
  ['2026-10-08', '37 days since roast, 30 frozen'],
  ['2026-12-14', '104 days since roast, 90 frozen'],
])('on %s a frozen bag is %s', (day, age) => {
  expect(formatRoastAge({ roastDate: '2026-09-01', frozenDate: '2026-09-08', thawedDate: '2026-12-07' }, day)).toBe(
    age,
  );
});

test("a grinder's range is of its numbers, and two spellings of a number are one setting", () => {
  const settings = Object.entries({ '9,5': 2, 9.5: 3, 14: 4, 'a touch finer': 1 }).map(([grindSetting, count]) => ({
    grinderId: 'flat',
    grindSetting,
    count,
  }));
  expect(summariseGrinds(settings).map(describeGrindUse)).toEqual(['9.5 to 14 · most used 9.5, on 5 shots']);
});
