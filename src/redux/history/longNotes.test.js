import fc from 'fast-check';

import { MIGRATIONS } from '@/redux/database/migrations';
import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { foldForSearch, hasWords, searchWords } from '@/redux/model/values/search';
import { openLog } from '@/testing/logDatabase';
import { aBean, aShot } from '@/testing/records';
import { selectMeans, selectPage } from './historySql';

const WORDS = [
  'Thin',
  'SHARP,',
  'Süß',
  'CAFÉ',
  'it’s',
  'ЧАЙ',
  '苦い。',
  'がっかり',
  '１８,５',
  'a_b',
  '50%',
  'wow!',
  '\n',
];
const SEARCHES = [
  'thin',
  'harp',
  'suss',
  'cafe',
  "it's",
  'чай',
  '苦い',
  'がっ',
  '18.5',
  '_',
  '%',
  '!',
  'b7',
  'plum sharp',
];
const FILLER = 'Plum and Cocoa. '.repeat(15);

const logOf = (notes) =>
  openLog({
    beans: [aBean({ id: 'bean', name: 'Q' })],
    shots: notes.map((note, index) => aShot({ id: `${index}`, beanId: 'bean', notes: note, grindSetting: 'B7' })),
  });
const found = async (sql, search) => (await selectPage(sql, { ...NO_FILTER, search }, null)).map(({ id }) => id).sort();
const bytesOf = async (sql) =>
  (await sql.all('SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size'))[0].bytes;

test('a long note is found by the same words as a short one', () => {
  const note = fc
    .tuple(fc.subarray(WORDS, { maxLength: 4 }), fc.constantFrom('x', FILLER))
    .map((parts) => parts.flat().join(' '));
  return fc.assert(
    fc.asyncProperty(fc.array(note, { minLength: 1, maxLength: 8 }), async (notes) => {
      const { sql } = await logOf(notes);
      for (const search of SEARCHES) {
        const ids = notes.flatMap((text, index) =>
          hasWords(foldForSearch(`${text} B7`), searchWords(search)) ? `${index}` : [],
        );
        expect({ search, ids: await found(sql, search) }).toEqual({ search, ids });
        expect((await selectMeans(sql, { ...NO_FILTER, search })).count).toBe(ids.length);
      }
    }),
    { numRuns: 20 },
  );
});

test('long notes take little more room than their text', async () => {
  const note = `${FILLER.repeat(8)} Süß, it’s`;
  const [blank, long] = await Promise.all([null, note].map((text) => logOf(Array(500).fill(text))));
  expect((await bytesOf(long.sql)) - (await bytesOf(blank.sql))).toBeLessThan(1.5 * 500 * note.length);
});

test('the migration drops the copies of long notes, which are still found', async () => {
  const { sql } = await logOf([FILLER, `${FILLER} Süß`, 'Plum']);
  for (const { id, notes } of await sql.all('SELECT id, notes FROM shots'))
    await sql.run('UPDATE shots SET searchText = ? WHERE id = ?', [foldForSearch(`${notes}\nB7`), id]);
  await sql.exec(MIGRATIONS.find((migration) => migration.includes('Long notes')));
  expect(await sql.all("SELECT searchText FROM shots WHERE id = '0'")).toEqual([{ searchText: '\t\nb7' }]);
  expect(await found(sql, 'plum b7')).toEqual(['0', '1', '2']);
  expect(await found(sql, 'suss')).toEqual(['1']);
});
