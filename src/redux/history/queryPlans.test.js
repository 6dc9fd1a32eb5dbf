import { NO_FILTER } from '@/redux/model/records/historyFilter';
import { selectRoasterSettings } from '@/redux/shots/bagSql';
import { selectBeanPage, selectLog } from '@/redux/shots/beanSql';
import { selectCarryOver, selectGuide, selectSettings } from '@/redux/shots/editor/startSql';
import { placeAfterClockChange, placeInMinute } from '@/redux/shots/orderSql';
import { addShot, selectShotDetail } from '@/redux/shots/shotSql';
import { openLog } from '@/testing/logDatabase';
import { taggedLog } from '@/testing/taggedLog';
import { selectMeans, selectPage, selectSummary } from './historySql';

const log = taggedLog({ shots: 300 });
const shot = log.shots[150];

/** The steps of a job's plans that read every shot, or that sort all the matches before the first is known. */
async function slowStepsOf(job) {
  const { sql } = await openLog(log);
  const steps = [];
  const explained = (method) => async (query, params) => {
    const plan = (await sql.all(`EXPLAIN QUERY PLAN ${query}`, params)).map(({ detail }) => detail);
    // A walk in the list's own order stops when the page is full.
    const walksInOrder = (step) => /INDEX shots_in_order/.test(step) && /LIMIT/.test(query);
    const sortsShots = (step) => step === 'USE TEMP B-TREE FOR ORDER BY' && /ORDER BY pulledAt/.test(query);
    steps.push(
      ...plan.filter(
        (step) => (/^SCAN shots\b(?! USING INDEX one_best)/.test(step) && !walksInOrder(step)) || sortsShots(step),
      ),
    );
    return sql[method](query, params);
  };
  await job({ all: explained('all'), one: explained('one'), run: explained('run') });
  return steps;
}

const pageOf = (filter) => async (sql) => {
  await selectPage(sql, { ...NO_FILTER, ...filter }, null);
  await selectPage(sql, { ...NO_FILTER, ...filter }, shot);
};

test.each([
  ['log', (sql) => selectLog(sql, shot.beanId)],
  ['Log without a chosen bean', (sql) => selectLog(sql, null)],
  ['a shot with its previous and best', (sql) => selectShotDetail(sql, shot.id)],
  ['the carry-over', (sql) => selectCarryOver(sql, 'new')],
  ["the editor's hints", (sql) => selectGuide(sql, { draft: { carried: shot }, edited: null })],
  ["a grinder's last setting", (sql) => selectSettings(sql, shot.beanId, shot.grinderId)],
  ["a roaster's settings", (sql) => selectRoasterSettings(sql, shot.beanId, shot.grinderId)],
  ['a place within a minute', (sql) => placeInMinute(sql, shot)],
  ['a place after a change of the clock', (sql) => placeAfterClockChange(sql, shot)],
  ['a save', (sql) => addShot(sql, { shot: { ...shot, id: 'new', isPersonalBest: true }, replacesBest: true })],
  ['the bean page', (sql) => selectBeanPage(sql, shot)],
  ['a page of History', pageOf({})],
  ["a bean's page", pageOf({ beanId: shot.beanId })],
  ["a grinder's page", pageOf({ grinderId: shot.grinderId })],
  ['a page of some days', pageOf({ fromDay: '2026-10-01', toDay: '2026-10-07' })],
  ['a page of a search', pageOf({ search: 'milk', minRating: 3 })],
  ["a tag's summary", (sql) => selectSummary(sql, { ...NO_FILTER, withTags: shot.setupTagIds })],
  ["a bean's summary", (sql) => selectSummary(sql, { ...NO_FILTER, beanId: shot.beanId })],
])('%s needs no full scan', async (_, job) => {
  expect(await slowStepsOf(job)).toEqual([]);
});

test('the means of all shots read an index, and not the table', async () => {
  expect(await slowStepsOf((sql) => selectMeans(sql, NO_FILTER))).toEqual([
    'SCAN shots USING COVERING INDEX shots_with_recipe',
  ]);
});

test('the check notices a scan and a sort', async () => {
  const steps = await slowStepsOf((sql) => sql.all('SELECT notes FROM shots NOT INDEXED ORDER BY pulledAt', []));
  expect(steps).toEqual(['SCAN shots', 'USE TEMP B-TREE FOR ORDER BY']);
});
