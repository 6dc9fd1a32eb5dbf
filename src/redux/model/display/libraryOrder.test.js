import { aBean, anItem } from '@/testing/records';
import { arrangeItems } from './libraryOrder';

const namesOf = (items, search = '') =>
  arrangeItems(items, { search, order: 'name', lastUseOf: () => null }).map(({ name }) => name);

test('names sort by the value of their numbers, whatever their case and accents', () => {
  const names = ['Échelle', 'Lot', 'lot 2', 'Lot 2 b', 'Lot 10', 'Lot 100', 'Lot A'];
  expect(namesOf([...names].reverse().map((name) => aBean({ name })))).toEqual(names);
});

test('a search covers the notes of a bean, and not those of equipment', () => {
  const notes = 'Jasmine and pêche';
  expect(namesOf([aBean({ name: 'Guji', notes }), aBean({ name: 'Huila' })], 'peche guji')).toEqual(['Guji']);
  expect(namesOf([anItem('grinders', { name: 'Flat', notes })], 'jasmine')).toEqual([]);
});
