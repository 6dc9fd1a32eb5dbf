import { addDays, today } from '@/redux/model/values/time';
import { aBean, aShot } from '@/testing/records';
import { describeUnlikelyValues } from './unlikelyValues';

test.each(['roastDate', 'frozenDate', 'thawedDate'])('a %s is unlikely from two weeks ahead, when it is new', (key) => {
  const inDays = (days) => aBean({ [key]: addDays(today(), days) });
  expect(describeUnlikelyValues('beans', aBean(), inDays(14))).toBe('');
  expect(describeUnlikelyValues('beans', aBean(), inDays(15))).toMatch(/: \d+ \w+ \d{4} is 15 days from now\.$/);
  expect(describeUnlikelyValues('beans', inDays(15), { ...inDays(15), name: 'Gayo' })).toBe('');
});

test('a first drip is unlikely after the time, when either is new', () => {
  const stored = aShot({ firstDripS: 30, timeS: 25 });
  const after = (changes) => describeUnlikelyValues('shots', stored, { ...stored, ...changes });
  expect(after({ timeS: 28.5 })).toBe('The first drip is at 30 s, after the shot’s time of 28.5 s.');
  expect([{ doseG: 18 }, { timeS: 30 }, { timeS: null }, { firstDripS: null }].map(after)).toEqual(['', '', '', '']);
});
