import { describeMerge } from '@/redux/model/display/changeText';
import { aBean } from '@/testing/records';
import { withGains } from './gains';

const merged = (source, target) => withGains('beans', aBean({ id: 'source', ...source }), aBean(target));

test.each([
  ['the price of a bag of another weight', { bagWeightG: 1000, price: 40 }, { bagWeightG: 250, price: null }],
  ['the weight of a bag of another price', { bagWeightG: 1000, price: 40 }, { bagWeightG: null, price: 12 }],
  [
    'the thaw of another freeze',
    { frozenDate: '2026-11-02', thawedDate: '2026-11-05' },
    { frozenDate: '2026-11-20', thawedDate: null },
  ],
  ['a freeze before its roast', { frozenDate: '2026-11-02' }, { roastDate: '2026-11-20', frozenDate: null }],
  ['a roast after its freeze', { roastDate: '2026-11-20' }, { roastDate: null, frozenDate: '2026-11-02' }],
])('a bean does not gain %s', (_, source, target) => {
  expect(merged({ ...source, origin: 'Kenya' }, target)).toMatchObject({ ...target, origin: 'Kenya' });
});

test.each([
  [{ bagWeightG: 1000, price: 40 }, {}],
  [{ bagWeightG: 250, price: 12 }, { bagWeightG: 250 }],
  [{ frozenDate: '2026-11-02', thawedDate: '2026-11-05' }, { roastDate: '2026-11-01' }],
])('a bean gains %j where it has %j', (source, target) => {
  expect(merged(source, target)).toMatchObject({ ...target, ...source });
});

test('the user is told which values are not carried over', () => {
  const [source, target] = [aBean({ name: 'Kilo', bagWeightG: 1000, price: 40 }), aBean({ bagWeightG: 250 })];
  expect(describeMerge('beans', source, target, 0, {})).toContain('Not carried over from Kilo: Bag weight, Price.');
});

test('of two weighings the later one holds, whichever bean stays', () => {
  const earlier = { weighedG: 200, weighedAt: '2026-11-02T08:00:00.000Z' };
  const later = { weighedG: 120, weighedAt: '2026-11-05T08:00:00.000Z' };
  expect([merged(later, earlier), merged(earlier, later)]).toMatchObject([later, later]);
});
