import { searchWords } from '@/redux/model/values/search';
import { excerptOfNote } from './noteExcerpt';

const excerpt = (note, search) =>
  excerptOfNote(note, searchWords(search))
    .map(({ text, isMatch }) => (isMatch ? `[${text}]` : text))
    .join('');

test.each([
  ['Cocoa,\n\nthen plum ', '', 'Cocoa, then plum'],
  ['Cocoa, then plum', 'guji', 'Cocoa, then plum'],
  ['Cocoa, then plum', 'PLUM cocoa', '[Cocoa], then [plum]'],
  ['Ran fast at first, and then tasted of dark cherries', 'cherries', '… tasted of dark [cherries]'],
  ['Plum at first, and much later on a little bergamot', 'bergamot plum', '[Plum]… on a little [bergamot]'],
  ['Süß, große Crème brûlée', 'creme suss', '[Süß], große [Crème] brûlée'],
  ['Cafe\u0301 🍒 at 11,5', 'cafe 11.5', '[Cafe\u0301] 🍒 at [11,5]'],
  ['Blackcurrant', 'black currant', '[Blackcurrant]'],
  [`${'あ'.repeat(30)}酸味が強い`, '酸味', `… ${'あ'.repeat(16)}[酸味]が強い`],
])('%j, searched for %j, reads %j', (note, search, shown) => {
  expect(excerpt(note, search)).toBe(shown);
});

test('of a long note, only a line is kept, with a match from its very end', () => {
  const note = `${'cocoa '.repeat(3000)}bergamot`;
  expect(excerpt(note, '')).toHaveLength(160);
  expect(excerpt(note, 'bergamot')).toBe('… cocoa cocoa [bergamot]');
});
